// Opens the development backend's storage: `{ models, mediaDirectory, databaseUrl?, close }`.

import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createPool } from "../../server/config/database.js";
import { createModels } from "../../server/models/index.js";
import { createMemoryModels } from "../backend/memoryModels.js";
import { prepareDatabase } from "./database.js";

const MEDIA_ROOT_DIRECTORY = path.join(import.meta.dirname, "../.media");

export async function openPostgresStorage(databaseName, logger) {
  const databaseUrl = await prepareDatabase(databaseName);
  const mediaDirectory = path.join(MEDIA_ROOT_DIRECTORY, databaseName);
  await mkdir(mediaDirectory, { recursive: true });
  const pool = createPool(databaseUrl, logger);
  return {
    models: createModels(pool),
    mediaDirectory,
    databaseUrl,
    close: () => pool.end(),
  };
}

export async function openMemoryStorage() {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "paseo-dev-"));
  return {
    models: createMemoryModels(),
    mediaDirectory,
    close: () => rm(mediaDirectory, { recursive: true, force: true }),
  };
}
