// PUT /bookmarks.

import { randomUUID } from "node:crypto";

import { expect } from "chai";
import request from "supertest";

import { countResponses, sendInParallel } from "../support/parallelRequests.js";
import { createSessionToken, createUniqueEmail } from "../support/sessions.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";

const EARLIER_INSTANT = "2025-03-01T10:00:00.000Z";
const LATER_INSTANT = "2025-03-02T10:00:00.000Z";

function buildTarget(overrides) {
  return { targetType: "listing", targetId: randomUUID(), ...overrides };
}

function buildTargets(count) {
  return Array.from({ length: count }, () => buildTarget());
}

for (const storageType of STORAGE_TYPES) {
  describe(`PUT /bookmarks (${storageType})`, () => {
    const target = buildTarget();
    let backend;
    let token;

    before(async () => {
      backend = await createTestBackend({ storageType });
    });
    beforeEach(async () => {
      token = await createSessionToken(backend, createUniqueEmail());
    });
    after(() => backend.close());

    function putBookmarks(changes, bearerToken = token) {
      return request(backend.app)
        .put("/bookmarks")
        .auth(bearerToken, { type: "bearer" })
        .send(changes);
    }

    async function listBookmarks() {
      const { body } = await putBookmarks({}).expect(200);
      return body.items;
    }

    it("requires a session", async () => {
      await request(backend.app).put("/bookmarks").send({}).expect(401);
    });

    it("merges by target type and id", async () => {
      await putBookmarks({ add: [target] });
      await putBookmarks({ add: [target, { ...target, targetType: "event" }] });
      expect(await listBookmarks()).to.have.length(2);
    });

    it("merges duplicates within one request, in any letter case", async () => {
      await putBookmarks({
        add: [target, { ...target, targetId: target.targetId.toUpperCase() }],
      });
      expect(await listBookmarks()).to.have.length(1);
    });

    it("keeps the earliest date", async () => {
      for (const createdAt of [LATER_INSTANT, EARLIER_INSTANT, LATER_INSTANT]) {
        await putBookmarks({ add: [{ ...target, createdAt }] });
      }
      const [bookmark] = await listBookmarks();
      expect(bookmark.createdAt).to.equal(EARLIER_INSTANT);
    });

    it("clamps a future date to the server's time", async () => {
      await putBookmarks({
        add: [{ ...target, createdAt: "2999-12-31T23:59:59Z" }],
      });
      const [bookmark] = await listBookmarks();
      expect(Date.parse(bookmark.createdAt)).to.be.at.most(Date.now());
    });

    it("keeps the stored name when an addition has none", async () => {
      await putBookmarks({ add: [{ ...target, name: "Café Piñon" }] });
      await putBookmarks({ add: [target] });
      const [bookmark] = await listBookmarks();
      expect(bookmark.name).to.equal("Café Piñon");
    });

    it("removes a bookmark and ignores an unknown one", async () => {
      await putBookmarks({ add: [target] });
      await putBookmarks({ remove: [target, buildTarget()] }).expect(200, {
        items: [],
      });
    });

    it("isolates accounts from each other", async () => {
      const otherToken = await createSessionToken(backend, createUniqueEmail());
      await putBookmarks({ add: [target] });
      await putBookmarks(
        { add: [buildTarget()], remove: [target] },
        otherToken,
      );
      const targetIds = (await listBookmarks()).map(({ targetId }) => targetId);
      expect(targetIds).to.deep.equal([target.targetId]);
    });

    it("stops at 2,000 bookmarks under parallel requests", async () => {
      await putBookmarks({ add: buildTargets(1999) }).expect(200);
      const responses = await sendInParallel(4, () =>
        putBookmarks({ add: buildTargets(1) }),
      );
      expect(countResponses(responses)).to.deep.equal({ 200: 1, 422: 3 });
    });

    it("rolls back a request that exceeds the limit", async () => {
      await putBookmarks({ add: [target] });
      await putBookmarks({ add: buildTargets(2001), remove: [target] }).expect(
        422,
        /2,000 bookmarks/,
      );
      expect(await listBookmarks()).to.have.length(1);
    });

    for (const overrides of [
      { targetType: "deal" },
      { targetId: "1" },
      { name: "a\0b" },
      { name: "\ud800" },
      { createdAt: "0000-01-01T00:00:00Z" },
      { createdAt: "+099999-01-01T00:00:00Z" },
    ]) {
      it(`rejects ${JSON.stringify(overrides)}`, async () => {
        await putBookmarks({ add: [buildTarget(overrides)] }).expect(422);
      });
    }
  });
}
