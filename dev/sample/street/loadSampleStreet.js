// Loads the sample panoramas through the import pipeline, which keeps an editor's changes and deletions.

import path from "node:path";

import {
  importPhotoFile,
  listPhotoPaths,
} from "../../../server/services/street/directoryImport.js";
import { createStreetMedia } from "../../../server/services/street/streetMedia.js";
import { SAMPLE_CREDIT } from "./sampleWalk.js";

export const PANORAMA_DIRECTORY = path.join(import.meta.dirname, "panoramas");

/** `dependencies` is `{ models, settings }`. */
export async function loadSampleStreet(dependencies) {
  const currentIds = new Set();
  for (const filePath of await listPhotoPaths(PANORAMA_DIRECTORY)) {
    const { row, reason } = await importPhotoFile(dependencies, filePath, {
      credit: SAMPLE_CREDIT,
      shouldPublish: true,
    });
    if (reason) {
      throw new Error(`${filePath}: ${reason}`);
    }
    currentIds.add(row?.id);
  }

  // Renderings of an earlier version of the scene would stand beside the current ones.
  for (const row of await dependencies.models.streetImages.listAll()) {
    if (
      row.credit === SAMPLE_CREDIT &&
      row.isUneditedImport &&
      !currentIds.has(row.id)
    ) {
      await createStreetMedia(dependencies).deleteImage(row);
    }
  }
}
