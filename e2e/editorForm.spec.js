// Filling in the editor's form for a listing, an event and a deal.

import { EDITOR_EMAIL } from "../server/test/support/testBackend.js";
import { expectAccessible } from "./support/accessibility.js";
import {
  fillFields,
  finishForm,
  locateContentRow,
  locateField,
  openEditor,
  pressButton,
} from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";
import { locateNames, locateText } from "./support/listings.js";
import { signInThroughPopup } from "./support/signIn.js";

test("acceptance check 2: a published Dine listing reaches a visitor's open list within 60 seconds", async ({
  page,
  browser,
  backend,
}) => {
  const visitorPage = await browser.newPage();
  await visitorPage.clock.install();
  await visitorPage.goto("/category/dine");
  await expect(locateText(visitorPage, "Nothing here yet")).toBeVisible();

  await signInThroughPopup(page, backend, EDITOR_EMAIL);
  await pressButton(page, /^Edit the guide/);
  await pressButton(page, "Add the first listing");
  await fillFields(page, { Name: "Marea Coffee" });
  await page.getByRole("radio", { name: "Dine" }).click();
  await pressButton(page, "Use cafe");
  await finishForm(page, "Publish");
  await expect(locateContentRow(page, "Marea")).toContainText("Published");

  await visitorPage.clock.fastForward("00:55");
  await expect(locateNames(visitorPage)).toHaveText(["Marea Coffee"]);
  await visitorPage.close();
});

test("acceptance check 12: an event that ends before it starts is not published", async ({
  page,
  backend,
  guide,
}) => {
  const event = await guide.addEvent({ status: "draft" });
  await openEditor(page, backend, `/events/${event.id}`);
  await fillFields(page, {
    "Start date": "2031-03-20",
    "Start time": "19:00",
    "End date": "2031-03-20",
    "End time": "18:00",
  });
  await pressButton(page, "Publish");

  const fieldError = page.getByText("The end can't be before the start.");
  await expect(fieldError).toBeInViewport();
  expect(await guide.getEntry("events", event.id)).toEqual(event);
  await expectAccessible(page);

  await fillFields(page, { "Start time": "17:00" });
  await expect(fieldError).toBeHidden();
});

test("a listing's values are accepted as people type them", async ({
  page,
  backend,
  guide,
}) => {
  await openEditor(page, backend, "/listings");
  await page.getByRole("radio", { name: "Dine" }).click();
  await page.getByRole("radio", { name: "$$", exact: true }).click();
  await pressButton(page, "Add hours");
  await pressButton(page, "Add hours on Monday");
  await fillFields(page, {
    Name: "Salt & Sage",
    Subcategory: " Wine Bar ",
    Amenities: "Wi-Fi, wi-fi, Patio",
    Phone: "(805) 555-0142",
    Website: "example.com",
    "Monday opens": "9am",
    "Monday closes": "2",
    "Monday (2) opens": "17:30",
    "Monday (2) closes": "1 a.m.",
  });
  await pressButton(page, "Copy to all days from Monday");
  await pressButton(page, "Remove Sunday hours");
  await expectAccessible(page);
  await finishForm(page, "Save draft");

  const daySpan = { open: "09:00", close: "14:00" };
  const nightSpan = { open: "17:30", close: "01:00" };
  expect(await guide.listAllEntries("listings")).toMatchObject([
    {
      status: "draft",
      subcategory: "wine bar",
      priceLevel: 2,
      amenities: ["Wi-Fi", "Patio"],
      phone: "(805) 555-0142",
      website: "https://example.com",
      hours: { sat: [daySpan, nightSpan], sun: [nightSpan] },
    },
  ]);
});

test("the server's refusal of a deal appears at its listing field", async ({
  page,
  backend,
  guide,
}) => {
  await guide.addListing({ name: "Kelp Line", status: "draft" });
  await openEditor(page, backend, "/deals");
  await pressButton(page, /^Kelp Line/);
  await fillFields(page, {
    Title: "20% off kayaks",
    Terms: "Weekdays only.",
    "First day": "2031-01-10",
    "Last day": "2031-01-15",
    Code: "KELP20",
  });
  await pressButton(page, "Publish");

  await expect(page.getByRole("alert")).toHaveText(
    "Publish Kelp Line before publishing its deal.",
  );
  await expectAccessible(page);
});

test.describe("from New York in January", () => {
  test.use({ timezoneId: "America/New_York" });

  test("an event saved twice keeps the time that was entered, in city time", async ({
    page,
    backend,
    guide,
  }) => {
    const expectedEvents = [{ startsAt: "2027-03-21T02:00:00.000Z" }];
    await page.clock.install({ time: "2027-01-15T17:00Z" });
    await openEditor(page, backend, "/events");
    await fillFields(page, {
      Title: "Equinox Concert",
      "Start date": "2027-03-20",
      "Start time": "19:00",
      "End time": "21:00",
    });
    await finishForm(page, "Save draft");
    expect(await guide.listAllEntries("events")).toMatchObject(expectedEvents);

    await locateContentRow(page, "Equinox Concert").click();
    await expect(locateField(page, "Start time")).toHaveValue("19:00");
    await finishForm(page, "Save draft");
    expect(await guide.listAllEntries("events")).toMatchObject(expectedEvents);
  });
});
