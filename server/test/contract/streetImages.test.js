// The editor's street image routes, on PostgreSQL and on the in-memory models.

import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { expect } from "chai";
import fc from "fast-check";
import request from "supertest";

import { CITY_CENTER } from "../../../constants/city.js";
import { createSessionToken } from "../support/sessions.js";
import {
  createPanorama,
  drawSigns,
  fetchImageSet,
  listMediaFiles,
} from "../support/streetFixtures.js";
import {
  createTestBackend,
  EDITOR_EMAIL,
  STORAGE_TYPES,
} from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`street image routes (${storageType})`, () => {
    let backend;
    let editor;
    before(async () => {
      backend = await createTestBackend({ storageType });
      editor = request
        .agent(backend.app)
        .auth(await createSessionToken(backend, EDITOR_EMAIL), {
          type: "bearer",
        });
    });
    afterEach(async () => {
      for (const { id } of await backend.models.streetImages.listAll()) {
        await editor.delete(`/street-images/${id}`);
      }
    });
    after(() => backend.close());

    const uploadPhoto = (photo, fields = {}) =>
      editor
        .post("/street-images")
        .field(fields)
        .attach("photo", photo, "photo.jpg");

    async function createImage() {
      return (
        await uploadPhoto(await createPanorama({ point: CITY_CENTER })).expect(
          201,
        )
      ).body;
    }

    it("stores an upload as a draft whose files any origin may load", async () => {
      const image = await createImage();
      expect(image).to.include({
        status: "draft",
        kind: "panorama",
        heading: 0,
      });
      const tileUrl = image.tileUrlTemplate
        .replace("{column}", 1)
        .replace("{row}", 0);
      for (const url of [image.previewUrl, image.thumbnailUrl, tileUrl]) {
        await request(backend.app)
          .get(new URL(url).pathname)
          .set("Origin", "null")
          .expect(200)
          .expect("Access-Control-Allow-Origin", "*");
      }
    });

    it("lets form fields override the metadata", async () => {
      const fields = {
        lat: 34.41,
        lng: -119.69,
        heading: 45,
        credit: "Ana Peña",
      };
      const { body } = await uploadPhoto(
        await createPanorama({}),
        fields,
      ).expect(201);
      expect(body).to.include(fields);
    });

    it("accepts a HEIC photo", async () => {
      const photo = await readFile(
        new URL("../fixtures/four-tiles.heic", import.meta.url),
      );
      const { body } = await uploadPhoto(photo, CITY_CENTER).expect(201);
      expect(body.kind).to.equal("flat");
    });

    it("makes one image of the same file sent twice at once", async () => {
      const photo = await createPanorama({ point: CITY_CENTER });
      const [first, second] = await Promise.all([
        uploadPhoto(photo),
        uploadPhoto(photo),
      ]);
      expect([first.status, second.status]).to.have.members([200, 201]);
      expect(first.body).to.deep.equal(second.body);
    });

    for (const [name, createFile, status, message] of [
      [
        "has no metadata",
        () => drawSigns().jpeg().toBuffer(),
        422,
        /no position/,
      ],
      [
        "has no metadata, as WebP",
        () => drawSigns().webp().toBuffer(),
        422,
        /no position/,
      ],
      [
        "is at 0, 0",
        () => createPanorama({ point: { lat: 0, lng: 0 } }),
        422,
        /0, 0/,
      ],
      [
        "is truncated",
        async () =>
          (await createPanorama({ point: CITY_CENTER, width: 2048 })).subarray(
            0,
            -2000,
          ),
        422,
        /incomplete/,
      ],
      ["is not a picture", () => Buffer.from("<svg/>"), 415, /JPEG/],
    ]) {
      it(`refuses an upload that ${name}, and leaves no file`, async () => {
        const { body } = await uploadPhoto(await createFile()).expect(status);
        expect(body.message).to.match(message);
        expect(await listMediaFiles(backend)).to.deep.equal([]);
      });
    }

    it("shows an edit to visitors", async () => {
      const image = await createImage();
      const changes = { lat: 34.44, lng: -119.71, heading: 270, credit: "Ana" };
      await editor
        .put(`/street-images/${image.id}`)
        .send({ ...image, ...changes, status: "published" })
        .expect(200);
      expect((await fetchImageSet(backend, changes)).images[0]).to.include(
        changes,
      );
    });

    it("answers a stale edit with 409 and the current image", async () => {
      const image = await createImage();
      const saveCredit = (credit) =>
        editor.put(`/street-images/${image.id}`).send({ ...image, credit });
      const first = await saveCredit("First").expect(200);
      const second = await saveCredit("Second").expect(409);
      expect(second.body.current).to.deep.equal(first.body);
    });

    it("names each invalid field", async () => {
      const image = await createImage();
      const changes = { lat: 91, heading: 361, credit: "a\0b" };
      const { body } = await editor
        .put(`/street-images/${image.id}`)
        .send({ ...image, ...changes })
        .expect(422);
      expect(body.fields).to.have.keys(Object.keys(changes));
    });

    it("changes the status of many images and reports missing ones", async () => {
      const image = await createImage();
      const missingId = randomUUID();
      const { body } = await editor
        .post("/editor/street-images/status")
        .send({
          entries: [image, image, { ...image, id: missingId }],
          status: "archived",
        })
        .expect(200);
      expect(body.items.map(({ status }) => status)).to.deep.equal([
        "archived",
      ]);
      expect(body.failures.map((failure) => failure.id)).to.deep.equal([
        missingId,
      ]);
      await editor
        .get("/editor/street-images")
        .expect(200, { items: body.items });
    });

    it("refuses a bulk change of an image that has changed since it was loaded", async () => {
      const image = await createImage();
      const { body: archivedImage } = await editor
        .put(`/street-images/${image.id}`)
        .send({ ...image, status: "archived" })
        .expect(200);
      const { body } = await editor
        .post("/editor/street-images/status")
        .send({ entries: [image], status: "published" })
        .expect(200);
      expect(body.items).to.deep.equal([]);
      expect(body.failures[0].current).to.deep.equal(archivedImage);
    });

    it("removes the files with the image", async () => {
      const { id } = await createImage();
      await editor.delete(`/street-images/${id}`).expect(204);
      await editor.get(`/editor/street-images/${id}`).expect(404);
      expect(await listMediaFiles(backend)).to.deep.equal([]);
    });

    it("refuses every editor route without a token and for a visitor", async () => {
      const visitorToken = await createSessionToken(
        backend,
        "visitor@paseo.example",
      );
      const id = randomUUID();
      for (const [method, route] of [
        ["post", "/street-images"],
        ["put", `/street-images/${id}`],
        ["delete", `/street-images/${id}`],
        ["get", "/editor/street-images"],
        ["get", `/editor/street-images/${id}`],
        ["post", "/editor/street-images/status"],
      ]) {
        await request(backend.app)[method](route).expect(401);
        await request(backend.app)
          [method](route)
          .auth(visitorToken, { type: "bearer" })
          .expect(403);
      }
    });

    it("answers no query or body with 500", async () => {
      const image = await createImage();
      const value = fc.oneof(
        fc.constantFrom(90, -90, 180, 0, 5e-324, "", "\0"),
        fc.jsonValue({ maxDepth: 1 }),
      );
      const fields = fc.record(
        {
          lat: value,
          lng: value,
          radius: value,
          heading: value,
          credit: value,
        },
        { requiredKeys: [] },
      );
      await fc.assert(
        fc.asyncProperty(fields, async (input) => {
          const { body: current } = await editor.get(
            `/editor/street-images/${image.id}`,
          );
          const responses = [
            await editor
              .get("/street-images/nearest")
              .query({ ...CITY_CENTER, ...input }),
            await editor
              .put(`/street-images/${image.id}`)
              .send({ ...current, status: "published", ...input }),
            await editor.get(
              `/editor/street-images/id${encodeURIComponent(JSON.stringify(input))}`,
            ),
          ];
          responses.forEach(({ status }) => expect(status).to.be.below(500));
        }),
        {
          numRuns: 40,
          examples: [
            [{ lat: 90 }],
            [{ lat: -90, radius: 0 }],
            [{ lat: 5e-324, lng: 5e-324 }],
          ],
        },
      );
    });
  });
}
