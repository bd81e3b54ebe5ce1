// Two server processes on one database and one media directory.

import { expect } from "chai";

import { createRandomValues } from "../../../bench/support/randomValues.js";
import { CONTENT_KINDS } from "../../../constants/content.js";
import {
  BUILDERS,
  createEditorClient,
  startSyncClient,
} from "../support/apiClients.js";
import { uploadTestPhoto } from "../support/mediaFiles.js";
import { sendInParallel } from "../support/parallelRequests.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createSessionToken } from "../support/sessions.js";
import { createTestBackend, EDITOR_EMAIL } from "../support/testBackend.js";

const WRITER_COUNT = 8;
const ROUNDS_PER_WRITER = 10;

/** Creates a listing with a deal and an event, then edits, archives or deletes one of the three. */
async function runWriteRound(editor, random) {
  const listing = await editor.createEntry("listings");
  const entries = {
    listings: listing,
    events: await editor.createEntry("events", { venueListingId: listing.id }),
    deals: await editor.createEntry("deals", { listingId: listing.id }),
  };
  const kind = random.pickItem(CONTENT_KINDS);
  const changeEntry = random.pickItem([
    (entry) =>
      editor.updateEntry(kind, entry, { name: "Renamed", title: "Renamed" }),
    (entry) => editor.updateEntry(kind, entry, { status: "archived" }),
    (entry) => editor.deleteEntry(kind, entry),
  ]);
  await changeEntry(entries[kind]);
}

describe("two server processes", () => {
  let backend, servers, editors;

  before(async () => {
    // Both start on an empty database, so they race to migrate it.
    backend = await createTestBackend({ isMigrated: false });
    servers = await sendInParallel(2, () =>
      startServerProcess(backend.settings),
    );
    const token = await createSessionToken(backend, EDITOR_EMAIL);
    editors = servers.map(({ url }) => createEditorClient(url, token));
  });

  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await backend.close();
  });

  it("replace a cached list after a write in the other process", async () => {
    await editors[1].get("/listings");
    const listing = await editors[0].createEntry("listings");
    expect((await editors[1].get("/listings")).body.items).to.deep.include(
      listing,
    );
  });

  it("serve a photo that the other process stored", async () => {
    const url = await uploadTestPhoto(editors[0]);
    await editors[1].get(new URL(url).pathname).expect(200);
  });

  it("create one entry when both receive the same POST", async () => {
    const input = BUILDERS.listings({ id: crypto.randomUUID() });
    const responses = await Promise.all(
      editors.map((editor) => editor.post("/listings").send(input)),
    );
    expect(responses.map(({ status }) => status)).to.have.members([200, 201]);
  });

  it("lose no change from concurrent writers on the way to a polling client", async () => {
    let pollCount = 0;
    const alternatingClient = {
      get(path) {
        pollCount += 1;
        return editors[pollCount % 2].get(path);
      },
    };
    const syncClients = await Promise.all(
      CONTENT_KINDS.map((kind) => startSyncClient(alternatingClient, kind)),
    );
    let isWriting = true;

    const writers = sendInParallel(WRITER_COUNT, async (writerIndex) => {
      const random = createRandomValues(writerIndex + 1);
      for (let round = 0; round < ROUNDS_PER_WRITER; round += 1) {
        await runWriteRound(editors[writerIndex % 2], random);
      }
    }).finally(() => {
      isWriting = false;
    });
    const pollers = syncClients.map(async ({ pollChanges }) => {
      while (isWriting) {
        await pollChanges();
      }
      await pollChanges();
    });
    await Promise.all([writers, ...pollers]);

    for (const [index, kind] of CONTENT_KINDS.entries()) {
      const { body } = await editors[0].get(`/${kind}`);
      expect([...syncClients[index].entries.values()]).to.have.deep.members(
        body.items,
      );
    }
  });
});
