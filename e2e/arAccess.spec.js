// The AR view when the camera or compass is refused or missing.

import { expectAccessible } from "./support/accessibility.js";
import { addPlace } from "./support/arView.js";
import { expect, test } from "./support/fixtures.js";
import {
  emulateOrientation,
  SENSOR_PERMISSIONS,
} from "./support/orientationSensor.js";

test.beforeEach(async ({ guide }) => {
  await addPlace(guide, { name: "North Cafe", bearing: 0, meters: 200 });
  await addPlace(guide, { name: "Near Cafe", bearing: 30, meters: 100 });
});

test("explains a denied camera, and recovers when it is allowed", async ({
  page,
  context,
}) => {
  const setPose = await emulateOrientation(page);
  await setPose({ heading: 0 });
  await page.goto("/ar");
  await expect(page.getByText("AR needs your camera")).toBeVisible();
  await expect(page.getByText("allow Camera")).toBeVisible();
  await expectAccessible(page);
  await context.grantPermissions(["camera"]);
  await expect(page.getByTestId("ar-label")).toHaveText([/North Cafe/]);
});

test("explains a denied compass, and recovers when it is allowed", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["camera"]);
  await page.goto("/ar");
  await expect(page.getByText("AR needs your compass")).toBeVisible();
  await expect(page.getByText("allow Motion sensors")).toBeVisible();
  const setPose = await emulateOrientation(page);
  await setPose({ heading: 0 });
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByTestId("ar-label")).toHaveText([/North Cafe/]);
});

test.describe("the drawn horizon on a device with no compass", () => {
  test.beforeEach(async ({ page, context }) => {
    await context.grantPermissions(["camera", ...SENSOR_PERMISSIONS]);
    await page.goto("/ar");
    await expect(page.getByText("No compass on this device")).toBeVisible();
    await page
      .getByRole("button", { name: "Look around without the camera" })
      .click();
    await expect(page.getByTestId("ar-label")).toHaveText([/Near Cafe/]);
  });

  test("is accessible", ({ page }) => expectAccessible(page));

  test("turns by the arrow keys", async ({ page }) => {
    for (let pressCount = 0; pressCount < 3; pressCount += 1) {
      await page.keyboard.press("ArrowLeft");
    }
    await expect(page.getByTestId("ar-label")).toHaveText([/North Cafe/]);
  });

  test("turns by a button", async ({ page }) => {
    await page.getByRole("button", { name: "Turn left, 1 place" }).click();
    await expect(page.getByTestId("ar-label")).toHaveText([/North Cafe/]);
  });

  test("turns by a drag that starts on a label", async ({ page }) => {
    await page.getByTestId("ar-label").hover();
    await page.mouse.down();
    await page.mouse.move(385, 470, { steps: 12 });
    await page.mouse.up();
    await expect(
      page.getByRole("button", { name: "North Cafe" }),
    ).toBeVisible();
  });
});
