// Searches the guide's listings and events.

import { apiClient } from "./apiClient.js";

export async function fetchSearchResults(query, signal) {
  const response = await apiClient.get("/search", {
    params: { q: query },
    signal,
  });
  return response.data;
}
