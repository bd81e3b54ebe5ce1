// HTTP clients that act as an editor and as a syncing phone. A `target` is an Express app or a base URL.

import { agent } from "supertest";

import { buildDeal, buildEvent, buildListing } from "./contentFixtures.js";

export const BUILDERS = {
  listings: buildListing,
  events: buildEvent,
  deals: buildDeal,
};

/** Returns a Supertest agent that sends `token`, with shortcuts that expect success and return the entry. */
export function createEditorClient(target, token) {
  const client = agent(target).auth(token, { type: "bearer" });
  return Object.assign(client, {
    async createEntry(kind, overrides) {
      const input = BUILDERS[kind](overrides);
      return (await client.post(`/${kind}`).send(input).expect(201)).body;
    },
    async updateEntry(kind, entry, changes) {
      const input = { ...entry, ...changes };
      return (await client.put(`/${kind}/${entry.id}`).send(input).expect(200))
        .body;
    },
    async deleteEntry(kind, entry) {
      await client.delete(`/${kind}/${entry.id}`).expect(204);
    },
  });
}

/** Fetches the whole list of `kind` into the Map `entries`. `pollChanges()` applies the next delta and returns it. */
export async function startSyncClient(client, kind) {
  const entries = new Map();
  let updatedSince;

  async function pollChanges() {
    const { body } = await client
      .get(`/${kind}`)
      .query({ updatedSince })
      .expect(200);
    body.items.forEach((entry) => entries.set(entry.id, entry));
    body.removedIds.forEach((id) => entries.delete(id));
    updatedSince = body.syncedAt;
    return { items: body.items, removedIds: body.removedIds };
  }

  await pollChanges();
  return { entries, pollChanges };
}
