// A street photo upload that a crash or a lost database connection interrupts.

import { setTimeout } from "node:timers/promises";

import { expect } from "chai";
import request from "supertest";

import { CITY_CENTER } from "../../constants/city.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createSessionToken } from "./support/sessions.js";
import { createPanorama, listMediaFiles } from "./support/streetFixtures.js";
import { createTestBackend, EDITOR_EMAIL } from "./support/testBackend.js";

describe("an interrupted street photo upload", () => {
  let backend;
  beforeEach(async () => {
    backend = await createTestBackend();
  });
  afterEach(() => backend.close());

  async function uploadPhoto(target, photo) {
    const token = await createSessionToken(backend, EDITOR_EMAIL);
    return request(target)
      .post("/street-images")
      .auth(token, { type: "bearer" })
      .attach("photo", photo, "photo.jpg");
  }

  it("leaves only the retry's files after the server was killed", async () => {
    const photo = await createPanorama({ point: CITY_CENTER, width: 6144 });
    const server = await startServerProcess(backend.settings);
    const firstAttempt = uploadPhoto(server.url, photo).catch((error) => error);
    while ((await listMediaFiles(backend)).length === 0) {
      await setTimeout(5);
    }
    await server.stop("SIGKILL");
    expect(await firstAttempt).to.be.an("error");

    const { body } = await uploadPhoto(backend.app, photo);
    const strayPaths = (await listMediaFiles(backend)).filter(
      (filePath) => !filePath.includes(body.id),
    );
    expect(strayPaths).to.deep.equal([]);
  });

  it("keeps the files when the insert commits but its reply is lost", async () => {
    const { streetImages } = backend.models;
    const { insert } = streetImages;
    streetImages.insert = async (row) => {
      await insert(row);
      throw new Error("Connection terminated unexpectedly");
    };
    const { body } = await uploadPhoto(
      backend.app,
      await createPanorama({ point: CITY_CENTER }),
    );
    await request(backend.app)
      .get(new URL(body.previewUrl).pathname)
      .expect(200);
  });
});
