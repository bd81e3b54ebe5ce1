// POST /redemptions.

import { randomUUID } from "node:crypto";
import { mock } from "node:test";

import { expect } from "chai";
import request from "supertest";

import { HOUR_MS, MINUTE_MS } from "../../../constants/time.js";
import { createContentService } from "../../services/contentService.js";
import { advanceClock } from "../support/advanceClock.js";
import { buildDeal, buildListing } from "../support/contentFixtures.js";
import { countResponses, sendInParallel } from "../support/parallelRequests.js";
import { buildRedemption } from "../support/redemptionFixtures.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";

const PAST_DATES = { validFrom: "2025-01-10", validTo: "2025-01-15" };

function getInstantFromNow(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

for (const storageType of STORAGE_TYPES) {
  describe(`POST /redemptions (${storageType})`, () => {
    let backend;
    let contentService;

    before(async () => {
      backend = await createTestBackend({ storageType });
      contentService = createContentService(backend);
    });
    afterEach(() => mock.reset());
    after(() => backend.close());

    async function createDeal(overrides) {
      const { entry: listing } = await contentService.createEntry(
        "listings",
        buildListing(),
      );
      const { entry } = await contentService.createEntry(
        "deals",
        buildDeal({ listingId: listing.id, ...overrides }),
      );
      return entry;
    }

    function postRedemption(deal, overrides) {
      return request(backend.app)
        .post("/redemptions")
        .send(buildRedemption(deal, overrides));
    }

    it("records a repeated id once under parallel requests", async () => {
      const deal = await createDeal();
      const id = randomUUID();
      const responses = await sendInParallel(12, () =>
        postRedemption(deal, { id }),
      );
      expect(countResponses(responses)).to.deep.equal({ 200: 11, 201: 1 });
    });

    it("enforces maxPerDevice under parallel requests", async () => {
      const deal = await createDeal({ maxPerDevice: 3 });
      const responses = await sendInParallel(20, () => postRedemption(deal));
      expect(countResponses(responses)).to.deep.equal({ 201: 3, 409: 17 });
    });

    it("counts the redemptions of every device", async () => {
      const deal = await createDeal();
      await sendInParallel(3, (index) =>
        postRedemption(deal, { deviceId: `device-${index}` }),
      );
      const countByDealId = await backend.models.redemptions.countByDeal();
      expect(countByDealId.get(deal.id)).to.equal(3);
    });

    for (const [redeemedAt, expectedStatus] of [
      ["2025-01-10T07:59:00Z", 422],
      ["2025-01-10T08:00:00Z", 201],
      ["2025-01-16T07:59:00Z", 201],
      ["2025-01-16T08:00:00Z", 422],
    ]) {
      it(`returns ${expectedStatus} for a January 10-15 deal redeemed at ${redeemedAt}`, async () => {
        await postRedemption(await createDeal(PAST_DATES), {
          redeemedAt,
        }).expect(expectedStatus);
      });
    }

    it("clamps the time of a device whose clock is fast", async () => {
      const redeemedAt = getInstantFromNow(HOUR_MS);
      const { body } = await postRedemption(await createDeal(), {
        redeemedAt,
      }).expect(201);
      expect(Date.parse(body.redeemedAt)).to.be.at.most(Date.now());
    });

    it("rejects a post-dated redemption of a deal that has not started", async () => {
      const deal = await createDeal({
        validFrom: "2999-01-01",
        validTo: "2999-01-31",
      });
      await postRedemption(deal, { redeemedAt: "2999-01-15T00:00:00Z" }).expect(
        422,
      );
    });

    it("accepts a redemption made before the deal was archived", async () => {
      const deal = await createDeal();
      await contentService.changeStatus("deals", [deal], "archived");
      await postRedemption(deal, { redeemedAt: deal.updatedAt }).expect(201);
    });

    for (const [kind, idField] of [
      ["deals", "id"],
      ["listings", "listingId"],
    ]) {
      it(`rejects a redemption made after its row in ${kind} was archived`, async () => {
        const deal = await createDeal();
        const entry = await contentService.getEntry(kind, deal[idField]);
        await contentService.changeStatus(kind, [entry], "archived");
        advanceClock(MINUTE_MS);
        await postRedemption(deal).expect(422);
      });
    }

    it("returns the same 404 for a draft as for an unknown deal", async () => {
      const { body } = await postRedemption({ id: randomUUID() }).expect(404);
      await postRedemption(await createDeal({ status: "draft" })).expect(
        404,
        body,
      );
    });

    it("returns 404 after the listing of a redeemed deal is deleted", async () => {
      const deal = await createDeal();
      await postRedemption(deal).expect(201);
      await contentService.deleteEntry("listings", deal.listingId);
      await postRedemption(deal).expect(404);
    });

    for (const overrides of [
      { id: "1" },
      { deviceId: "" },
      { deviceId: "a\0" },
      { redeemedAt: "0000-01-01T00:00:00Z" },
    ]) {
      it(`rejects ${JSON.stringify(overrides)} with a field error`, async () => {
        const { body } = await postRedemption(
          { id: randomUUID() },
          overrides,
        ).expect(422);
        expect(body.fields).to.have.keys(Object.keys(overrides));
      });
    }
  });
}
