// Caches the forecast feed's last good snapshot and shares one upstream request among all callers.

import { MINUTE_MS, SECOND_MS } from "../../constants/time.js";
import { HttpError } from "./httpError.js";

const CACHE_LIFETIME_MS = 10 * MINUTE_MS;
// Keeps retries during an outage under Open-Meteo's limit of 10,000 requests a day.
const RETRY_DELAY_MS = 15 * SECOND_MS;

export function createWeatherService(
  { forecastFeed, logger },
  getNowMs = Date.now,
) {
  let snapshot = null;
  let nextRefreshMs = 0;
  let pendingRefresh = null;

  async function refreshSnapshot() {
    try {
      snapshot = await forecastFeed.fetchSnapshot();
      nextRefreshMs = getNowMs() + CACHE_LIFETIME_MS;
    } catch (error) {
      logger.warn({ reason: error.message }, "Forecast request failed");
      nextRefreshMs = getNowMs() + RETRY_DELAY_MS;
    }
  }

  /** Returns the last good snapshot, however old. Throws 502 if there has never been one. */
  async function getSnapshot() {
    if (getNowMs() >= nextRefreshMs) {
      pendingRefresh ??= refreshSnapshot().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    if (!snapshot) {
      throw new HttpError(502, "The weather is unavailable right now.");
    }
    return snapshot;
  }

  return { getSnapshot };
}
