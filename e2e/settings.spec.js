// The Settings tab and the sign-in pages.

import { VISITOR_EMAIL } from "../server/test/support/signInFlow.js";
import { expectAccessible } from "./support/accessibility.js";
import { locateButton, locateHeart, openTab } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import {
  openSignInPopup,
  signInThroughPopup,
  storeSession,
} from "./support/signIn.js";

async function readRows({ pool }, statement) {
  const { rows } = await pool.query(statement);
  return rows;
}

test("the sign-in pages are accessible", async ({ page }) => {
  await page.goto("/sign-in");
  const popup = await openSignInPopup(page);
  await popup.getByLabel("Email address").fill(VISITOR_EMAIL);
  await expectAccessible(popup);
  await locateButton(popup, "Send code").click();
  await popup.getByLabel("Sign-in code").fill("12");
  await locateButton(popup, "Sign in").click();
  await expect(popup.getByRole("alert")).toHaveText(
    "Enter the 6 digits from the email.",
  );
  await expectAccessible(popup);
});

test("a sign-in form ignores a second submit while the first is pending", async ({
  page,
}) => {
  await page.goto("/sign-in");
  const popup = await openSignInPopup(page);
  await popup.getByLabel("Email address").fill(VISITOR_EMAIL);

  const preventedStates = await popup.locator("form").evaluate((form) => {
    const states = [];
    window.addEventListener("submit", (event) =>
      states.push(event.defaultPrevented),
    );
    form.requestSubmit();
    form.requestSubmit();
    return states;
  });

  expect(preventedStates).toEqual([false, true]);
});

test("a second tab shares the session and saves its units to the account", async ({
  page,
  context,
  backend,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto("/settings");
  await signInThroughPopup(page, backend, VISITOR_EMAIL);

  await secondPage.getByRole("radio", { name: "°C and kilometers" }).click();

  await expect
    .poll(() => readRows(backend, "SELECT units FROM accounts"))
    .toEqual([{ units: "C" }]);
});

test("sign-out ends the session on the server", async ({ page, backend }) => {
  await storeSession(page, backend, VISITOR_EMAIL);
  await page.goto("/settings");
  await locateButton(page, "Sign out").click();
  await locateButton(page, "Sign out now").click();

  await expect
    .poll(() => readRows(backend, "SELECT id FROM sessions"))
    .toEqual([]);
});

test("Delete account erases it and signs out", async ({ page, backend }) => {
  await storeSession(page, backend, VISITOR_EMAIL);
  await page.goto("/settings");
  await locateButton(page, "Delete account").click();
  await locateButton(page, "Delete my account").click();

  await expect(page.getByRole("button", { name: /^Sign in/ })).toBeVisible();
  expect(await readRows(backend, "SELECT id FROM accounts")).toEqual([]);
});

test("an offline cache reset keeps bookmarks without calling them unavailable", async ({
  page,
  guide,
  backend,
}) => {
  const { name } = await guide.addListing();
  await page.goto("/");
  await locateHeart(page, name).click();
  backend.setReachable(false);

  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Reset cache" }).click();
  await locateButton(page, "Reset").click();
  await expect(page.getByText("The cache has been reset.")).toBeVisible();

  await page.goto("/bookmarks");
  await expect(page.getByText(name)).toBeVisible();
  await expect(
    page.getByText("Details appear once the guide downloads"),
  ).toBeVisible();
});
