// Merging imported listings by their OpenStreetMap reference.

import { rejects } from "node:assert/strict";

import { expect } from "chai";

import { getDestinationPoint } from "../../../utils/geo.js";
import { createContentService } from "../../services/contentService.js";
import { setUpApi } from "../support/apiHooks.js";
import { buildListing } from "../support/contentFixtures.js";
import { STORAGE_TYPES } from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`importListings (${storageType})`, () => {
    const api = setUpApi(storageType);
    let nodeId = 0;
    let osmRef;

    beforeEach(() => {
      nodeId += 1;
      osmRef = `node/${nodeId}`;
    });

    function importListing(options) {
      return createContentService(api).importListings(
        [buildListing({ osmRef, name: `Cafe ${nodeId}` })],
        options,
      );
    }

    async function findListings() {
      const { body } = await api.editor.get("/editor/listings");
      return body.items.filter((listing) => listing.osmRef === osmRef);
    }

    it("creates one draft however often it runs", async () => {
      expect(await importListing()).to.include({ createdCount: 1 });
      expect(await importListing()).to.include({ unchangedCount: 1 });
      expect((await findListings()).map(({ status }) => status)).to.deep.equal([
        "draft",
      ]);
    });

    for (const [meters, createdCount] of [
      [90, 0],
      [110, 1],
    ]) {
      it(`creates ${createdCount} listings ${meters} m from an editor's listing of the same name`, async () => {
        const listing = await api.editor.createEntry("listings", {
          name: `Rosie’s Café ${meters}`,
        });
        const imported = buildListing({
          osmRef,
          name: `Rosies Cafe ${meters}`,
          ...getDestinationPoint(listing, 0, meters),
        });
        expect(
          await createContentService(api).importListings([imported]),
        ).to.include({ createdCount });
      });
    }

    it("publishes its own unedited draft", async () => {
      await importListing();
      expect(await importListing({ shouldPublish: true })).to.include({
        publishedCount: 1,
      });
      expect((await findListings())[0].status).to.equal("published");
    });

    it("leaves an edited draft unchanged", async () => {
      await importListing();
      const [draft] = await findListings();
      const edited = await api.editor.updateEntry("listings", draft, {
        name: "Edited",
      });
      await importListing({ shouldPublish: true });
      expect(await findListings()).to.deep.equal([edited]);
    });

    it("never publishes a draft that an editor created", async () => {
      const draft = await api.editor.createEntry("listings", {
        osmRef,
        status: "draft",
      });
      await importListing();
      await importListing({ shouldPublish: true });
      expect(await findListings()).to.deep.equal([draft]);
    });

    it("does not restore a listing that an editor deleted", async () => {
      await api.editor.deleteEntry(
        "listings",
        await api.editor.createEntry("listings", { osmRef }),
      );
      expect(await importListing()).to.include({
        createdCount: 0,
        deletedCount: 1,
      });
    });

    it("creates no duplicate after an editor clears the reference", async () => {
      await importListing();
      const [draft] = await findListings();
      await api.editor.updateEntry("listings", draft, { osmRef: null });
      expect(await importListing()).to.include({ createdCount: 0 });
    });

    it("stores nothing when onTransaction fails", async () => {
      const onTransaction = () =>
        Promise.reject(new Error("Gazetteer write failed"));
      await rejects(importListing({ onTransaction }), /Gazetteer write failed/);
      expect(await importListing()).to.include({ createdCount: 1 });
    });
  });
}
