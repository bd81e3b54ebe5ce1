// Signs a browser in, through the real pop-up or with a stored session.

import { expect } from "@playwright/test";

import { TOKEN_STORAGE_KEY } from "../../constants/account.js";
import { createSessionService } from "../../server/services/sessionService.js";
import { createSessionToken } from "../../server/test/support/sessions.js";
import { readEmailedCode } from "../../server/test/support/signInFlow.js";

/** Starts from the Sign in screen and returns the pop-up. */
export async function openSignInPopup(page) {
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: "Continue with email" }).click();
  return popupPromise;
}

/** Starts from the Sign in screen. `mailer` is anything with `messages`, such as the SMTP test server. */
export async function completeSignIn(page, { mailer }, email) {
  const popup = await openSignInPopup(page);
  await popup.getByLabel("Email address").fill(email);
  await popup.getByRole("button", { name: "Send code" }).click();
  const codeInput = popup.getByLabel("Sign-in code");
  await codeInput.waitFor();
  await codeInput.fill(readEmailedCode(mailer.messages.at(-1)));
  await popup.getByRole("button", { name: "Sign in" }).click();
  await expect(
    page.getByRole("button", { name: "Continue with email" }),
  ).toBeHidden();
}

/** Leaves `page` on the Settings tab. */
export async function signInThroughPopup(page, backend, email) {
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Sign in/ }).click();
  await completeSignIn(page, backend, email);
}

/** Stores a real session for the next `page.goto`, and returns its token. */
export async function storeSession(page, backend, email) {
  const token = await createSessionToken(backend, email);
  const profile = await createSessionService(backend).findAccountByToken(token);
  const storageItems = {
    [TOKEN_STORAGE_KEY]: token,
    "paseo.session": JSON.stringify({ version: 1, state: { profile } }),
  };
  // A static file reaches the app's origin without starting the app.
  await page.goto("/metadata.json");
  await page.evaluate(
    (items) => Object.assign(localStorage, items),
    storageItems,
  );
  return token;
}

/** Ends the session on the server only, so that the app's next request gets a 401. */
export function revokeSession(backend, token) {
  return createSessionService(backend).revokeToken(token);
}
