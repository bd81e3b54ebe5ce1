// The `import:street` command, run as a child process on PostgreSQL.

import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

import { expect } from "chai";

import { CITY_CENTER } from "../../constants/city.js";
import { createStreetImageService } from "../services/street/streetImageService.js";
import { createPanorama, listMediaFiles } from "./support/streetFixtures.js";
import { createTestBackend } from "./support/testBackend.js";

const COMMAND_PATH = path.join(
  import.meta.dirname,
  "../scripts/importStreet.js",
);
// 128 tiles, a preview and a thumbnail.
const LARGE_PANORAMA = { width: 8192, fileCount: 130 };

describe("import:street", () => {
  let backend;
  let directory;
  let largePanorama;
  before(async () => {
    largePanorama = await createPanorama({
      point: CITY_CENTER,
      width: LARGE_PANORAMA.width,
    });
  });
  beforeEach(async () => {
    backend = await createTestBackend();
    directory = await mkdtemp(path.join(tmpdir(), "paseo-walk-"));
  });
  afterEach(async () => {
    await backend.close();
    await rm(directory, { recursive: true });
  });

  /** Returns `{ child, completion }`; `completion` resolves to `{ exitCode, output }`. */
  function startImport(...args) {
    const { databaseUrl, mediaDirectory } = backend.settings;
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDirectory,
    };
    let child;
    const completion = new Promise((resolve) => {
      child = execFile(
        process.execPath,
        [COMMAND_PATH, ...args],
        { env },
        (_error, stdout, stderr) =>
          resolve({ exitCode: child.exitCode, output: stdout + stderr }),
      );
    });
    return { child, completion };
  }

  const runImport = (...options) =>
    startImport(directory, ...options).completion;
  const listRows = () => backend.models.streetImages.listAll();

  async function addFile(relativePath, content) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(
      filePath,
      content ?? (await createPanorama({ point: CITY_CENTER })),
    );
  }

  it("reports each refused file and imports the rest", async () => {
    await addFile("1.jpg", await createPanorama({}));
    await addFile("2.jpg", "");
    await symlink("missing.jpg", path.join(directory, "3.jpg"));
    await addFile("10.jpg");
    const { exitCode, output } = await runImport("--credit", "© Ana Peña");
    expect(exitCode).to.equal(1);
    expect(output).to.include(
      "[1/4] 1.jpg: refused. This photo has no position.",
    );
    expect(output).to.include("[2/4] 2.jpg: refused. This is not a picture");
    expect(output).to.include("[3/4] 3.jpg: refused. This file can't be read");
    expect(output).to.include("4 files: 1 added, 3 refused.");
    expect((await listRows())[0]).to.include({
      status: "draft",
      credit: "© Ana Peña",
    });
  });

  it("imports a point outside the city with a warning", async () => {
    await addFile(
      "far.jpg",
      await createPanorama({ point: { lat: 48.5, lng: 7.75 } }),
    );
    const { exitCode, output } = await runImport();
    expect(exitCode).to.equal(0);
    expect(output).to.match(/added.\s+Warning: .* is outside Santa Barbara/);
  });

  it("reads a directory as macOS and Windows leave it", async () => {
    const photo = await createPanorama({ point: CITY_CENTER });
    await addFile("DCIM/100 Can\u0303on/R001.JPG", photo);
    await addFile("DCIM/100 Can\u0303on/R001 - Copy.JPG", photo);
    for (const name of [
      ".DS_Store",
      "DCIM/._R001.JPG",
      "__MACOSX/R001.JPG",
      "Thumbs.db",
      "desktop.ini",
      "$RECYCLE.BIN/$R1.JPG",
    ]) {
      await addFile(name);
    }
    const { output } = await runImport();
    expect(output).to.include("2 files: 1 added, 1 already imported.");
  });

  it("publishes only its own unedited drafts when run again, and restores no deleted image", async () => {
    await Promise.all(["a.jpg", "b.jpg", "c.jpg"].map((name) => addFile(name)));
    await runImport();
    const service = createStreetImageService(backend);
    const [unedited, edited, deleted] = await service.listImages();
    await service.updateImage(edited.id, { ...edited, heading: 90 });
    await service.deleteImage(deleted.id);

    await runImport("--publish");
    expect(await listRows()).to.have.length(2);
    expect(await service.getImage(unedited.id)).to.include({
      status: "published",
    });
    expect(await service.getImage(edited.id)).to.include({
      status: "draft",
      heading: 90,
    });
  });

  it("applies a credit that a later run brings", async () => {
    await addFile("a.jpg");
    await runImport();
    await runImport("--credit", "© Ana");
    expect((await listRows())[0]).to.include({
      status: "draft",
      credit: "© Ana",
    });
  });

  it("finishes the work of a killed run and removes its partial files", async () => {
    await addFile("large.jpg", largePanorama);
    const { child, completion } = startImport(directory);
    while (
      child.exitCode === null &&
      (await listMediaFiles(backend)).length === 0
    ) {
      await setTimeout(5);
    }
    child.kill("SIGKILL");
    await completion;
    expect(await listRows()).to.deep.equal([]);

    await runImport();
    expect(await listRows()).to.have.length(1);
    expect(await listMediaFiles(backend)).to.have.length(
      LARGE_PANORAMA.fileCount,
    );
  });

  it("makes one image when two runs overlap", async () => {
    await addFile("large.jpg", largePanorama);
    const results = await Promise.all([runImport(), runImport()]);
    results.forEach(({ exitCode, output }) =>
      expect(exitCode, output).to.equal(0),
    );
    expect(await listRows()).to.have.length(1);
    expect(await listMediaFiles(backend)).to.have.length(
      LARGE_PANORAMA.fileCount,
    );
  });

  it("names a directory that does not exist", async () => {
    const { exitCode, output } = await startImport(
      path.join(directory, "missing"),
    ).completion;
    expect(exitCode).to.equal(1);
    expect(output).to.include("missing is not a directory.");
  });
});
