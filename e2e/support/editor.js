// Shortcuts for tests of the editor's screens.

import { expect } from "@playwright/test";

import { EDITOR_EMAIL } from "../../server/test/support/testBackend.js";
import { storeSession } from "./signIn.js";

/** Opens `/editor` plus `subpath` with an editor's session, and returns its token. */
export async function openEditor(page, backend, subpath = "") {
  const token = await storeSession(page, backend, EDITOR_EMAIL);
  await page.goto(`/editor${subpath}`);
  return token;
}

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function locateField(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator("input, textarea"));
}

export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await locateField(page, label).fill(text);
  }
}

export function locateContentRow(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

/** Presses the button `name`, and waits until the content list is visible. */
export async function finishForm(page, name) {
  await pressButton(page, name);
  await expect(page.getByRole("heading", { name: "Content" })).toBeVisible();
}
