// What the street photo pipeline reads from a photo and writes for it.

import { readFile, rm } from "node:fs/promises";
import path from "node:path";

import { expect } from "chai";
import fc from "fast-check";
import sharp from "sharp";

import { CITY_CENTER } from "../../constants/city.js";
import { addGeotags } from "../../dev/sample/street/geotagging.js";
import { getPanoramaLayout } from "../services/street/photoGeometry.js";
import {
  createPanorama,
  createPhoto,
  drawSigns,
  listMediaFiles,
  publishPhoto,
  readSignColor,
} from "./support/streetFixtures.js";
import { createTestBackend } from "./support/testBackend.js";

const point = CITY_CENTER;

describe("street photo pipeline", () => {
  let backend;
  beforeEach(async () => {
    backend = await createTestBackend({ storageType: "memory" });
  });
  afterEach(() => backend.close());

  const ingestTags = async (tags, image) =>
    publishPhoto(backend, await createPhoto({ point, ...tags }, image));
  const getFilePath = (row, fileName) =>
    path.join(backend.settings.mediaDirectory, "street", row.id, fileName);

  for (const format of ["jpeg", "webp"]) {
    it(`reads the position and projection of a ${format} file`, async () => {
      const photo = await addGeotags(drawSigns(), { point, panoramaTags: {} })
        .toFormat(format)
        .toBuffer();
      const row = await publishPhoto(backend, photo);
      expect(row.kind).to.equal("panorama");
      expect(row.lat).to.be.closeTo(point.lat, 1e-7);
      expect(row.lng).to.be.closeTo(point.lng, 1e-7);
    });
  }

  for (const [name, tags, expectedHeading] of [
    [
      "prefers the GPano heading",
      {
        panoramaTags: { PoseHeadingDegrees: 0 },
        gpsTags: { GPSImgDirection: "90/1" },
      },
      0,
    ],
    [
      "falls back to the GPS direction",
      { gpsTags: { GPSImgDirection: "181/2" } },
      90.5,
    ],
    [
      "normalizes a negative heading",
      { panoramaTags: { PoseHeadingDegrees: -90 } },
      270,
    ],
    ["leaves a missing heading unknown", {}, null],
    [
      "leaves a malformed heading unknown",
      { panoramaTags: { PoseHeadingDegrees: "north" } },
      null,
    ],
  ]) {
    it(name, async () => {
      expect((await ingestTags(tags)).heading).to.equal(expectedHeading);
    });
  }

  it("adds the declination to a magnetic direction", async () => {
    const row = await ingestTags({
      gpsTags: { GPSImgDirection: "355/1", GPSImgDirectionRef: "M" },
    });
    expect(row.heading).to.be.closeTo(6.7, 0.4);
  });

  for (const [exifTags, expectedInstant] of [
    [{ DateTimeOriginal: "2026:03:31 23:30:00" }, "2026-04-01T06:30:00.000Z"],
    [
      { DateTimeOriginal: "2026:03:31 23:30:00", OffsetTimeOriginal: "+02:00" },
      "2026-03-31T21:30:00.000Z",
    ],
    [
      { DateTimeOriginal: "2021-07-28T17:58:01.848000" },
      "2021-07-29T00:58:01.848Z",
    ],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, undefined],
    [{ DateTimeOriginal: "0000:01:01 00:00:00" }, undefined],
  ]) {
    it(`reads the date ${Object.values(exifTags).join("")}`, async () => {
      const row = await ingestTags({ exifTags });
      expect(row.capturedAt?.toISOString()).to.equal(expectedInstant);
    });
  }

  it("writes square tiles without enlarging", async () => {
    const row = await publishPhoto(
      backend,
      await createPanorama({ point, width: 1502 }),
    );
    const lastTile = await sharp(
      getFilePath(row, "tiles_files/0/3_1.jpeg"),
    ).metadata();
    expect(row.geometry).to.include({ width: 1500, columnCount: 4 });
    expect(lastTile).to.include({ width: 375, height: 375 });
  });

  it("places a resized, cropped panorama at its true angles", async () => {
    // The source sphere is 3600 wide. The crop covers 90° to 180° right of its center, and 30° up to 15° down.
    const panoramaTags = {
      PoseHeadingDegrees: 10,
      FullPanoWidthPixels: 3600,
      CroppedAreaImageWidthPixels: 900,
      CroppedAreaLeftPixels: 2700,
      CroppedAreaTopPixels: 600,
    };
    const image = drawSigns({ width: 256 }).flatten({ background: "red" });
    const row = await ingestTags({ panoramaTags }, image);
    const previewPath = getFilePath(row, "preview.jpg");
    expect(row.heading).to.be.closeTo(145, 0.01);
    expect(row.geometry.horizontalDegrees).to.equal(90);
    expect(row.geometry.topDegrees).to.be.closeTo(30, 0.3);
    expect(await readSignColor(previewPath, 390, 177)).to.equal("red");
    expect(await readSignColor(previewPath, 378, 177)).to.equal(null);
    expect(await readSignColor(previewPath, 390, 165)).to.equal(null);
  });

  it("keeps a 2:1 photo without a projection flat", async () => {
    expect((await ingestTags({})).kind).to.equal("flat");
  });

  for (const [orientation, x, y] of [
    [2, 100, 100],
    [3, 100, 100],
    [6, 100, 300],
    [8, 100, 100],
  ]) {
    it(`makes a photo with orientation ${orientation} upright`, async () => {
      const image = drawSigns({
        width: 400,
        signs: [{ bearing: 90, color: "red" }],
      });
      const row = await ingestTags({}, image.withMetadata({ orientation }));
      expect(await readSignColor(getFilePath(row, "full.jpg"), x, y)).to.equal(
        "red",
      );
    });
  }

  it("writes only JPEG files, with no metadata", async () => {
    await ingestTags({ panoramaTags: {} });
    await ingestTags({});
    const filePaths = await listMediaFiles(backend);
    expect(filePaths).to.have.length(7);
    for (const filePath of filePaths) {
      expect((await sharp(filePath).metadata()).format).to.equal("jpeg");
      expect(await readFile(filePath, "latin1")).not.to.match(/Exif|xmpmeta/);
    }
  });

  it("restores the files of a stored photo when they are lost", async () => {
    const photo = await createPanorama({ point });
    const row = await publishPhoto(backend, photo);
    const expectedFilePaths = await listMediaFiles(backend);
    await rm(getFilePath(row, ""), { recursive: true });
    await publishPhoto(backend, photo);
    expect(await listMediaFiles(backend)).to.have.members(expectedFilePaths);
  });
});

describe("getPanoramaLayout", () => {
  it("fits any GPano values on a valid tile grid without enlarging", () => {
    const length = fc.integer({ min: 1, max: 20_000 });
    const tagValue = fc.option(fc.integer({ min: -50_000, max: 50_000 }));
    fc.assert(
      fc.property(
        fc.record({ width: length, height: length }),
        fc.record({
          fullWidth: tagValue,
          croppedWidth: tagValue,
          croppedLeft: tagValue,
          croppedTop: tagValue,
        }),
        (size, panorama) => {
          const { geometry, placement, headingOffsetDegrees } =
            getPanoramaLayout(size, panorama);
          expect(geometry.width % geometry.columnCount).to.equal(0);
          expect(placement.width).to.be.within(
            1,
            Math.min(size.width, geometry.width),
          );
          expect(placement.top).to.be.within(
            0,
            geometry.height - placement.height,
          );
          expect(Number.isFinite(headingOffsetDegrees)).to.equal(true);
        },
      ),
    );
  });
});
