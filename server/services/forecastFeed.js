// The Open-Meteo client: requests the city's forecast and maps it to a WeatherSnapshot.

import { z } from "zod";

import { CITY_CENTER, CITY_TIME_ZONE } from "../../constants/city.js";
import { SECOND_MS } from "../../constants/time.js";

const FORECAST_DAY_COUNT = 5;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

function createDailySchema(valueSchema) {
  return z.array(valueSchema).min(FORECAST_DAY_COUNT);
}

// Open-Meteo can send null for any value. Such a response fails validation instead of showing as 0°.
const CURRENT_VARIABLES = {
  temperature_2m: z.number(),
  apparent_temperature: z.number(),
  wind_speed_10m: z.number(),
  weather_code: z.int(),
  is_day: z.int().nullish(),
};
const DAILY_VARIABLES = {
  temperature_2m_max: createDailySchema(z.number()),
  temperature_2m_min: createDailySchema(z.number()),
  weather_code: createDailySchema(z.int()),
  precipitation_probability_max: createDailySchema(z.number()),
};
const RESPONSE_SCHEMA = z.object({
  current_units: z
    .object({
      temperature_2m: z.literal("°C"),
      wind_speed_10m: z.literal("km/h"),
    })
    .partial()
    .optional(),
  current: z.object(CURRENT_VARIABLES),
  daily: z.object({
    ...DAILY_VARIABLES,
    time: createDailySchema(z.iso.date()),
  }),
});

function buildRequestUrl({ forecastUrl, forecastKey }) {
  const url = new URL(forecastUrl);
  const parameters = {
    latitude: CITY_CENTER.lat,
    longitude: CITY_CENTER.lng,
    current: Object.keys(CURRENT_VARIABLES).join(","),
    daily: Object.keys(DAILY_VARIABLES).join(","),
    timezone: CITY_TIME_ZONE,
    forecast_days: FORECAST_DAY_COUNT,
    temperature_unit: "celsius",
    wind_speed_unit: "kmh",
    ...(forecastKey && { apikey: forecastKey }),
  };
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, value);
  }
  return url;
}

function buildSnapshot({ current, daily }) {
  return {
    fetchedAt: new Date().toISOString(),
    current: {
      tempC: current.temperature_2m,
      feelsC: current.apparent_temperature,
      windKph: current.wind_speed_10m,
      code: current.weather_code,
      isDay: current.is_day !== 0,
    },
    daily: daily.time.slice(0, FORECAST_DAY_COUNT).map((date, index) => ({
      date,
      highC: daily.temperature_2m_max[index],
      lowC: daily.temperature_2m_min[index],
      code: daily.weather_code[index],
      precipPct: Math.round(daily.precipitation_probability_max[index]),
    })),
  };
}

export function createForecastFeed(settings, timeoutMs = REQUEST_TIMEOUT_MS) {
  const requestUrl = buildRequestUrl(settings);

  /** Rejects on a timeout, an error status, invalid JSON or an incomplete forecast. */
  async function fetchSnapshot() {
    const response = await fetch(requestUrl, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`FORECAST_URL responded with status ${response.status}`);
    }
    return buildSnapshot(RESPONSE_SCHEMA.parse(await response.json()));
  }

  return { fetchSnapshot };
}
