// The weather proxy, against a local server that responds as Open-Meteo does.

import { expect } from "chai";
import { pino } from "pino";
import request from "supertest";

import { MINUTE_MS } from "../../constants/time.js";
import { createLocalForecastFeed } from "../../dev/standIns/localForecastFeed.js";
import { getCityDate } from "../../utils/cityTime.js";
import { createForecastFeed } from "../services/forecastFeed.js";
import { createWeatherService } from "../services/weatherService.js";
import {
  buildForecastBody,
  startForecastServer,
} from "./support/forecastServer.js";
import { createTestBackend } from "./support/testBackend.js";

const API_KEY = "forecast-key";
const SHORT_TIMEOUT_MS = 50;

const FAILURE_HANDLERS = {
  "an error status": (response) =>
    response.status(429).json({ error: true, reason: "Limit exceeded" }),
  "truncated JSON": (response) =>
    response
      .type("json")
      .send(JSON.stringify(buildForecastBody()).slice(0, 200)),
  "a null temperature": (response) =>
    response.json(buildForecastBody({ current: { temperature_2m: null } })),
  "a null daily code": (response) =>
    response.json(
      buildForecastBody({ daily: { weather_code: [0, 0, null, 0, 0] } }),
    ),
  "a missing day": (response) =>
    response.json(
      buildForecastBody({ daily: { temperature_2m_max: [1, 2, 3, 4] } }),
    ),
  "Fahrenheit values": (response) =>
    response.json({
      ...buildForecastBody(),
      current_units: { temperature_2m: "°F" },
    }),
  "a reset connection": (response) => response.destroy(),
};
const STALLING_HANDLERS = {
  headers: () => {},
  body: (response) => response.type("json").write("{"),
};

describe("weather", () => {
  let forecastServer;
  let dependencies;
  let logLines;
  let nowMs;
  let weatherService;

  async function requestWeather(forecastFeed = dependencies.forecastFeed) {
    const backend = await createTestBackend({
      ...dependencies,
      forecastFeed,
      storageType: "memory",
    });
    const response = await request(backend.app).get("/weather");
    await backend.close();
    return response;
  }

  beforeEach(async () => {
    forecastServer = await startForecastServer();
    logLines = [];
    nowMs = Date.now();
    dependencies = {
      forecastFeed: createForecastFeed({
        forecastUrl: forecastServer.url,
        forecastKey: API_KEY,
      }),
      logger: pino({}, { write: (line) => logLines.push(line) }),
    };
    weatherService = createWeatherService(dependencies, () => nowMs);
  });

  afterEach(() => forecastServer.close());

  it("maps the upstream response to a snapshot", async () => {
    const { body } = await requestWeather();

    expect(Date.parse(body.fetchedAt)).to.be.within(nowMs, Date.now());
    expect(body.current).to.deep.equal({
      tempC: 17.2,
      feelsC: 15.9,
      windKph: 11.4,
      code: 2,
      isDay: true,
    });
    expect(body.daily).to.have.lengthOf(5);
    expect(body.daily[0]).to.deep.equal({
      date: getCityDate(body.fetchedAt),
      highC: 18.5,
      lowC: 8.2,
      code: 3,
      precipPct: 4,
    });
  });

  it("requests five metric days in the city's zone, with the key", async () => {
    await weatherService.getSnapshot();

    expect(forecastServer.queries[0]).to.include({
      latitude: "34.42083",
      longitude: "-119.69819",
      timezone: "America/Los_Angeles",
      forecast_days: "5",
      temperature_unit: "celsius",
      wind_speed_unit: "kmh",
      apikey: API_KEY,
    });
  });

  it("sends one upstream request for 200 concurrent callers", async () => {
    await Promise.all(Array.from({ length: 200 }, weatherService.getSnapshot));

    expect(forecastServer.queries).to.have.lengthOf(1);
  });

  it("caches a snapshot for ten minutes", async () => {
    await weatherService.getSnapshot();
    nowMs += 10 * MINUTE_MS - 1;
    await weatherService.getSnapshot();
    expect(forecastServer.queries).to.have.lengthOf(1);

    nowMs += 1;
    await weatherService.getSnapshot();
    expect(forecastServer.queries).to.have.lengthOf(2);
  });

  for (const [failureName, handler] of Object.entries(FAILURE_HANDLERS)) {
    it(`keeps the last snapshot and its fetchedAt after ${failureName}`, async () => {
      const expectedSnapshot = await weatherService.getSnapshot();
      forecastServer.setHandler(handler);
      nowMs += 60 * MINUTE_MS;

      expect(await weatherService.getSnapshot()).to.equal(expectedSnapshot);
      expect(forecastServer.queries).to.have.lengthOf(2);
    });
  }

  for (const [responsePart, handler] of Object.entries(STALLING_HANDLERS)) {
    it(`responds with 502 after a timeout on the upstream ${responsePart}`, async () => {
      forecastServer.setHandler(handler);

      const response = await requestWeather(
        createForecastFeed(
          { forecastUrl: forecastServer.url },
          SHORT_TIMEOUT_MS,
        ),
      );

      expect(response.status).to.equal(502);
    });
  }

  describe("after a failed first request", () => {
    beforeEach(async () => {
      forecastServer.setHandler(FAILURE_HANDLERS["an error status"]);
      await Promise.allSettled([weatherService.getSnapshot()]);
      forecastServer.setHandler((response) =>
        response.json(buildForecastBody()),
      );
    });

    it("does not retry immediately", async () => {
      const [result] = await Promise.allSettled([weatherService.getSnapshot()]);

      expect(result.reason.status).to.equal(502);
      expect(forecastServer.queries).to.have.lengthOf(1);
    });

    it("recovers within a minute", async () => {
      nowMs += MINUTE_MS;

      expect((await weatherService.getSnapshot()).current.tempC).to.equal(17.2);
    });

    it("logs the status without the key", () => {
      expect(logLines.join(""))
        .to.include("status 429")
        .and.not.include(API_KEY);
    });
  });

  it("responds with 502 when the stand-in is set to fail", async () => {
    const forecastFeed = createLocalForecastFeed();
    forecastFeed.setFailing(true);

    const response = await requestWeather(forecastFeed);

    expect(response.status).to.equal(502);
    expect(response.body).to.deep.equal({
      message: "The weather is unavailable right now.",
    });
  });
});
