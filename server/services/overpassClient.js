// Fetches one OpenStreetMap element from the Overpass API at `settings.overpassUrl`.

import pLimit from "p-limit";

import { SECOND_MS } from "../../constants/time.js";
import { HttpError } from "./httpError.js";
import { OVERPASS_SCHEMA } from "./osm/osmDocument.js";

// Overpass may queue a request for 15 seconds before it runs the query.
const REQUEST_TIMEOUT_MS = 25 * SECOND_MS;
const QUERY_TIMEOUT_SECONDS = 10;
// Overpass answers 406 to a generic user agent.
const USER_AGENT = "Paseo/1.0 (city visitor guide)";
const BUSY_STATUSES = [429, 504];
const BUSY_MESSAGE = "OpenStreetMap is busy. Try again in half a minute.";
const FAILURE_MESSAGE = "OpenStreetMap could not be reached. Try again later.";

export function createOverpassClient(settings, timeoutMs = REQUEST_TIMEOUT_MS) {
  // The usage policy of the public servers asks for one request at a time.
  const limitConcurrency = pLimit(1);

  async function runQuery(query, signal) {
    const response = await fetch(settings.overpassUrl, {
      method: "POST",
      headers: { "User-Agent": USER_AGENT },
      body: new URLSearchParams({ data: query }),
      signal,
    });
    const body = await response.text();
    if (!response.ok) {
      throw new HttpError(
        502,
        BUSY_STATUSES.includes(response.status)
          ? BUSY_MESSAGE
          : FAILURE_MESSAGE,
      );
    }
    const { elements, remark } = OVERPASS_SCHEMA.parse(JSON.parse(body));
    if (remark) {
      throw new HttpError(502, BUSY_MESSAGE);
    }
    return elements;
  }

  return {
    /** Returns the element for a parsed `osmRef`, or null if none exists. Throws 502 on any failure. */
    async fetchElement(osmRef) {
      const [type, id] = osmRef.split("/");
      const query = `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];${type}(${id});out center;`;
      try {
        const elements = await limitConcurrency(
          runQuery,
          query,
          AbortSignal.timeout(timeoutMs),
        );
        return (
          elements.find(
            (element) => element.type === type && element.id === Number(id),
          ) ?? null
        );
      } catch (error) {
        throw error instanceof HttpError
          ? error
          : new HttpError(502, FAILURE_MESSAGE);
      }
    },
  };
}
