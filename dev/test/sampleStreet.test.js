// The sample walk, loaded through the import pipeline.

import { statSync } from "node:fs";
import path from "node:path";

import { expect } from "chai";

import { listPhotoPaths } from "../../server/services/street/directoryImport.js";
import { findImageSet } from "../../server/services/street/imageSet.js";
import { createStreetImageService } from "../../server/services/street/streetImageService.js";
import { readPixel } from "../../server/test/support/streetFixtures.js";
import { createTestBackend } from "../../server/test/support/testBackend.js";
import {
  getBearingDegrees,
  getDistanceMeters,
  getTurnDegrees,
  RADIANS_PER_DEGREE,
} from "../../utils/geo.js";
import {
  loadSampleStreet,
  PANORAMA_DIRECTORY,
} from "../sample/street/loadSampleStreet.js";
import { SIGN } from "../sample/street/render/facadeArt.js";
import {
  CAMERA_HEIGHT_METERS,
  SAMPLE_SITES,
} from "../sample/street/sampleWalk.js";

// Between the lettering and the sign's border.
const SIGN_PROBE_HEIGHT_METERS = SIGN.centerHeight - 0.32;

describe("sample street imagery", () => {
  let backend;
  before(async () => {
    backend = await createTestBackend({ storageType: "memory" });
    await loadSampleStreet(backend);
  });
  after(() => backend.close());

  function readTilePixel(
    { heading, geometry, tileUrlTemplate },
    bearing,
    pitch,
  ) {
    const tileSize = geometry.width / geometry.columnCount;
    const x = (0.5 + getTurnDegrees(heading, bearing) / 360) * geometry.width;
    const y = (0.5 - pitch / 180) * geometry.height;
    const mediaPath = tileUrlTemplate
      .split("/media/")[1]
      .replace(
        "{column}_{row}",
        `${Math.floor(x / tileSize)}_${Math.floor(y / tileSize)}`,
      );
    return readPixel(
      path.join(backend.settings.mediaDirectory, mediaPath),
      x % tileSize,
      y % tileSize,
    );
  }

  for (const { listing, signColor } of SAMPLE_SITES.flatMap(
    ({ storefronts }) => storefronts,
  )) {
    it(`shows the sign of ${listing.name} at its true bearing`, async () => {
      const [image] = (await findImageSet(backend, listing, 100)).images;
      const slope =
        (SIGN_PROBE_HEIGHT_METERS - CAMERA_HEIGHT_METERS) /
        getDistanceMeters(image, listing);
      const pixel = await readTilePixel(
        image,
        getBearingDegrees(image, listing),
        Math.atan(slope) / RADIANS_PER_DEGREE,
      );
      Buffer.from(signColor.slice(1), "hex").forEach((expected, channel) =>
        expect(pixel[channel]).to.be.closeTo(expected, 25),
      );
    });
  }

  it("has a junction of four streets and one lone spot", async () => {
    const neighborCounts = [];
    for (const { junction } of SAMPLE_SITES) {
      neighborCounts.push(
        (await findImageSet(backend, junction, 100)).images[0].neighbourIds
          .length,
      );
    }
    expect(neighborCounts).to.deep.equal([4, 0]);
  });

  it("takes under 4 MB", async () => {
    const filePaths = await listPhotoPaths(PANORAMA_DIRECTORY);
    expect(
      filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0),
    ).to.be.below(4_000_000);
  });

  it("keeps an editor's change when loaded again", async () => {
    const service = createStreetImageService(backend);
    const [image] = await service.listImages();
    await service.updateImage(image.id, { ...image, credit: "Edited" });
    const expectedImages = await service.listImages();
    await loadSampleStreet(backend);
    expect(await service.listImages()).to.deep.equal(expectedImages);
  });
});
