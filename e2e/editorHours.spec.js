// Typing over a listing's stored opening hours.

import { finishForm, locateField, openEditor } from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";

let listing;

test.beforeEach(async ({ page, backend, guide }) => {
  listing = await guide.addListing({
    hours: {
      mon: [{ open: "11:00", close: "14:00" }],
      tue: [{ open: "17:00", close: "22:00" }],
    },
  });
  await openEditor(page, backend, `/listings/${listing.id}`);
});

test("an ambiguous opening follows the new closing time, not the old one", async ({
  page,
  guide,
}) => {
  await locateField(page, "Monday opens").fill("5");
  await locateField(page, "Monday closes").fill("10");
  await locateField(page, "Tuesday opens").fill("5:30");
  await locateField(page, "Tuesday closes").fill("2pm");
  await finishForm(page, "Save changes");

  expect((await guide.getEntry("listings", listing.id)).hours).toMatchObject({
    mon: [{ open: "17:00", close: "22:00" }],
    tue: [{ open: "05:30", close: "14:00" }],
  });
});

test("a caption shows how an ambiguous opening is read", async ({ page }) => {
  await locateField(page, "Monday opens").fill("5");
  await expect(page.getByText("Opens at 5 AM")).toBeVisible();
});
