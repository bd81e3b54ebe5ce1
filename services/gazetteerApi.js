// Looks up the city's places, streets and addresses.

import { apiClient } from "./apiClient.js";

export async function fetchPlaces(query, signal) {
  const response = await apiClient.get("/places", {
    params: { q: query },
    signal,
  });
  return response.data.items;
}
