// A backup made as docs/deploying.md describes restores the whole guide.

import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "chai";

import { createEditorClient } from "../support/apiClients.js";
import { setUpApi } from "../support/apiHooks.js";
import { listMediaFiles } from "../support/mediaFiles.js";
import {
  createRouteEntries,
  ROUTES,
  sendRouteRequest,
} from "../support/routeTable.js";
import { createTestBackend } from "../support/testBackend.js";

const runProgram = promisify(execFile);

async function copyThroughBackup(source, target) {
  const directory = await mkdtemp(path.join(tmpdir(), "paseo-backup-"));
  const dumpPath = path.join(directory, "paseo.dump");
  const archivePath = path.join(directory, "media.tar");
  try {
    await runProgram("pg_dump", [
      "--format=custom",
      "--file",
      dumpPath,
      source.databaseUrl,
    ]);
    await runProgram("tar", [
      "-cf",
      archivePath,
      "-C",
      source.mediaDirectory,
      ".",
    ]);
    await runProgram("pg_restore", [
      "--no-owner",
      "--single-transaction",
      "--dbname",
      target.databaseUrl,
      dumpPath,
    ]);
    await runProgram("tar", ["-xf", archivePath, "-C", target.mediaDirectory]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

describe("a restored backup", () => {
  const api = setUpApi();
  let entries, restoredBackend, restoredEditor;

  function callRoute(client, name) {
    const route = ROUTES.find((candidate) => candidate.name === name);
    return sendRouteRequest(client, route, route.buildInput(entries));
  }

  before(async () => {
    entries = await createRouteEntries(api.editor, "published");
    await api.editor.deleteEntry(
      "listings",
      await api.editor.createEntry("listings"),
    );
    for (const name of [
      "PUT /profile",
      "PUT /bookmarks",
      "POST /redemptions",
    ]) {
      expect((await callRoute(api.editor, name)).ok).to.equal(true);
    }
    restoredBackend = await createTestBackend({
      isMigrated: false,
      settings: { tokenSecret: api.settings.tokenSecret },
    });
    restoredEditor = createEditorClient(restoredBackend.app, api.editorToken);
    await copyThroughBackup(api.settings, restoredBackend.settings);
  });

  after(() => restoredBackend.close());

  it("answers every read of stored data as the original does", async () => {
    const reads = ROUTES.filter(
      (route) => route.method === "get" && route.path !== "/weather",
    );
    for (const { name } of reads) {
      const original = await callRoute(api.editor, name);
      expect((await callRoute(restoredEditor, name)).body, name).to.deep.equal(
        original.body,
      );
    }
  });

  it("keeps bookmarks", async () => {
    const { body } = await restoredEditor.put("/bookmarks").send({});
    expect(body.items.map(({ targetId }) => targetId)).to.deep.equal([
      entries.listings.id,
    ]);
  });

  it("serves every media file", async () => {
    const filePaths = await listMediaFiles(api.settings);
    expect(filePaths).to.have.lengthOf.above(2);
    for (const filePath of filePaths) {
      const { body } = await api.visitor.get(`/media/${filePath}`);
      await restoredEditor.get(`/media/${filePath}`).expect(200, body);
    }
  });
});
