// Bookmarks on the device and in the account, online and offline.

import { createBookmarkService } from "../server/services/bookmarkService.js";
import { createSessionService } from "../server/services/sessionService.js";
import { createSessionToken } from "../server/test/support/sessions.js";
import { VISITOR_EMAIL } from "../server/test/support/signInFlow.js";
import { expectAccessible } from "./support/accessibility.js";
import { locateButton, locateHeart, openTab } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import {
  locateCard,
  locateNames,
  locateText,
  readNamesInOrder,
} from "./support/listings.js";
import {
  completeSignIn,
  revokeSession,
  signInThroughPopup,
  storeSession,
} from "./support/signIn.js";

async function readAccountNames({ pool }) {
  const { rows } = await pool.query("SELECT name FROM bookmarks ORDER BY name");
  return rows.map(({ name }) => name);
}

async function addAccountBookmark(backend, { id, name }) {
  const token = await createSessionToken(backend, VISITOR_EMAIL);
  const account = await createSessionService(backend).findAccountByToken(token);
  await createBookmarkService(backend).applyChanges(account.id, {
    add: [{ targetType: "listing", targetId: id, name }],
    remove: [],
  });
}

/** The server handles the first write to each path, then closes the socket instead of responding. */
function dropFirstWriteResponses(apiServer) {
  const requestCountByPath = new Map();
  apiServer.prependListener("request", ({ method, url, socket }, response) => {
    // Without keep-alive, Chromium does not resend by itself and the retry must come from the app.
    response.setHeader("Connection", "close");
    if (method === "PUT" || method === "POST") {
      requestCountByPath.set(url, (requestCountByPath.get(url) ?? 0) + 1);
      if (requestCountByPath.get(url) === 1) {
        response.end = () => socket.destroy();
      }
    }
  });
  return requestCountByPath;
}

let bakery;

test.beforeEach(async ({ guide }) => {
  bakery = await guide.addListing({ name: "Bakery" });
  await guide.addListing({ name: "Cantina" });
});

test("acceptance check 9: bookmarks merge into the account without duplicates", async ({
  page,
  backend,
}) => {
  await addAccountBookmark(backend, bakery);
  await page.goto("/");
  await locateHeart(page, "Bakery").click();
  await locateHeart(page, "Cantina").click();

  await signInThroughPopup(page, backend, VISITOR_EMAIL);

  await expect
    .poll(() => readAccountNames(backend))
    .toEqual(["Bakery", "Cantina"]);
  await openTab(page, "Bookmarks");
  await expect
    .poll(() => readNamesInOrder(page))
    .toEqual(["Cantina", "Bakery"]);
  await expectAccessible(page);
});

test("Undo restores a swiped bookmark to its position", async ({ page }) => {
  await page.goto("/");
  await locateHeart(page, "Bakery").click();
  await locateHeart(page, "Cantina").click();
  await page.goto("/bookmarks");

  await locateCard(page, "Bakery").hover({ position: { x: 260, y: 60 } });
  const { x, y } = await locateCard(page, "Bakery").boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 8 });
  await page.mouse.up();
  await expect(locateNames(page)).toHaveText(["Cantina"]);

  await locateButton(page, "Undo").click();
  await expect
    .poll(() => readNamesInOrder(page))
    .toEqual(["Cantina", "Bakery"]);
});

test("an archived listing's bookmark keeps its name and can be removed", async ({
  page,
  guide,
}) => {
  await page.goto("/");
  await locateHeart(page, "Bakery").click();
  await guide.changeStatus("listings", [bakery], "archived");

  await page.goto("/bookmarks");
  await expect(page.getByText("No longer available")).toBeVisible();
  await locateButton(page, "Remove Bakery").click();

  await expect(
    page.getByText("Tap the heart on any place to save it"),
  ).toBeVisible();
});

test("a change that gets a 401 is sent after sign-in, back on the same screen", async ({
  page,
  backend,
}) => {
  const token = await storeSession(page, backend, VISITOR_EMAIL);
  const accountDownload = page.waitForResponse("**/bookmarks");
  await page.goto(`/listing/${bakery.id}`);
  await accountDownload;
  await revokeSession(backend, token);

  await locateHeart(page, "Bakery").click();
  await completeSignIn(page, backend, VISITOR_EMAIL);

  await expect(page).toHaveURL(`/listing/${bakery.id}`);
  await expect.poll(() => readAccountNames(backend)).toEqual(["Bakery"]);
});

test("sign-out warns of unsent changes, then clears the device's bookmarks", async ({
  page,
  backend,
}) => {
  await storeSession(page, backend, VISITOR_EMAIL);
  await page.goto("/");
  await locateHeart(page, "Bakery").waitFor();
  backend.setReachable(false);
  await locateHeart(page, "Bakery").click();

  await openTab(page, "Settings");
  await locateButton(page, "Sign out").click();
  await expect(
    page.getByText("haven't reached your account yet"),
  ).toBeVisible();
  await locateButton(page, "Sign out anyway").click();

  await openTab(page, "Bookmarks");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("offline changes survive a restart and dropped responses, and apply once", async ({
  page,
  guide,
  backend,
  servers,
}) => {
  const deal = await guide.addDeal({ listingId: bakery.id, maxPerDevice: 3 });
  await addAccountBookmark(backend, bakery);
  await storeSession(page, backend, VISITOR_EMAIL);
  await page.goto("/");
  await expect(locateHeart(page, "Bakery")).toBeChecked();
  await expect(locateText(page, deal.title)).toBeVisible();

  backend.setReachable(false);
  await locateHeart(page, "Cantina").click();
  await locateHeart(page, "Bakery").click();
  await openTab(page, "Deals");
  await locateButton(page, "Redeem").click();
  await locateButton(page, "Redeem now").click();
  await expect(page.getByText(deal.code)).toBeVisible();
  await page.goto("/bookmarks");
  await expect(locateNames(page)).toHaveText(["Cantina"]);

  const requestCountByPath = dropFirstWriteResponses(servers.apiServer);
  backend.setReachable(true);
  await expect
    .poll(() => requestCountByPath.get("/redemptions"), { timeout: 60_000 })
    .toBe(2);

  expect(await backend.models.redemptions.countByDeal()).toEqual(
    new Map([[deal.id, 1]]),
  );
  expect(await readAccountNames(backend)).toEqual(["Cantina"]);
  await expect(locateNames(page)).toHaveText(["Cantina"]);
});
