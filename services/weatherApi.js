// Fetches the city's WeatherSnapshot.

import { apiClient } from "./apiClient.js";

export async function fetchWeather() {
  const response = await apiClient.get("/weather");
  return response.data;
}
