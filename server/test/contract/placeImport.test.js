// `GET /import`, on PostgreSQL and on the in-memory models.

import { expect } from "chai";
import request from "supertest";

import { createContentService } from "../../services/contentService.js";
import { buildListing } from "../support/contentFixtures.js";
import { createSessionToken } from "../support/sessions.js";
import {
  createTestBackend,
  EDITOR_EMAIL,
  STORAGE_TYPES,
} from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`GET /import (${storageType})`, () => {
    let backend;
    let editorToken;
    let museum;

    before(async () => {
      backend = await createTestBackend({ storageType });
      editorToken = await createSessionToken(backend, EDITOR_EMAIL);
      const input = buildListing({
        name: "Channel Museum",
        osmRef: "relation/3003",
        status: "draft",
      });
      museum = (
        await createContentService(backend).createEntry("listings", input)
      ).entry;
    });
    after(() => backend.close());

    function requestImport(query, token = editorToken) {
      return request(backend.app)
        .get("/import")
        .query(query)
        .auth(token, { type: "bearer" });
    }

    it("returns listing fields for a pasted link", async () => {
      const { body } = await requestImport({
        osmRef: "https://www.openstreetmap.org/node/1001",
      }).expect(200);
      expect(body).to.deep.include({
        osmRef: "node/1001",
        name: "Harbor Light Bakery",
        category: "dine",
        lat: 34.41432,
        lng: -119.69061,
        warnings: [],
      });
      expect(body.hours.sun).to.deep.equal([{ open: "08:00", close: "14:00" }]);
    });

    it("leaves out unclear hours and quotes them", async () => {
      const { body } = await requestImport({ osmRef: "way/2002" }).expect(200);
      expect(body.hours).to.equal(null);
      expect(body.warnings[0]).to.include("“sunrise-sunset”");
    });

    it("warns of an osmRef that is already in the guide", async () => {
      const { body } = await requestImport({ osmRef: museum.osmRef });
      expect(body.warnings).to.deep.equal([
        "This place is already in the guide as “Channel Museum”.",
      ]);
    });

    it("does not warn of the listing being edited", async () => {
      const { body } = await requestImport({
        osmRef: museum.osmRef,
        listingId: museum.id,
      });
      expect(body.warnings).to.deep.equal([]);
    });

    it("answers 404 for an unknown element", async () => {
      await requestImport({ osmRef: "node/9" }).expect(404);
    });

    it("answers 422 on the field for a malformed reference", async () => {
      const { body } = await requestImport({ osmRef: "the bakery" }).expect(
        422,
      );
      expect(body.fields).to.have.keys("osmRef");
    });

    it("answers 401 without a token", async () => {
      await request(backend.app).get("/import?osmRef=node/1001").expect(401);
    });

    it("answers 403 to a visitor", async () => {
      const visitorToken = await createSessionToken(
        backend,
        "visitor@paseo.example",
      );
      await requestImport({ osmRef: "node/1001" }, visitorToken).expect(403);
    });
  });
}
