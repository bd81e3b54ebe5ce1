// Fetches the city's WeatherSnapshot.

import { apiClient } from "./apiClient.js";

/** Returns `{ snapshot, clockSkewMs }`. The skew is how far the device's clock is ahead of the server's. */
export async function fetchWeather() {
  const { data, headers } = await apiClient.get("/weather");
  const clockSkewMs = headers.date ? Date.now() - Date.parse(headers.date) : 0;
  return { snapshot: data, clockSkewMs };
}
