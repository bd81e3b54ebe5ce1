// A local HTTP server that responds as Open-Meteo's forecast endpoint does.

import { once } from "node:events";

import express from "express";

import { CITY_TIME_ZONE } from "../../../constants/city.js";
import { addDays, getCityDate } from "../../../utils/cityTime.js";

/** Returns a response body for 17.2 °C (63 °F) and partly cloudy. `current` and `daily` override variables. */
export function buildForecastBody({ current, daily } = {}) {
  const today = getCityDate(Date.now());
  return {
    timezone: CITY_TIME_ZONE,
    current_units: { temperature_2m: "°C", wind_speed_10m: "km/h" },
    current: {
      time: `${today}T13:45`,
      interval: 900,
      temperature_2m: 17.2,
      apparent_temperature: 15.9,
      wind_speed_10m: 11.4,
      weather_code: 2,
      is_day: 1,
      ...current,
    },
    daily: {
      time: [0, 1, 2, 3, 4].map((dayOffset) => addDays(today, dayOffset)),
      temperature_2m_max: [18.5, 19.1, 16.4, 15, 17.8],
      temperature_2m_min: [8.2, 7.9, 10.3, 9.6, 7],
      weather_code: [3, 0, 61, 80, 1],
      precipitation_probability_max: [4, 0, 78, 55, 2],
      ...daily,
    },
  };
}

/** `queries` records each request's query. `setHandler` replaces the function that writes the response. */
export async function startForecastServer() {
  const queries = [];
  let sendResponse = (response) => response.json(buildForecastBody());

  const server = express()
    .get("/v1/forecast", (request, response) => {
      queries.push({ ...request.query });
      sendResponse(response);
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}/v1/forecast`,
    queries,
    setHandler(handler) {
      sendResponse = handler;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
