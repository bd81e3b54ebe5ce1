// The Overpass client, against a local server that answers as Overpass does.

import { rejects } from "node:assert/strict";

import { expect } from "chai";

import { createOverpassClient } from "../services/overpassClient.js";
import { startOverpassServer } from "./support/overpassServer.js";

const SHORT_TIMEOUT_MS = 100;
const BUSY_ERROR = { status: 502, message: /is busy/ };
const UNREACHABLE_ERROR = { status: 502, message: /could not be reached/ };

describe("Overpass client", () => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startOverpassServer();
    client = createOverpassClient({ overpassUrl: server.url });
  });
  afterEach(() => server.close());

  it("returns the requested element with its center", async () => {
    expect(await client.fetchElement("way/2002"))
      .to.include({ type: "way", id: 2002 })
      .and.have.property("center");
  });

  it("returns null for an empty reply", async () => {
    expect(await client.fetchElement("node/2002")).to.equal(null);
  });

  for (const [reply, status, body, expectedError] of [
    ["429", 429, "<html>rate_limited</html>", BUSY_ERROR],
    ["504", 504, "<html>too busy</html>", BUSY_ERROR],
    [
      "200 with a remark",
      200,
      '{"elements":[],"remark":"runtime error: Query timed out"}',
      BUSY_ERROR,
    ],
    ["200 with truncated JSON", 200, '{"elements":[', UNREACHABLE_ERROR],
    ["200 with other JSON", 200, "{}", UNREACHABLE_ERROR],
    ["500", 500, "", UNREACHABLE_ERROR],
  ]) {
    it(`throws 502 for ${reply}`, async () => {
      server.overrideNextReply((response) =>
        response.status(status).send(body),
      );
      await rejects(client.fetchElement("node/1001"), expectedError);
    });
  }

  for (const [stage, sendReply] of [
    ["headers", () => {}],
    ["body", (response) => response.write("{")],
  ]) {
    it(`times out waiting for the ${stage}`, async () => {
      server.overrideNextReply(sendReply);
      client = createOverpassClient(
        { overpassUrl: server.url },
        SHORT_TIMEOUT_MS,
      );
      await rejects(client.fetchElement("node/1001"), UNREACHABLE_ERROR);
    });
  }

  it("serves the next request after a dropped connection", async () => {
    server.overrideNextReply((response) => response.destroy());
    await rejects(client.fetchElement("node/1001"), UNREACHABLE_ERROR);
    expect(await client.fetchElement("node/1001")).to.include({ id: 1001 });
  });
});
