// The lookup of the nearest street images, on PostgreSQL and on the in-memory models.

import { expect } from "chai";

import { CITY_CENTER } from "../../../constants/city.js";
import { getDestinationPoint } from "../../../utils/geo.js";
import { fetchImageSet, insertImageRow } from "../support/streetFixtures.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`GET /street-images/nearest (${storageType})`, () => {
    let backend;
    beforeEach(async () => {
      backend = await createTestBackend({ storageType });
    });
    afterEach(() => backend.close());

    const insertImage = (bearing, meters, overrides) =>
      insertImageRow(backend, {
        ...getDestinationPoint(CITY_CENTER, bearing, meters),
        ...overrides,
      });

    async function fetchStartNeighborIds() {
      const { startId, images } = await fetchImageSet(backend, CITY_CENTER);
      return images.find(({ id }) => id === startId).neighbourIds;
    }

    for (const bearing of [0, 90, 225]) {
      it(`finds an image at 99 m and not at 101 m, on bearing ${bearing}`, async () => {
        await insertImage(bearing, 101);
        expect(await fetchImageSet(backend, CITY_CENTER)).to.equal(null);
        const { id } = await insertImage(bearing, 99);
        expect((await fetchImageSet(backend, CITY_CENTER)).startId).to.equal(
          id,
        );
      });
    }

    it("chooses the nearest image in meters, not in degrees", async () => {
      await insertImage(0, 51);
      const { id } = await insertImage(90, 50);
      expect((await fetchImageSet(backend, CITY_CENTER)).startId).to.equal(id);
    });

    it("leaves out drafts and archived images", async () => {
      await insertImage(0, 1, { status: "draft" });
      await insertImage(0, 2, { status: "archived" });
      const { id } = await insertImage(0, 10);
      const { images } = await fetchImageSet(backend, CITY_CENTER);
      expect(images).to.have.length(1);
      expect(images[0]).to.deep.include({ id, neighbourIds: [] });
    });

    it("updates neighbors when an image is added and removed", async () => {
      await insertImage(0, 0);
      const far = await insertImage(0, 20);
      const middle = await insertImage(0, 10);
      expect(await fetchStartNeighborIds()).to.deep.equal([middle.id]);
      await backend.models.streetImages.remove(middle.id);
      expect(await fetchStartNeighborIds()).to.deep.equal([far.id]);
    });

    it("links the edge of a set to the next set", async () => {
      const rows = await Promise.all(
        [0, 25, 50, 75].map((meters) => insertImage(0, meters)),
      );
      const { images } = await fetchImageSet(backend, CITY_CENTER);
      expect(images).to.have.length(3);
      expect(images[2].neighbourIds).to.include(rows[3].id);
      expect(
        (await fetchImageSet(backend, images[2])).images.map(({ id }) => id),
      ).to.include(rows[3].id);
    });
  });
}
