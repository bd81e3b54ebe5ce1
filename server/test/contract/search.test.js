// `GET /search`, on PostgreSQL and on the in-memory models.

import { setTimeout } from "node:timers/promises";

import { expect } from "chai";
import request from "supertest";

import { MAX_QUERY_LENGTH } from "../../../constants/limits.js";
import { createContentService } from "../../services/contentService.js";
import { buildEvent, buildListing } from "../support/contentFixtures.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";

const NO_RESULTS = { listings: [], events: [] };

for (const storageType of STORAGE_TYPES) {
  describe(`GET /search (${storageType})`, () => {
    let backend;
    let contentService;

    before(async () => {
      backend = await createTestBackend({ storageType });
      contentService = createContentService(backend);
    });
    after(() => backend.close());

    async function searchGuide(q) {
      return (
        await request(backend.app).get("/search").query({ q }).expect(200)
      ).body;
    }

    /** Creates an entry and lets the index read it. */
    async function createIndexedEntry(kind, input) {
      const { entry } = await contentService.createEntry(kind, input);
      await searchGuide("");
      return entry;
    }

    it("returns whole entries, grouped by type", async () => {
      const listing = await createIndexedEntry(
        "listings",
        buildListing({ name: "Jazz Cellar" }),
      );
      const event = await createIndexedEntry(
        "events",
        buildEvent({ title: "Jazz Night" }),
      );
      expect(await searchGuide("jazz")).to.deep.equal({
        listings: [listing],
        events: [event],
      });
    });

    for (const [query, fields] of [
      ["winery", { subcategory: "wine tasting" }],
      ["where to sleep", { category: "stay" }],
      ["tacos", { name: "Taquería El Zorzal" }],
    ]) {
      it(`finds ${JSON.stringify(fields)} by the synonym "${query}"`, async () => {
        const listing = await createIndexedEntry(
          "listings",
          buildListing(fields),
        );
        expect((await searchGuide(query)).listings).to.deep.equal([listing]);
      });
    }

    it("finds an amenity typed without its hyphen", async () => {
      const listing = await createIndexedEntry(
        "listings",
        buildListing({ amenities: ["Wi-Fi"] }),
      );
      expect((await searchGuide("wifi")).listings).to.deep.equal([listing]);
    });

    it("omits drafts", async () => {
      await createIndexedEntry(
        "listings",
        buildListing({ name: "Unannounced", status: "draft" }),
      );
      await createIndexedEntry(
        "events",
        buildEvent({ title: "Unannounced", status: "draft" }),
      );
      expect(await searchGuide("unannounced")).to.deep.equal(NO_RESULTS);
    });

    it("finds a renamed listing by its new name only", async () => {
      const listing = await createIndexedEntry(
        "listings",
        buildListing({ name: "Pelican" }),
      );
      const renamedListing = await contentService.updateEntry(
        "listings",
        listing.id,
        { ...listing, name: "Cormorant" },
      );
      expect(await searchGuide("pelican")).to.deep.equal(NO_RESULTS);
      expect((await searchGuide("cormorant")).listings).to.deep.equal([
        renamedListing,
      ]);
    });

    it("omits a listing once it is archived", async () => {
      const listing = await createIndexedEntry(
        "listings",
        buildListing({ name: "Sandpiper" }),
      );
      await contentService.changeStatus("listings", [listing], "archived");
      expect(await searchGuide("sandpiper")).to.deep.equal(NO_RESULTS);
    });

    it("omits an event once it is deleted", async () => {
      const event = await createIndexedEntry(
        "events",
        buildEvent({ title: "Regatta" }),
      );
      await contentService.deleteEntry("events", event.id);
      expect(await searchGuide("regatta")).to.deep.equal(NO_RESULTS);
    });

    it("omits an event once it ends, without any write", async () => {
      const durationMs = 300;
      const endsAt = new Date(Date.now() + durationMs).toISOString();
      await createIndexedEntry(
        "events",
        buildEvent({ title: "Fireworks", startsAt: endsAt, endsAt }),
      );
      await setTimeout(durationMs + 10);
      expect(await searchGuide("fireworks")).to.deep.equal(NO_RESULTS);
    });

    for (const route of ["/search", "/places"]) {
      it(`limits a ${route} query to 200 characters`, async () => {
        const q = "x".repeat(MAX_QUERY_LENGTH);
        await request(backend.app).get(route).query({ q }).expect(200);
        await request(backend.app)
          .get(route)
          .query({ q: `${q}x` })
          .expect(422, /200 characters/);
      });

      it(`rejects a repeated q on ${route}`, async () => {
        await request(backend.app).get(`${route}?q=a&q=b`).expect(422);
      });

      it(`accepts NUL and malformed escapes on ${route}`, async () => {
        await request(backend.app).get(`${route}?q=%00%ED%A0%80%`).expect(200);
      });
    }
  });
}
