// What every route shares (errors, limits, CORS, logs), and the small routes.

import { expect } from "chai";
import { pino } from "pino";
import request from "supertest";

import { CITY_CENTER } from "../../constants/city.js";
import {
  MAX_JSON_BODY_BYTES,
  MAX_STATUS_CHANGE_ENTRIES,
} from "../../constants/limits.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { createApp } from "../app.js";
import { setUpApi } from "./support/apiHooks.js";

const TRIP = {
  from: CITY_CENTER,
  to: getDestinationPoint(CITY_CENTER, 90, 1000),
  mode: "walking",
};

describe("HTTP", () => {
  const api = setUpApi("memory");

  function postRoute(body) {
    return api.visitor.post("/route").type("json").send(body);
  }

  describe("POST /route", () => {
    it("returns the straight line, and a time that allows for streets", async () => {
      await postRoute(TRIP).expect(200, {
        points: [TRIP.from, TRIP.to],
        meters: 1000,
        seconds: 963,
      });
    });

    it("estimates a drive", async () => {
      const { body } = await postRoute({ ...TRIP, mode: "driving" });
      expect(body.seconds).to.equal(144);
    });

    it("names each invalid field", async () => {
      const { body } = await postRoute({
        from: { lat: 91, lng: 0 },
        mode: "flying",
      }).expect(422);
      expect(body.fields).to.have.keys("from", "to", "mode");
    });

    it("allows 600 requests a minute from each address", async () => {
      const postFrom = (address) =>
        postRoute(TRIP).set("X-Forwarded-For", address);
      for (let count = 0; count < 600; count += 1) {
        await postFrom("192.0.2.1").expect(200);
      }
      await postFrom("192.0.2.1").expect(429, /600 a minute/);
      await postFrom("192.0.2.2").expect(200);
    });
  });

  describe("limits", () => {
    function postStatusChange(entryCount) {
      const entries = Array.from({ length: entryCount }, () => ({
        id: crypto.randomUUID(),
        updatedAt: new Date(),
      }));
      return api.editor
        .post("/editor/listings/status")
        .send({ entries, status: "archived" });
    }

    it("accepts a JSON body of 256 KB and no more", async () => {
      const json = JSON.stringify(TRIP);
      await postRoute(json.padEnd(MAX_JSON_BODY_BYTES)).expect(200);
      await postRoute(json.padEnd(MAX_JSON_BODY_BYTES + 1)).expect(
        413,
        /256 KB/,
      );
    });

    it("changes the status of 2,000 entries and no more", async () => {
      await postStatusChange(MAX_STATUS_CHANGE_ENTRIES).expect(200);
      await postStatusChange(MAX_STATUS_CHANGE_ENTRIES + 1).expect(
        422,
        /2,000/,
      );
    });

    it("sets no request limit on the lists", async () => {
      const { headers } = await api.visitor.get("/listings");
      expect(headers).not.to.have.property("ratelimit-limit");
    });
  });

  describe("errors", () => {
    for (const [name, status, sendRequest] of [
      ["an unknown route", 404, () => api.visitor.get("/unknown")],
      [
        "a missing media file",
        404,
        () => api.visitor.get("/media/photos/missing.webp"),
      ],
      ["malformed JSON", 400, () => postRoute("{")],
      ["a JSON array", 400, () => postRoute("[]")],
      ["a missing body", 400, () => api.editor.post("/listings")],
      ["a malformed path", 400, () => api.editor.delete("/listings/%E0%A4")],
      [
        "a corrupt gzip body",
        400,
        () => postRoute("{}").set("Content-Encoding", "gzip"),
      ],
      [
        "an unknown charset",
        415,
        () => postRoute("{}").type("application/json; charset=latin1"),
      ],
    ]) {
      it(`answers ${name} with ${status} and a message`, async () => {
        const { body } = await sendRequest().expect(status);
        expect(body).to.have.keys("message");
      });
    }
  });

  it("allows cross-origin calls from WEB_ORIGINS only", async () => {
    const [webOrigin] = api.settings.webOrigins;
    await api.visitor
      .get("/health")
      .set("Origin", webOrigin)
      .expect("Access-Control-Allow-Origin", webOrigin);
    const { headers } = await api.visitor
      .get("/health")
      .set("Origin", "https://other.example");
    expect(headers).not.to.have.property("access-control-allow-origin");
  });

  it("logs a request's route and nothing from its query, headers or body", async () => {
    const records = [];
    const logger = pino(
      { base: null },
      { write: (line) => records.push(JSON.parse(line)) },
    );
    await request(createApp({ ...api, logger }))
      .post("/route?lat=34.42083")
      .auth(api.editorToken, { type: "bearer" })
      .send(TRIP);

    expect(records).to.have.lengthOf(1);
    expect(records[0]).to.have.keys(
      "level",
      "time",
      "msg",
      "method",
      "route",
      "status",
      "durationMs",
    );
    expect(records[0]).to.include({
      method: "POST",
      route: "/route",
      status: 200,
    });
  });
});
