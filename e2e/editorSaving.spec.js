// Saves that are stale, signed out, lost or abandoned. None loses what was typed.

import { API_ORIGIN } from "./support/addresses.js";
import {
  fillFields,
  finishForm,
  locateContentRow,
  locateField,
  openEditor,
  pressButton,
} from "./support/editor.js";
import { test as baseTest, expect } from "./support/fixtures.js";
import { completeSignIn, revokeSession } from "./support/signIn.js";

const TYPED_TERMS = "Before noon only.";

const test = baseTest.extend({
  /** A published deal whose form is open, with TYPED_TERMS unsaved. */
  edit: async ({ page, backend, guide }, provide) => {
    const listing = await guide.addListing();
    const deal = await guide.addDeal({ listingId: listing.id });
    await page.clock.install();
    const token = await openEditor(page, backend);
    await locateContentRow(page, deal.title).click();
    await fillFields(page, { Terms: TYPED_TERMS });
    const readDeal = () => guide.getEntry("deals", deal.id);
    await provide({ deal, token, readDeal });
  },
});

test("the second of two editors gets a conflict, keeps their text, and saves it with Keep mine", async ({
  page,
  browser,
  backend,
  edit,
}) => {
  const otherPage = await browser.newPage();
  await openEditor(otherPage, backend, `/deals/${edit.deal.id}`);
  await fillFields(otherPage, { Terms: "Weekends only.", Code: "OTHER1" });
  await finishForm(otherPage, "Save changes");
  await otherPage.close();

  await pressButton(page, "Save changes");
  await expect(page.getByRole("dialog")).toContainText("the terms and code.");
  await expect(locateField(page, "Terms")).toHaveValue(TYPED_TERMS);
  await finishForm(page, "Keep mine");
  expect(await edit.readDeal()).toMatchObject({
    terms: TYPED_TERMS,
    code: "OTHER1",
  });
});

test("Load theirs shows the newer version, which can then be edited", async ({
  page,
  guide,
  edit: { deal, readDeal },
}) => {
  await guide.updateEntry("deals", deal.id, { ...deal, terms: "Newer." });
  await pressButton(page, "Save changes");
  await pressButton(page, "Load theirs");
  await expect(locateField(page, "Terms")).toHaveValue("Newer.");

  await fillFields(page, { Code: "LATER1" });
  await finishForm(page, "Save changes");
  expect(await readDeal()).toMatchObject({ terms: "Newer.", code: "LATER1" });
});

test("Keep mine does not republish an entry that was archived meanwhile", async ({
  page,
  guide,
  edit,
}) => {
  await guide.changeStatus("deals", [edit.deal], "archived");
  await pressButton(page, "Save changes");
  await finishForm(page, "Keep mine");
  expect(await edit.readDeal()).toMatchObject({
    terms: TYPED_TERMS,
    status: "archived",
  });
});

test("an entry that was deleted meanwhile is restored by a second save", async ({
  page,
  guide,
  edit,
}) => {
  await guide.deleteEntry("deals", edit.deal.id);
  await pressButton(page, "Save changes");
  await expect(page.getByText("Someone deleted this deal.")).toBeVisible();
  await finishForm(page, "Publish");
  expect(await edit.readDeal()).toMatchObject({ terms: TYPED_TERMS });
});

test("an expired session leads to sign-in and back to the typed text", async ({
  page,
  backend,
  edit,
}) => {
  await revokeSession(backend, edit.token);
  await pressButton(page, "Save changes");
  await completeSignIn(page, backend, backend.settings.editorEmails[0]);
  await finishForm(page, "Save changes");
  expect(await edit.readDeal()).toMatchObject({ terms: TYPED_TERMS });
});

test("a save whose reply hangs times out, and its retry is not a conflict", async ({
  page,
  guide,
  edit: { deal, readDeal },
}) => {
  const storeWithoutReply = (route) =>
    guide.updateEntry("deals", deal.id, route.request().postDataJSON());
  await page.route(`${API_ORIGIN}/deals/${deal.id}`, storeWithoutReply);
  await pressButton(page, "Save changes");
  await expect.poll(readDeal).toMatchObject({ terms: TYPED_TERMS });
  await expect(page.getByText("Not saved.")).toBeVisible({ timeout: 30_000 });

  await page.unrouteAll();
  await finishForm(page, "Save changes");
  await expect(page.getByText("Changes saved.")).toBeVisible();
});

test("Save draft takes a published entry off the guide after asking", async ({
  page,
  edit,
}) => {
  await pressButton(page, "Save draft");
  await expect(page.getByRole("dialog")).toContainText(
    "Take it off the guide?",
  );
  await finishForm(page, "Save as draft");
  expect(await edit.readDeal()).toMatchObject({ status: "draft" });
});

test("the browser's back button asks before discarding unsaved text", async ({
  page,
  edit: { deal },
}) => {
  await page.goBack();
  await pressButton(page, "Keep editing");
  await expect(locateField(page, "Terms")).toHaveValue(TYPED_TERMS);
  await expect(page).toHaveURL(`/editor/deals/${deal.id}`);

  await page.goBack();
  await finishForm(page, "Discard changes");
  await expect(page).toHaveURL("/editor");
});

test("closing the tab asks before discarding unsaved text", async ({
  page,
  edit: _edit,
}) => {
  const dialogPromise = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogPromise;
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();
});

for (const [kind, label, expectedMessage] of [
  ["deals", "Last day", "Enter a valid date."],
  ["events", "End date", "Enter a valid date and time."],
]) {
  test(`an impossible ${label} is not saved as an empty one`, async ({
    page,
    backend,
    guide,
  }) => {
    const listing = await guide.addListing();
    const drafts = {
      deals: await guide.addDeal({ listingId: listing.id, status: "draft" }),
      events: await guide.addEvent({ status: "draft" }),
    };
    await openEditor(page, backend, `/${kind}/${drafts[kind].id}`);
    await locateField(page, label).pressSequentially("0231");
    await pressButton(page, "Save draft");
    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}
