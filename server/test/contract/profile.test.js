// Sessions, roles and the profile.

import { randomUUID } from "node:crypto";
import { mock } from "node:test";

import { expect } from "chai";
import jwt from "jsonwebtoken";
import request from "supertest";

import { DAY_MS } from "../../../constants/time.js";
import { createApp } from "../../app.js";
import { advanceClock } from "../support/advanceClock.js";
import { createSessionToken, createUniqueEmail } from "../support/sessions.js";
import { createSignInFlow } from "../support/signInFlow.js";
import {
  createTestBackend,
  EDITOR_EMAIL,
  STORAGE_TYPES,
} from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`profile (${storageType})`, () => {
    let backend;
    let email;
    let token;

    before(async () => {
      backend = await createTestBackend({ storageType });
    });
    beforeEach(async () => {
      email = createUniqueEmail();
      token = await createSessionToken(backend, email);
    });
    afterEach(() => mock.reset());
    after(() => backend.close());

    function createClient(bearerToken = token, app = backend.app) {
      return request.agent(app).auth(bearerToken, { type: "bearer" });
    }

    function revokeToken(bearerToken) {
      return request(backend.app)
        .post("/auth/revoke")
        .type("form")
        .send({ token: bearerToken, client_id: "paseo" });
    }

    it("starts an account as a visitor with default preferences", async () => {
      const { body } = await createClient().get("/profile").expect(200);
      expect(body).to.deep.equal({
        id: body.id,
        email,
        role: "visitor",
        units: "F",
        notifyDeals: false,
        notifyEvents: false,
        hasPreferences: false,
      });
    });

    it("gives the editor role to a configured address in any letter case", async () => {
      const editorToken = await createSignInFlow(backend).requestToken(
        EDITOR_EMAIL.toUpperCase(),
      );
      const { body } = await createClient(editorToken).get("/profile");
      expect(body.role).to.equal("editor");
    });

    it("demotes a live session when its address leaves editorEmails", async () => {
      const editorToken = await createSessionToken(backend, EDITOR_EMAIL);
      const app = createApp({
        ...backend,
        settings: { ...backend.settings, editorEmails: [] },
      });
      const { body } = await createClient(editorToken, app).get("/profile");
      expect(body.role).to.equal("visitor");
    });

    it("changes only the preferences that are sent", async () => {
      await createClient().put("/profile").send({ units: "C" }).expect(200);
      await createClient()
        .put("/profile")
        .send({ notifyDeals: true })
        .expect(200);
      const { body } = await createClient().get("/profile");
      expect(body).to.include({
        units: "C",
        notifyDeals: true,
        notifyEvents: false,
        hasPreferences: true,
      });
    });

    it("ignores role and email in an update", async () => {
      await createClient()
        .put("/profile")
        .send({ role: "editor", email: EDITOR_EMAIL });
      const { body } = await createClient().get("/profile");
      expect(body).to.include({ role: "visitor", email });
    });

    it("rejects unknown units with a field error", async () => {
      const { body } = await createClient()
        .put("/profile")
        .send({ units: "K" })
        .expect(422);
      expect(body.fields).to.have.keys("units");
    });

    it("rejects a request without a token", async () => {
      await request(backend.app)
        .get("/profile")
        .expect(401)
        .expect("WWW-Authenticate", "Bearer");
    });

    it("rejects a token signed with another key", async () => {
      await createClient(jwt.sign(jwt.decode(token), "another key"))
        .get("/profile")
        .expect(401);
    });

    it("rejects an unsigned token", async () => {
      const unsignedToken = jwt.sign(jwt.decode(token), null, {
        algorithm: "none",
      });
      await createClient(unsignedToken).get("/profile").expect(401);
    });

    it("expires a token after 90 days", async () => {
      advanceClock(90 * DAY_MS);
      await createClient().get("/profile").expect(401);
    });

    it("revokes one session and keeps the account's others", async () => {
      const otherToken = await createSessionToken(backend, email);
      await revokeToken(token).expect(200);
      await createClient().get("/profile").expect(401);
      await createClient(otherToken).get("/profile").expect(200);
    });

    it("accepts the revocation of an unknown token", async () => {
      await revokeToken("unknown").expect(200, {});
    });

    it("ends every session of a deleted account", async () => {
      const otherToken = await createSessionToken(backend, email);
      await createClient().delete("/profile").expect(204);
      await createClient(otherToken).get("/profile").expect(401);
    });

    it("erases the bookmarks of a deleted account", async () => {
      const add = [{ targetType: "listing", targetId: randomUUID() }];
      await createClient().put("/bookmarks").send({ add }).expect(200);
      await createClient().delete("/profile").expect(204);
      const newToken = await createSessionToken(backend, email);
      await createClient(newToken)
        .put("/bookmarks")
        .send({})
        .expect(200, { items: [] });
    });
  });
}
