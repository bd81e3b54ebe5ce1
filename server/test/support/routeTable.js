// Every route of the API with its access level and a valid request, and the content that those requests name.

import { randomUUID } from "node:crypto";

import { CITY_CENTER } from "../../../constants/city.js";
import { CONTENT_KINDS } from "../../../constants/content.js";
import { createTestImage, uploadTestPhoto } from "./mediaFiles.js";
import { createSignInFlow, VISITOR_EMAIL } from "./signInFlow.js";

const { authorization } = createSignInFlow({});

/** Creates one entry of each kind in `status` and returns them by kind. */
export async function createRouteEntries(editor, status) {
  const photos = [await uploadTestPhoto(editor)];
  const listing = await editor.createEntry("listings", {
    status,
    photos,
    amenities: ["Wi-Fi"],
    hours: { mon: [{ open: "09:00", close: "17:00" }] },
  });
  const { body: streetImage } = await editor
    .post("/street-images")
    .field(CITY_CENTER)
    .attach(
      "photo",
      await createTestImage(640, 480).jpeg().toBuffer(),
      "street.jpg",
    );
  return {
    listings: listing,
    events: await editor.createEntry("events", {
      status,
      venueListingId: listing.id,
    }),
    deals: await editor.createEntry("deals", { status, listingId: listing.id }),
    "street-images": await editor.updateEntry("street-images", streetImage, {
      status,
    }),
  };
}

/** `buildInput(entries)` returns the `:id` and one of `query`, `json`, `form` and `multipart`. */
function defineRoute(access, method, path, buildInput = () => ({})) {
  return {
    access,
    method,
    path,
    buildInput,
    name: `${method.toUpperCase()} ${path}`,
  };
}

export const ROUTES = [
  ...CONTENT_KINDS.flatMap((kind) => [
    defineRoute("public", "get", `/${kind}`, () => ({
      query: { updatedSince: "2020-01-01T00:00:00Z" },
    })),
    defineRoute("editor", "post", `/${kind}`, (entries) => ({
      json: { ...entries[kind], id: randomUUID() },
    })),
  ]),
  ...[...CONTENT_KINDS, "street-images"].flatMap((kind) => [
    defineRoute("editor", "get", `/editor/${kind}`),
    defineRoute("editor", "get", `/editor/${kind}/:id`, (entries) => ({
      id: entries[kind].id,
    })),
    defineRoute("editor", "post", `/editor/${kind}/status`, (entries) => ({
      json: {
        entries: [{ id: entries[kind].id, updatedAt: entries[kind].updatedAt }],
        status: "archived",
      },
    })),
    defineRoute("editor", "put", `/${kind}/:id`, (entries) => ({
      id: entries[kind].id,
      json: entries[kind],
    })),
    defineRoute("editor", "delete", `/${kind}/:id`, (entries) => ({
      id: entries[kind].id,
    })),
  ]),
  defineRoute("editor", "post", "/photos", () => ({ multipart: {} })),
  defineRoute("editor", "post", "/street-images", () => ({
    multipart: { ...CITY_CENTER, heading: 90, credit: "Paseo" },
  })),
  defineRoute("editor", "get", "/import", ({ listings }) => ({
    query: { osmRef: "node/1001", listingId: listings.id },
  })),
  defineRoute("session", "get", "/profile"),
  defineRoute("session", "put", "/profile", () => ({
    json: { units: "C", notifyDeals: true, notifyEvents: true },
  })),
  defineRoute("session", "delete", "/profile"),
  defineRoute("session", "put", "/bookmarks", ({ listings, events }) => ({
    json: {
      add: [
        {
          targetType: "listing",
          targetId: listings.id,
          name: "Saved",
          createdAt: listings.createdAt,
        },
      ],
      remove: [{ targetType: "event", targetId: events.id }],
    },
  })),
  defineRoute("public", "get", "/street-images/nearest", () => ({
    query: { ...CITY_CENTER, radius: 100 },
  })),
  defineRoute("public", "get", "/places", ({ listings }) => ({
    query: { q: listings.name },
  })),
  defineRoute("public", "get", "/search", ({ listings }) => ({
    query: { q: listings.name },
  })),
  defineRoute("public", "post", "/route", () => ({
    json: { from: CITY_CENTER, to: CITY_CENTER, mode: "walking" },
  })),
  defineRoute("public", "post", "/redemptions", ({ deals }) => ({
    json: {
      id: randomUUID(),
      dealId: deals.id,
      deviceId: randomUUID(),
      redeemedAt: deals.updatedAt,
    },
  })),
  defineRoute("public", "get", "/weather"),
  defineRoute("public", "get", "/health"),
  defineRoute("public", "get", "/media/photos/:id", () => ({
    id: "missing.webp",
  })),
  defineRoute("public", "get", "/auth/authorize", () => ({
    query: authorization,
  })),
  defineRoute("public", "post", "/auth/authorize", () => ({
    form: { ...authorization, email: `${randomUUID()}.${VISITOR_EMAIL}` },
  })),
  defineRoute("public", "post", "/auth/authorize-code", () => ({
    form: { ...authorization, codeId: randomUUID(), code: "123456" },
  })),
  defineRoute("public", "post", "/auth/token", () => ({
    form: {
      ...authorization,
      grant_type: "authorization_code",
      code: "unknown",
      code_verifier: "v".repeat(43),
    },
  })),
  defineRoute("public", "post", "/auth/revoke", () => ({
    form: { client_id: "paseo", token: "unknown" },
  })),
];

function toText(value) {
  return (
    typeof value === "string" ? value : JSON.stringify(value)
  ).toWellFormed();
}

/** An array becomes a repeated key, and an undefined value is left out. */
function toPairs(fields) {
  return Object.entries(fields).flatMap(([key, value]) =>
    [value]
      .flat()
      .filter((item) => item !== undefined)
      .map((item) => [key, toText(item)]),
  );
}

export async function sendRouteRequest(
  client,
  { method, path },
  { id = "", query = {}, json, form, multipart },
) {
  const filledPath = path.replace(":id", encodeURIComponent(toText(id)));
  const request = client[method](
    `${filledPath}?${new URLSearchParams(toPairs(query))}`,
  );
  if (form) {
    return request
      .type("form")
      .send(String(new URLSearchParams(toPairs(form))));
  }
  if (multipart) {
    toPairs(multipart).forEach(([key, value]) => request.field(key, value));
    return request.attach(
      "photo",
      await createTestImage(64, 48).jpeg().toBuffer(),
      "photo.jpg",
    );
  }
  return request.send(json);
}
