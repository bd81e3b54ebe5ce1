// POST /photos: what it stores, and what it refuses.

import { readFile } from "node:fs/promises";

import { expect } from "chai";
import sharp from "sharp";

import { MAX_PHOTO_BYTES } from "../../constants/limits.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import { setUpApi } from "./support/apiHooks.js";
import {
  createTestImage,
  listMediaFiles,
  uploadTestPhoto,
} from "./support/mediaFiles.js";

const ENCODERS = {
  JPEG: () => createTestImage().jpeg().toBuffer(),
  PNG: () => createTestImage().png().toBuffer(),
  WebP: () => createTestImage().webp().toBuffer(),
  // The same image in a 2 × 2 grid of tiles, the layout that phones use. Prebuilt sharp cannot write HEIC.
  HEIC: () => readFile(new URL("fixtures/four-tiles.heic", import.meta.url)),
};

function createGrayJpeg(width, height) {
  return sharp(Buffer.alloc(width * height), {
    raw: { width, height, channels: 1 },
  })
    .toColorspace("b-w")
    .jpeg({ optimizeCoding: false })
    .toBuffer();
}

describe("POST /photos", () => {
  const api = setUpApi("memory");

  function uploadBuffer(buffer) {
    return api.editor.post("/photos").attach("photo", buffer, "photo.jpg");
  }

  async function fetchImage(url) {
    const { body } = await api.visitor.get(new URL(url).pathname).expect(200);
    return sharp(body);
  }

  async function expectRejection(request, status, expectedText) {
    const filesBefore = await listMediaFiles(api.settings);
    const { body } = await request.expect(status);
    expect(body.message).to.include(expectedText);
    expect(await listMediaFiles(api.settings)).to.deep.equal(filesBefore);
  }

  for (const [format, encodeImage] of Object.entries(ENCODERS)) {
    it(`recognizes ${format} by its bytes`, async () => {
      const { body } = await uploadBuffer(await encodeImage()).expect(201);
      const [red, , blue] = await (await fetchImage(body.url)).raw().toBuffer();
      expect(red - blue).to.be.above(200);
    });

    it(`refuses a truncated ${format}`, async () => {
      const buffer = await encodeImage();
      await expectRejection(
        uploadBuffer(buffer.subarray(0, -40)),
        422,
        "damaged",
      );
    });
  }

  it("stores a full size and a card size", async () => {
    const { body } = await uploadBuffer(
      await createTestImage(2400, 1200).jpeg().toBuffer(),
    );
    const fullImage = await fetchImage(body.url);
    const cardImage = await fetchImage(getCardPhotoUrl(body.url));
    expect(await fullImage.metadata()).to.include({ width: 1920, height: 960 });
    expect(await cardImage.metadata()).to.include({ width: 800, height: 400 });
  });

  it("applies the EXIF orientation and drops all metadata", async () => {
    const buffer = await createTestImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: "N", GPSLatitude: "34/1 25/1 0/1" },
      })
      .jpeg()
      .toBuffer();
    const { body } = await uploadBuffer(buffer);
    const metadata = await (await fetchImage(body.url)).metadata();
    expect(metadata).to.include({ width: 64, height: 128 });
    expect(metadata).not.to.have.any.keys("exif", "xmp", "icc", "orientation");
  });

  it("serves the photo to any origin, cached as immutable", async () => {
    const url = await uploadTestPhoto(api.editor);
    const { headers } = await api.visitor.get(new URL(url).pathname);
    expect(headers).to.include({
      "access-control-allow-origin": "*",
      "cross-origin-resource-policy": "cross-origin",
      "cache-control": "public, max-age=31536000, immutable",
    });
  });

  for (const [name, createBuffer] of Object.entries({
    text: () => Buffer.from("not a photo"),
    "an empty file": () => Buffer.alloc(0),
    "an SVG": () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    "a GIF": () => createTestImage().gif().toBuffer(),
  })) {
    it(`refuses ${name} labeled as a JPEG`, async () => {
      await expectRejection(
        uploadBuffer(await createBuffer()),
        415,
        "JPEG, PNG, WebP or HEIC",
      );
    });
  }

  it("refuses a file in another field", async () => {
    const request = api.editor
      .post("/photos")
      .attach("image", await ENCODERS.JPEG(), "photo.jpg");
    await expectRejection(request, 400, '"photo"');
  });

  it("refuses a multipart body that ends early", async () => {
    const request = api.editor
      .post("/photos")
      .type("multipart/form-data; boundary=part")
      .send(
        '--part\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
      );
    await expectRejection(request, 400, '"photo"');
  });

  it("accepts exactly 25 MB", async () => {
    await uploadBuffer(
      Buffer.concat([await ENCODERS.JPEG()], MAX_PHOTO_BYTES),
    ).expect(201);
  });

  it("refuses one byte over 25 MB", async () => {
    const buffer = Buffer.concat([await ENCODERS.JPEG()], MAX_PHOTO_BYTES + 1);
    await expectRejection(uploadBuffer(buffer), 413, "25 MB");
  });

  it("refuses a declared length far over the limit without waiting for the body", async () => {
    const request = api.editor
      .post("/photos")
      .set({ Connection: "keep-alive", "Content-Length": 2 * MAX_PHOTO_BYTES });
    await expectRejection(request, 413, "25 MB");
  });

  it("accepts exactly 110 megapixels", async () => {
    await uploadBuffer(await createGrayJpeg(11_000, 10_000)).expect(201);
  });

  it("refuses one row over 110 megapixels", async () => {
    await expectRejection(
      uploadBuffer(await createGrayJpeg(11_000, 10_001)),
      413,
      "110 megapixels",
    );
  });
});
