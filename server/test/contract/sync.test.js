// Whole lists, deltas and removals.

import { setTimeout as delay } from "node:timers/promises";

import { expect } from "chai";

import { DAY_MS } from "../../../constants/time.js";
import { addDays, getCityDate } from "../../../utils/cityTime.js";
import { startSyncClient } from "../support/apiClients.js";
import { setUpApi } from "../support/apiHooks.js";
import { STORAGE_TYPES } from "../support/testBackend.js";

const EMPTY_DELTA = { items: [], removedIds: [] };

for (const storageType of STORAGE_TYPES) {
  describe(`sync (${storageType})`, () => {
    const api = setUpApi(storageType);

    async function fetchIds(kind) {
      const { body } = await api.visitor.get(`/${kind}`).expect(200);
      return body.items.map(({ id }) => id);
    }

    describe("a whole list", () => {
      it("has the same content compressed and uncompressed", async () => {
        await api.editor.createEntry("listings");
        const compressed = await api.visitor
          .get("/listings")
          .expect("Content-Encoding", "gzip");
        const plain = await api.visitor
          .get("/listings")
          .set("Accept-Encoding", "identity");
        expect(plain.headers).not.to.have.property("content-encoding");
        expect(plain.body).to.deep.equal(compressed.body);
      });

      it("answers 304 while unchanged, also to fetch's no-cache request", async () => {
        const { headers } = await api.visitor.get("/listings");
        const response = await fetch(`${api.url}/listings`, {
          headers: { "If-None-Match": headers.etag },
        });
        expect(response.status).to.equal(304);
      });

      it("answers 200 after a change", async () => {
        const { headers } = await api.visitor.get("/listings");
        const listing = await api.editor.createEntry("listings");
        const { body } = await api.visitor
          .get("/listings")
          .set("If-None-Match", headers.etag)
          .expect(200);
        expect(body.items).to.deep.include(listing);
      });

      it("ignores an invalid token", async () => {
        await api.visitor
          .get("/listings")
          .set("Authorization", "Bearer invalid")
          .expect(200);
      });

      for (const [name, dayOffset] of [
        ["has expired", -1],
        ["has not started", 2],
      ]) {
        it(`leaves out a deal that ${name}`, async () => {
          const listing = await api.editor.createEntry("listings");
          const date = addDays(getCityDate(Date.now()), dayOffset);
          const deal = await api.editor.createEntry("deals", {
            listingId: listing.id,
            validFrom: date,
            validTo: date,
          });
          expect(await fetchIds("deals")).not.to.include(deal.id);
        });
      }
    });

    describe("a delta", () => {
      let listing, sync;

      beforeEach(async () => {
        listing = await api.editor.createEntry("listings");
        sync = await startSyncClient(api.visitor, "listings");
      });

      it("is empty when nothing changed", async () => {
        expect(await sync.pollChanges()).to.deep.equal(EMPTY_DELTA);
      });

      it("carries an edit once", async () => {
        const updated = await api.editor.updateEntry("listings", listing, {
          name: "Renamed",
        });
        expect(await sync.pollChanges()).to.deep.equal({
          items: [updated],
          removedIds: [],
        });
        expect(await sync.pollChanges()).to.deep.equal(EMPTY_DELTA);
      });

      it("removes an entry that was unpublished and then deleted", async () => {
        await api.editor.updateEntry("listings", listing, { status: "draft" });
        await api.editor.deleteEntry("listings", listing);
        expect(await sync.pollChanges()).to.deep.equal({
          items: [],
          removedIds: [listing.id],
        });
      });

      it("leaves out an entry that was published and then deleted", async () => {
        await api.editor.deleteEntry(
          "listings",
          await api.editor.createEntry("listings"),
        );
        expect((await sync.pollChanges()).items).to.deep.equal([]);
      });

      it("keeps an entry that was archived and then published", async () => {
        const archived = await api.editor.updateEntry("listings", listing, {
          status: "archived",
        });
        const published = await api.editor.updateEntry("listings", archived, {
          status: "published",
        });
        expect(await sync.pollChanges()).to.deep.equal({
          items: [published],
          removedIds: [],
        });
      });

      it("keeps an entry that was deleted and created again with its id", async () => {
        await api.editor.deleteEntry("listings", listing);
        const recreated = await api.editor.createEntry("listings", listing);
        expect(await sync.pollChanges()).to.deep.equal({
          items: [recreated],
          removedIds: [],
        });
      });

      it("never names an entry that was never published", async () => {
        await api.editor.createEntry("listings", { status: "archived" });
        await api.editor.deleteEntry(
          "listings",
          await api.editor.createEntry("listings", { status: "draft" }),
        );
        expect(await sync.pollChanges()).to.deep.equal(EMPTY_DELTA);
      });

      for (const query of [
        "updatedSince=yesterday",
        "updatedSince=0000-01-01T00:00:00Z",
        "updatedSince=99999-01-01T00:00:00Z",
        "updatedSince=2027-01-01T00:00:00Z&updatedSince=2027-01-02T00:00:00Z",
      ]) {
        it(`refuses ${query}`, async () => {
          const { body } = await api.visitor
            .get(`/listings?${query}`)
            .expect(422);
          expect(body.fields).to.have.keys("updatedSince");
        });
      }
    });

    it("removes an event when it ends, without a write, and reports that once", async () => {
      const sync = await startSyncClient(api.visitor, "events");
      const endMs = Date.now() + 1000;
      const event = await api.editor.createEntry("events", {
        startsAt: new Date(endMs - DAY_MS).toISOString(),
        endsAt: new Date(endMs).toISOString(),
      });
      await sync.pollChanges();
      expect(await fetchIds("events")).to.include(event.id);

      await delay(endMs + 10 - Date.now());

      expect(await sync.pollChanges()).to.deep.equal({
        items: [],
        removedIds: [event.id],
      });
      expect(await sync.pollChanges()).to.deep.equal(EMPTY_DELTA);
      expect(await fetchIds("events")).not.to.include(event.id);
    });
  });
}
