// The Events Calendar, event pages, and notifications through the local PushService.

import { readFile } from "node:fs/promises";

import { HOUR_MS, MINUTE_MS } from "../constants/time.js";
import { addDays, getCityDate, parseCityDateTime } from "../utils/cityTime.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";

function getDate(dayOffset) {
  return addDays(getCityDate(Date.now()), dayOffset);
}

function getEventTimes(dayOffset, time) {
  const start = parseCityDateTime(`${getDate(dayOffset)}T${time}`);
  return { startsAt: start.toISO(), endsAt: start.plus({ hours: 2 }).toISO() };
}

test.describe("the calendar, on a phone in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test.beforeEach(async ({ page, guide }) => {
    await guide.addEvent({
      title: "Jazz",
      subcategory: "music",
      ...getEventTimes(3, "19:00"),
    });
    await guide.addEvent({
      title: "Opera",
      subcategory: "music",
      ...getEventTimes(70, "19:00"),
    });
    await guide.addEvent({
      title: "Craft Fair",
      subcategory: "market",
      ...getEventTimes(3, "09:00"),
    });
    await page.goto("/events");
  });

  test("lists events by start, in the city's time", async ({ page }) => {
    await expect(page.getByTestId("event-name")).toHaveText([
      "Craft Fair",
      "Jazz",
    ]);
    await expect(page.getByText("9 AM – 11 AM")).toBeVisible();
    await expect(
      page.getByText("Events are in Santa Barbara time."),
    ).toBeVisible();
    await expectAccessible(page);
  });

  test("combines the date range and type filters", async ({ page }) => {
    await page.getByRole("button", { name: "Dates" }).click();
    await page.getByLabel("Last day").fill(getDate(3));
    await page.getByRole("button", { name: "Show 2 events" }).click();
    await page.getByRole("button", { name: "Type" }).click();
    await page.getByRole("checkbox", { name: "Music (1)" }).click();
    await page.getByRole("button", { name: "Show 1 event" }).click();

    await expect(page.getByTestId("event-name")).toHaveText(["Jazz"]);
  });

  test("clears the last day when the first day passes it", async ({ page }) => {
    await page.getByRole("button", { name: "Dates" }).click();
    await page.getByRole("radio", { name: "Next 7 days" }).click();
    await page.getByLabel("First day").fill(getDate(10));
    await page.getByRole("button", { name: "Show 1 event" }).click();

    await expect(page.getByTestId("event-name")).toHaveText(["Opera"]);
  });

  test("shows one day of the month strip until it is cleared", async ({
    page,
  }) => {
    await page.getByRole("checkbox", { name: ", 0 events" }).first().click();
    await expect(page.getByText("Nothing on this day")).toBeVisible();

    await page.getByRole("button", { name: "Show all days" }).click();
    await expect(page.getByTestId("event-name")).toHaveCount(2);
  });
});

test.describe("an event's page", () => {
  let event;

  test.beforeEach(async ({ page, guide }) => {
    const venue = await guide.addListing({ name: "Teatro Paloma" });
    event = await guide.addEvent({
      title: "Café Jazz; live",
      description: "Line one\nEND:VEVENT",
      priceText: null,
      venueListingId: venue.id,
      ...getEventTimes(3, "19:00"),
    });
    await page.goto(`/event/${event.id}`);
  });

  test("links to the venue", async ({ page }) => {
    await page.getByRole("link", { name: "Teatro Paloma" }).click();

    await expect(page).toHaveURL(`/listing/${event.venueListingId}`);
  });

  test("opens directions", async ({ page }) => {
    await page.getByRole("button", { name: "Directions" }).click();

    await expect(page.getByText(/straight-line estimate/i)).toBeVisible();
  });

  test("downloads an iCalendar file in which text stays text", async ({
    page,
  }) => {
    const downloadEvent = page.waitForEvent("download");
    await page.getByRole("button", { name: "Add to calendar" }).click();
    const download = await downloadEvent;

    const lines = (await readFile(await download.path(), "utf8")).split("\r\n");
    expect(download.suggestedFilename()).toBe("cafe-jazz-live.ics");
    expect(lines).toContain(
      `DTSTART:${event.startsAt.replace(/[-:]|\.000/g, "")}`,
    );
    expect(lines).toContain("SUMMARY:Café Jazz\\; live");
    expect(lines).toContain("DESCRIPTION:Line one\\nEND:VEVENT");
    await expectAccessible(page);
  });
});

test("a reminder appears two hours before a saved event and opens it", async ({
  page,
  guide,
}) => {
  const event = await guide.addEvent({
    title: "Jazz",
    ...getEventTimes(1, "19:00"),
  });
  await page.clock.install();
  await page.goto("/events");
  await page.getByRole("checkbox", { name: "Save Jazz" }).click();
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Event reminders" }).click();
  await expect(
    page.getByRole("switch", { name: "Event reminders" }),
  ).toBeChecked();

  await page.clock.fastForward(
    Date.parse(event.startsAt) - 1.9 * HOUR_MS - Date.now(),
  );

  await expect(page.getByRole("alert")).toContainText("Jazz starts at 7 PM.");
  await page.getByRole("alert").getByRole("button", { name: "Open" }).click();
  await expect(page).toHaveURL(`/event/${event.id}`);
});

test("two deals from one poll are announced in turn", async ({
  page,
  guide,
}) => {
  const { id: listingId } = await guide.addListing();
  await page.clock.install();
  await page.goto("/settings");
  await page.getByRole("switch", { name: "New deals" }).click();
  await guide.addDeal({ listingId });
  await guide.addDeal({ listingId });

  await page.clock.fastForward(MINUTE_MS);
  await page.getByRole("alert").getByRole("button", { name: "Open" }).click();

  await expect(page).toHaveURL(/\/deal\//);
  await expect(page.getByRole("alert")).toContainText("New deal");
});
