// How a listing's status, pin and deletion affect its deals and events.

import { randomUUID } from "node:crypto";

import { expect } from "chai";

import { startSyncClient } from "../support/apiClients.js";
import { setUpApi } from "../support/apiHooks.js";
import { buildDeal } from "../support/contentFixtures.js";
import { STORAGE_TYPES } from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`a listing's deals and events (${storageType})`, () => {
    const api = setUpApi(storageType);
    let listing, deal, event, dealSync, eventSync;

    beforeEach(async () => {
      listing = await api.editor.createEntry("listings");
      deal = await api.editor.createEntry("deals", { listingId: listing.id });
      event = await api.editor.createEntry("events", {
        venueListingId: listing.id,
      });
      dealSync = await startSyncClient(api.visitor, "deals");
      eventSync = await startSyncClient(api.visitor, "events");
    });

    async function setListingStatus(status) {
      listing = await api.editor.updateEntry("listings", listing, { status });
    }

    async function changeStatus(kind, entries, status) {
      const { body } = await api.editor
        .post(`/editor/${kind}/status`)
        .send({ entries, status })
        .expect(200);
      return body;
    }

    for (const [action, hideListing] of Object.entries({
      archiving: () => setListingStatus("archived"),
      unpublishing: () => setListingStatus("draft"),
      "bulk archiving": () => changeStatus("listings", [listing], "archived"),
      deleting: () => api.editor.deleteEntry("listings", listing),
    })) {
      it(`${action} the listing removes its deal from a synced phone`, async () => {
        await hideListing();
        expect(await dealSync.pollChanges()).to.deep.equal({
          items: [],
          removedIds: [deal.id],
        });
      });

      it(`${action} the listing unlinks its event without moving updatedAt`, async () => {
        await hideListing();
        expect(await eventSync.pollChanges()).to.deep.equal({
          items: [{ ...event, venueListingId: null }],
          removedIds: [],
        });
      });
    }

    it("restores the deal and the venue link when the listing is published again", async () => {
      await setListingStatus("archived");
      await Promise.all([dealSync.pollChanges(), eventSync.pollChanges()]);
      await setListingStatus("published");
      expect((await dealSync.pollChanges()).items).to.deep.equal([deal]);
      expect((await eventSync.pollChanges()).items).to.deep.equal([event]);
    });

    it("deletes the listing's deals for editors too", async () => {
      await api.editor.deleteEntry("listings", listing);
      await api.editor.get(`/editor/deals/${deal.id}`).expect(404);
    });

    it("allows editing a published deal whose listing is hidden", async () => {
      await setListingStatus("archived");
      const updated = await api.editor.updateEntry("deals", deal, {
        code: "NEWCODE",
      });
      expect(updated).to.include({ code: "NEWCODE", status: "published" });
    });

    it("refuses to publish a deal whose listing is hidden", async () => {
      await setListingStatus("draft");
      const { body } = await api.editor
        .post("/deals")
        .send(buildDeal({ listingId: listing.id }))
        .expect(422);
      expect(body.fields).to.have.keys("listingId");
    });

    it("refuses to move a published deal to a hidden listing", async () => {
      const draft = await api.editor.createEntry("listings", {
        status: "draft",
      });
      await api.editor
        .put(`/deals/${deal.id}`)
        .send({ ...deal, listingId: draft.id })
        .expect(422);
    });

    it("refuses a venue that does not exist", async () => {
      const { body } = await api.editor
        .put(`/events/${event.id}`)
        .send({ ...event, venueListingId: randomUUID() })
        .expect(422);
      expect(body.fields).to.have.keys("venueListingId");
    });

    describe("moving the listing", () => {
      const newPin = { lat: 34.41, lng: -119.69 };

      it("moves an event pinned on it, with a new updatedAt", async () => {
        const { updatedAt } = await api.editor.updateEntry(
          "listings",
          listing,
          newPin,
        );
        const { items } = await eventSync.pollChanges();
        expect(items).to.deep.equal([{ ...event, ...newPin, updatedAt }]);
      });

      it("moves an event whose pin differs only by rounding", async () => {
        await api.editor.updateEntry("events", event, {
          lat: event.lat + 5e-7,
          lng: event.lng + 5e-7,
        });
        await api.editor.updateEntry("listings", listing, newPin);
        const { items } = await eventSync.pollChanges();
        expect(items[0]).to.include(newPin);
      });

      it("keeps the pin of an event that is pinned elsewhere", async () => {
        const updated = await api.editor.updateEntry("events", event, {
          lat: event.lat + 0.0001,
        });
        await api.editor.updateEntry("listings", listing, newPin);
        expect((await eventSync.pollChanges()).items).to.deep.equal([updated]);
      });

      it("keeps the event's pin when the listing's pin is removed", async () => {
        await api.editor.updateEntry("listings", listing, {
          lat: null,
          lng: null,
        });
        const { body } = await api.editor.get(`/editor/events/${event.id}`);
        expect(body).to.deep.equal(event);
      });
    });

    describe("bulk status", () => {
      it("publishes the complete entries and explains each failure", async () => {
        const incomplete = await api.editor.createEntry("listings", {
          status: "draft",
          subcategory: null,
        });
        await setListingStatus("draft");
        const missingId = randomUUID();

        const result = await changeStatus(
          "listings",
          [listing, incomplete, { ...listing, id: missingId }],
          "published",
        );

        expect(
          result.items.map(({ id, status }) => [id, status]),
        ).to.deep.equal([[listing.id, "published"]]);
        expect(result.failures).to.have.deep.members([
          {
            id: incomplete.id,
            message: "Add a subcategory before publishing.",
          },
          { id: missingId, message: "This listing no longer exists." },
        ]);
      });

      it("leaves an entry that already has the status unchanged", async () => {
        const result = await changeStatus(
          "events",
          [event, event],
          "published",
        );
        expect(result).to.deep.equal({ items: [event], failures: [] });
      });

      it("refuses an entry that has changed since it was loaded", async () => {
        const loadedListing = listing;
        await setListingStatus("archived");
        expect(
          await changeStatus("listings", [loadedListing], "published"),
        ).to.deep.equal({
          items: [],
          failures: [
            {
              id: listing.id,
              message: "This listing has changed since you opened it.",
              current: listing,
            },
          ],
        });
      });

      it("answers a repeated request like the first", async () => {
        const result = await changeStatus("events", [event], "archived");
        expect(await changeStatus("events", [event], "archived")).to.deep.equal(
          result,
        );
      });

      it("does not publish a deal whose listing is hidden", async () => {
        const { items } = await changeStatus("deals", [deal], "draft");
        await setListingStatus("draft");
        const { failures } = await changeStatus("deals", items, "published");
        expect(failures).to.deep.equal([
          {
            id: deal.id,
            message: "Publish Harbor Cafe before publishing its deal.",
          },
        ]);
      });
    });
  });
}
