// The weather strip and the Weather screen.

import { HOUR_MS, MINUTE_MS } from "../constants/time.js";
import { toCityDateTime } from "../utils/cityTime.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";

function waitForWeatherResponse(page) {
  return page.waitForResponse(/\/\/api\..*\/weather$/);
}

test("acceptance check 1: an empty guide is being prepared, and weather still loads", async ({
  page,
}) => {
  await page.goto("/");

  await expect(page.getByText("The guide is being prepared")).toBeVisible();
  await expect(page.getByRole("button", { name: "68°F Clear" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Open-Meteo" })).toBeVisible();
});

test("acceptance check 6: offline, a two-hour-old snapshot shows five days and its time", async ({
  page,
  backend,
}) => {
  const weatherResponse = waitForWeatherResponse(page);
  await page.goto("/weather");
  const { fetchedAt } = await (await weatherResponse).json();
  await expect(page.getByTestId("forecast-day")).toHaveCount(5);

  backend.setReachable(false);
  await page.clock.setFixedTime(Date.parse(fetchedAt) + 2 * HOUR_MS);
  await page.reload();

  const weatherScreen = page.getByRole("main");
  await expect(weatherScreen).toContainText("You're offline");
  await expect(page.getByTestId("forecast-day")).toHaveCount(5);
  await expect(weatherScreen.getByText(/^Updated/)).toContainText(
    toCityDateTime(fetchedAt).toFormat("h:mm a"),
  );
  await expectAccessible(page);
});

test("the °C toggle converts the forecast and Home's strip", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: "68°F Clear" }).click();

  await page.getByRole("radio", { name: "°C" }).click();

  await expect(page.getByText("13 km/h")).toBeVisible();
  await expect(page.getByTestId("forecast-day").first()).toContainText(
    "22° / 11°",
  );
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "20°C Clear" })).toBeVisible();
});

test("a failing feed without a snapshot reads Weather unavailable", async ({
  page,
  backend,
}) => {
  backend.forecastFeed.setFailing(true);

  await page.goto("/weather");

  await expect(page.getByRole("main")).toContainText("Weather unavailable");
});

test("an open app requests the weather again only after 30 minutes", async ({
  page,
}) => {
  await page.clock.install();
  await page.goto("/");
  await expect(page.getByText("68°F Clear")).toBeVisible();
  let isRefreshed = false;
  waitForWeatherResponse(page).then(() => {
    isRefreshed = true;
  });

  const guidePoll = page.waitForResponse(/\/listings/);
  await page.clock.fastForward(28 * MINUTE_MS);
  await guidePoll;
  expect(isRefreshed).toBe(false);

  await page.clock.fastForward(3 * MINUTE_MS);
  await expect.poll(() => isRefreshed).toBe(true);
});

test("weather loads as soon as the connection returns", async ({
  page,
  backend,
}) => {
  backend.setReachable(false);
  await page.clock.setFixedTime(Date.now());
  await page.goto("/");
  await expect(page.getByText("Weather unavailable")).toBeVisible();

  backend.setReachable(true);

  await expect(page.getByText("68°F Clear")).toBeVisible();
});

test("a clock that is an hour fast does not make new weather stale", async ({
  page,
}) => {
  await page.clock.setFixedTime(Date.now() + HOUR_MS);

  await page.goto("/");

  await expect(
    page.getByRole("button", { name: "68°F Clear" }),
  ).not.toContainText("Updated");
});
