// RoutingService on the Paseo server.

import { apiClient } from "./apiClient.js";

export const routingService = {
  /** Returns `{ points, meters, seconds }`. `mode` is "walking" or "driving". */
  async getRoute({ from, to, mode }) {
    const response = await apiClient.post("/route", { from, to, mode });
    return response.data;
  },
};
