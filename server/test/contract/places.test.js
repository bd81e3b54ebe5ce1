// `GET /places`, on PostgreSQL and on the in-memory models.

import { expect } from "chai";
import request from "supertest";

import { CITY_CENTER } from "../../../constants/city.js";
import { getDistanceMeters, isInsideCity } from "../../../utils/geo.js";
import { LANDMARKS } from "../../data/landmarks.js";
import { STREETS } from "../../data/streets.js";
import { createContentService } from "../../services/contentService.js";
import { buildListing } from "../support/contentFixtures.js";
import { buildFeature, importFeatures } from "../support/osmFixtures.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";

const STATE_AND_ANAPAMU = { lat: 34.4231, lng: -119.704 };

describe("bundled gazetteer", () => {
  it("has no point outside the city", () => {
    const points = [...LANDMARKS, ...STREETS.flatMap(({ path }) => path)];
    expect(points.filter((point) => !isInsideCity(point))).to.deep.equal([]);
  });

  it("has strictly ascending house numbers on every street", () => {
    for (const { name, path } of STREETS) {
      const houseNumbers = path
        .map(({ houseNumber }) => houseNumber)
        .filter(Number.isFinite);
      expect(houseNumbers, name).to.deep.equal(
        [...new Set(houseNumbers)].sort((first, second) => first - second),
      );
    }
  });
});

for (const storageType of STORAGE_TYPES) {
  describe(`GET /places (${storageType})`, () => {
    let backend;

    before(async () => {
      backend = await createTestBackend({ storageType });
    });
    after(() => backend.close());

    async function findPlaces(q) {
      return (
        await request(backend.app).get("/places").query({ q }).expect(200)
      ).body.items;
    }

    function createListing(overrides) {
      return createContentService(backend).createEntry(
        "listings",
        buildListing(overrides),
      );
    }

    for (const [query, label, kind] of [
      ["100 E Carrillo St", "100 East Carrillo Street", "address"],
      ["100 w. carillo stret", "100 West Carrillo Street", "address"],
      ["1200 sta", "1200 State Street", "address"],
      [
        "1200 State St #4, Santa Barbara, CA 93101",
        "1200 State Street",
        "address",
      ],
      ["1200 state santa barbara ca 93101", "1200 State Street", "address"],
      ["900 Santa Barbara St", "900 Santa Barbara Street", "address"],
      ["500 Cabrillo St", "500 East Cabrillo Boulevard", "address"],
      ["9999 State St", "State Street", "street"],
      ["1200 W Cabrillo", "West Cabrillo Boulevard", "street"],
      ["1200 E Carrillo", "East Carrillo Street", "street"],
      ["train station", "Santa Barbara Train Station", "landmark"],
      ["hendrys", "Arroyo Burro Beach", "beach"],
      ["fnuk zone, santa barbara", "Funk Zone", "neighborhood"],
    ]) {
      it(`gives the approximate ${label} first for "${query}"`, async () => {
        expect((await findPlaces(query))[0]).to.include({
          label,
          kind,
          isApproximate: true,
        });
      });
    }

    it("locates 1200 State St at Anapamu Street", async () => {
      const [place] = await findPlaces("1200 State St");
      expect(getDistanceMeters(place, STATE_AND_ANAPAMU)).to.be.below(50);
    });

    it("offers East and West when the query names neither", async () => {
      const labels = (await findPlaces("100 Carrillo")).map(
        ({ label }) => label,
      );
      expect(labels).to.have.members([
        "100 East Carrillo Street",
        "100 West Carrillo Street",
      ]);
    });

    for (const query of ["", "100 Nowhere St"]) {
      it(`finds nothing for "${query}"`, async () => {
        expect(await findPlaces(query)).to.deep.equal([]);
      });
    }

    it("replaces a bundled landmark with the published listing", async () => {
      const point = { lat: 34.4431, lng: -119.6572 };
      await createListing({ name: "Lotusland", address: null, ...point });
      expect(await findPlaces("lotusland")).to.deep.equal([
        { label: "Lotusland", kind: "listing", ...point, isApproximate: false },
      ]);
    });

    it("ranks a listing at an address over the approximate address", async () => {
      await createListing({ name: "Tile Works", address: "415 E. Haley St" });
      expect((await findPlaces("415 east haley"))[0]).to.include({
        label: "Tile Works",
        address: "415 E. Haley St",
      });
    });

    it("omits drafts and listings without coordinates", async () => {
      await createListing({ name: "Quillwort", status: "draft" });
      await createListing({ name: "Quillwort", lat: null, lng: null });
      expect(await findPlaces("quillwort")).to.deep.equal([]);
    });

    it("replaces an approximate address with an imported one, without a restart", async () => {
      expect((await findPlaces("820 Anacapa"))[0].isApproximate).to.equal(true);
      await importFeatures(backend, [
        buildFeature("node/1", {
          "addr:housenumber": "820",
          "addr:street": "Anacapa St",
        }),
      ]);
      expect(await findPlaces("820 Anacapa")).to.deep.equal([
        {
          label: "820 Anacapa Street",
          kind: "address",
          ...CITY_CENTER,
          isApproximate: false,
        },
      ]);
    });

    it("marks an imported street as approximate for a house number it lacks", async () => {
      await importFeatures(backend, [
        buildFeature("way/2", { name: "Heron Lane", highway: "residential" }),
        buildFeature("node/3", {
          "addr:housenumber": "1201",
          "addr:street": "Heron Lane",
        }),
      ]);
      expect(await findPlaces("1200 Heron Ln")).to.deep.equal([
        {
          label: "Heron Lane",
          kind: "street",
          ...CITY_CENTER,
          isApproximate: true,
        },
      ]);
    });

    it("marks an imported neighborhood as approximate", async () => {
      await importFeatures(backend, [
        buildFeature("node/6", { name: "Egret Flats", place: "neighbourhood" }),
      ]);
      expect((await findPlaces("egret flats"))[0]).to.include({
        kind: "neighborhood",
        isApproximate: true,
      });
    });

    it("lists an imported, published place once, with its osmRef", async () => {
      await importFeatures(
        backend,
        [buildFeature("node/4", { name: "Zephyr", amenity: "bar" })],
        { shouldPublish: true },
      );
      expect(await findPlaces("zephyr")).to.deep.equal([
        {
          label: "Zephyr",
          kind: "listing",
          ...CITY_CENTER,
          isApproximate: false,
          osmRef: "node/4",
        },
      ]);
    });

    it("follows a place that a later import renames", async () => {
      await importFeatures(backend, [
        buildFeature("node/5", { name: "Oldfield Motors" }),
      ]);
      await findPlaces("motors");
      await importFeatures(backend, [
        buildFeature("node/5", { name: "Newport Motors" }),
      ]);
      expect(
        (await findPlaces("motors")).map(({ label }) => label),
      ).to.deep.equal(["Newport Motors"]);
    });
  });
}
