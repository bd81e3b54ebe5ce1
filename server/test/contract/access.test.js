// Who may call each route, and what public routes reveal.

import { expect } from "chai";
import { agent } from "supertest";

import { CONTENT_KINDS } from "../../../constants/content.js";
import { setUpApi } from "../support/apiHooks.js";
import {
  createRouteEntries,
  ROUTES,
  sendRouteRequest,
} from "../support/routeTable.js";
import { createSessionToken } from "../support/sessions.js";
import { VISITOR_EMAIL } from "../support/signInFlow.js";
import { STORAGE_TYPES } from "../support/testBackend.js";

/** Returns `{ method, path }` for each route under `router`. Paths lack their router's mount prefix. */
function listRegisteredRoutes(router) {
  return (router.stack ?? []).flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => ({
          method,
          path: route.path,
        }))
      : listRegisteredRoutes(handle),
  );
}

function getRoutes(...accessLevels) {
  return ROUTES.filter(({ access }) => accessLevels.includes(access));
}

for (const storageType of STORAGE_TYPES) {
  describe(`access (${storageType})`, () => {
    const api = setUpApi(storageType);
    let drafts, signedInVisitor;

    before(async () => {
      drafts = await createRouteEntries(api.editor, "draft");
      const token = await createSessionToken(api, VISITOR_EMAIL);
      signedInVisitor = agent(api.url).auth(token, { type: "bearer" });
    });

    function callRoute(client, route) {
      return sendRouteRequest(client, route, route.buildInput(drafts));
    }

    function expectNoDraft({ text }) {
      const ids = Object.values(drafts).map(({ id }) => id);
      for (const value of [
        ...ids,
        drafts.listings.name,
        drafts.events.title,
        drafts.deals.code,
      ]) {
        expect(text).not.to.include(value);
      }
    }

    it("has every route of the app, fonts aside, in the route table", () => {
      const missingRoutes = listRegisteredRoutes(api.app.router)
        .filter(({ path }) => !path.startsWith("/fonts/"))
        .filter(
          ({ method, path }) =>
            !ROUTES.some(
              (route) => route.method === method && route.path.endsWith(path),
            ),
        );
      expect(missingRoutes).to.deep.equal([]);
    });

    for (const route of getRoutes("editor", "session")) {
      it(`${route.name} answers 401 without a token`, async () => {
        expect((await callRoute(api.visitor, route)).status).to.equal(401);
      });
    }

    for (const route of getRoutes("editor")) {
      it(`${route.name} answers 403 to a visitor`, async () => {
        expect((await callRoute(signedInVisitor, route)).status).to.equal(403);
      });
    }

    for (const route of getRoutes("public")) {
      it(`${route.name} reveals no draft`, async () => {
        expectNoDraft(await callRoute(api.visitor, route));
      });
    }

    it("leaves drafts out of the whole lists, even for an editor", async () => {
      for (const kind of CONTENT_KINDS) {
        expectNoDraft(await api.editor.get(`/${kind}`).expect(200));
      }
    });
  });
}
