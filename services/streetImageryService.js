// StreetImageryService on the Paseo server.

import { apiClient } from "./apiClient.js";

export const streetImageryService = {
  /** Returns `{ startId, images }`, or null when no image is within `radiusMeters`. */
  async nearest(lat, lng, radiusMeters) {
    const response = await apiClient.get("/street-images/nearest", {
      params: { lat, lng, radius: radiusMeters },
    });
    return response.data.imageSet;
  },
};
