// The size limits of a street photo upload, just under and just over.

import { expect } from "chai";
import sharp from "sharp";
import request from "supertest";

import { CITY_CENTER } from "../../constants/city.js";
import {
  MAX_STREET_PHOTO_BYTES,
  MAX_STREET_PHOTO_PIXELS,
} from "../../constants/limits.js";
import { createSessionToken } from "./support/sessions.js";
import { createPhoto } from "./support/streetFixtures.js";
import { createTestBackend, EDITOR_EMAIL } from "./support/testBackend.js";

const WIDTH_PIXELS = 15_000;
const MAX_HEIGHT_PIXELS = MAX_STREET_PHOTO_PIXELS / WIDTH_PIXELS;

async function createPaddedPhoto(byteCount) {
  return Buffer.concat([await createPhoto({ point: CITY_CENTER })], byteCount);
}

function createWidePhoto(height) {
  const create = {
    width: WIDTH_PIXELS,
    height,
    channels: 3,
    background: "gray",
  };
  return createPhoto({ point: CITY_CENTER }, sharp({ create }));
}

describe("street photo limits", () => {
  let backend;
  before(async () => {
    backend = await createTestBackend({ storageType: "memory" });
  });
  after(() => backend.close());

  for (const [name, createFile, expectedStatus, expectedText] of [
    [
      "accepts 1 byte under 60 MB",
      () => createPaddedPhoto(MAX_STREET_PHOTO_BYTES - 1),
      201,
      "draft",
    ],
    [
      "refuses 1 byte over 60 MB",
      () => createPaddedPhoto(MAX_STREET_PHOTO_BYTES + 1),
      413,
      "60 MB",
    ],
    [
      "accepts 135 megapixels",
      () => createWidePhoto(MAX_HEIGHT_PIXELS),
      201,
      "draft",
    ],
    [
      "refuses one more row of pixels",
      () => createWidePhoto(MAX_HEIGHT_PIXELS + 1),
      413,
      "135 megapixels",
    ],
  ]) {
    it(name, async () => {
      const photo = await createFile();
      const token = await createSessionToken(backend, EDITOR_EMAIL);
      const response = await request(backend.app)
        .post("/street-images")
        .auth(token, { type: "bearer" })
        .attach("photo", photo, "photo.jpg")
        .expect(expectedStatus);
      expect(response.text).to.include(expectedText);
    });
  }
});
