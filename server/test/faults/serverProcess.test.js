// The release process: starting, stopping, and being killed partway through a request.

import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { text as readText } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";

import { expect } from "chai";

import { BYTES_PER_MB } from "../../../constants/limits.js";
import { createEditorClient } from "../support/apiClients.js";
import { setUpApi } from "../support/apiHooks.js";
import {
  LOCK_CLOCK_SQL,
  runWithLock,
  waitForBlockedQuery,
} from "../support/databaseLocks.js";
import { listMediaFiles } from "../support/mediaFiles.js";
import { spawnServer, startServerProcess } from "../support/serverProcess.js";

describe("the server process", () => {
  const api = setUpApi();
  let server;

  afterEach(() => server?.stop("SIGKILL"));

  async function startServerWithEditor() {
    server = await startServerProcess(api.settings);
    return createEditorClient(server.url, api.editorToken);
  }

  it("names each missing setting and exits", async () => {
    const child = spawnServer({ env: { DATABASE_URL: "", SMTP_URL: "" } });
    const [stderr, [exitCode]] = await Promise.all([
      readText(child.stderr),
      once(child, "exit"),
    ]);
    expect(exitCode).to.equal(1);
    expect(stderr)
      .to.include("DATABASE_URL is missing")
      .and.include("SMTP_URL is missing");
  });

  it("finishes a save in progress before it exits on SIGTERM", async () => {
    const editor = await startServerWithEditor();
    const { save, exit } = await runWithLock(
      api.settings.databaseUrl,
      LOCK_CLOCK_SQL,
      async () => {
        const pendingSave = editor.createEntry("listings");
        await waitForBlockedQuery(api.pool);
        const pendingExit = server.stop("SIGTERM");
        await delay(100);
        return { save: pendingSave, exit: pendingExit };
      },
    );
    expect(await save).to.include({ status: "published" });
    expect(await exit).to.equal(0);
  });

  it("applies no part of a cascade when killed during it", async () => {
    const editor = await startServerWithEditor();
    const listing = await editor.createEntry("listings");
    const event = await editor.createEntry("events", {
      venueListingId: listing.id,
    });
    const deal = await editor.createEntry("deals", { listingId: listing.id });

    // The cascade blocks on the deal after it has detached the event and written a tombstone.
    await runWithLock(
      api.settings.databaseUrl,
      "SELECT FROM deals FOR UPDATE",
      async () => {
        const deletion = Promise.allSettled([
          editor.deleteEntry("listings", listing),
        ]);
        await waitForBlockedQuery(api.pool);
        await server.stop("SIGKILL");
        await deletion;
      },
    );

    await api.editor.updateEntry("listings", listing, {
      name: "Still editable",
    });
    expect((await api.visitor.get("/events")).body.items).to.deep.equal([
      event,
    ]);
    expect((await api.visitor.get("/deals")).body.items).to.deep.equal([deal]);
  });

  it("leaves no file when killed during an upload", async () => {
    server = await startServerProcess(api.settings);
    const upload = sendHttpRequest(`${server.url}/photos`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${api.editorToken}`,
        "Content-Type": "multipart/form-data; boundary=part",
      },
    });
    const uploadFailure = once(upload, "error");
    upload.write(
      '--part\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
    );
    // More than the socket buffers hold, so the callback means that the server is reading the file.
    await new Promise((resolve) =>
      upload.write(Buffer.alloc(20 * BYTES_PER_MB), resolve),
    );

    await server.stop("SIGKILL");
    await uploadFailure;

    expect(await listMediaFiles(api.settings)).to.deep.equal([]);
  });
});
