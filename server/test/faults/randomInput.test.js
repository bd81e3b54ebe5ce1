// Seeded random input on every route: a valid request with one value replaced must never cause a 5xx.

import { expect } from "chai";
import * as fc from "fast-check";
import { agent } from "supertest";

import { setUpApi } from "../support/apiHooks.js";
import {
  createRouteEntries,
  ROUTES,
  sendRouteRequest,
} from "../support/routeTable.js";
import { createSessionToken } from "../support/sessions.js";
import { VISITOR_EMAIL } from "../support/signInFlow.js";

const RUNS_PER_VALUE = Number(process.env.RUNS_PER_VALUE ?? 4);

const EDGE_VALUES = [
  ...[undefined, null, true, -0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...[
    "",
    " ",
    "a\0b",
    "a\ud800b",
    "%",
    "' OR 1=1 --",
    "x".repeat(3000),
    "İ".repeat(40),
    "__proto__",
    "constructor",
  ],
  ...[
    "NaN",
    "1e999",
    "0000-01-01",
    "2027-02-30",
    "9999-12-31",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
  ],
  ...[
    "+099999-01-01T00:00:00Z",
    "00000000-0000-0000-0000-00000000000g",
    "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
  ],
  ...[[], [null], ["a", "b"], {}, { length: 1 }, { toString: null }],
];
const VALUES = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
);

/** Returns the key path of every value nested in `value`. */
function listKeyPaths(value) {
  if (typeof value !== "object" || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceValue(container, [key, ...otherKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    otherKeys.length > 0 ? replaceValue(copy[key], otherKeys, value) : value;
  return copy;
}

describe("random input", () => {
  const api = setUpApi();

  for (const route of ROUTES) {
    it(`causes no server error on ${route.name}`, async () => {
      const entries = await createRouteEntries(api.editor, "published");
      const token =
        route.access === "session"
          ? await createSessionToken(api, VISITOR_EMAIL)
          : api.editorToken;
      const keyPaths = [
        ["query", "unknownKey"],
        ...listKeyPaths(route.buildInput(entries)).filter(
          (keys) => keys.length > 1 || keys[0] === "id",
        ),
      ];

      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...keyPaths),
          VALUES,
          fc.ipV4(),
          async (keyPath, value, address) => {
            // A new address each time keeps the request limits out of the way.
            const client = agent(api.url)
              .auth(token, { type: "bearer" })
              .set("X-Forwarded-For", address);
            const input = replaceValue(
              route.buildInput(entries),
              keyPath,
              value,
            );
            const { status, body } = await sendRouteRequest(
              client,
              route,
              input,
            );
            expect(status).to.be.below(500);

            // After an accepted PUT, the next one needs the new updatedAt to get past the conflict check.
            const savedEntry = Object.values(entries).find(
              ({ id }) => id === body.id,
            );
            if (savedEntry) {
              savedEntry.updatedAt = body.updatedAt;
            }
          },
        ),
        { numRuns: RUNS_PER_VALUE * keyPaths.length },
      );
    });
  }
});
