// The editor's form for street images.

import { CITY_CENTER } from "../constants/city.js";
import {
  createPanorama,
  createPhoto,
  listMediaFiles,
  publishPhoto,
} from "../server/test/support/streetFixtures.js";
import { EDITOR_EMAIL } from "../server/test/support/testBackend.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import { storeSession } from "./support/signIn.js";
import {
  expectSignColor,
  getOffsetPoint,
  publishPanorama,
} from "./support/streetView.js";

// One press of "Look right" in the editor's preview.
const TURN_STEP_DEGREES = 35;

async function choosePhoto(page, buffer) {
  await page.goto("/editor/street-images");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (
    await fileChooser
  ).setFiles({ name: "street.jpg", mimeType: "image/jpeg", buffer });
}

test.beforeEach(({ page, backend }) =>
  storeSession(page, backend, EDITOR_EMAIL),
);

test("an editor uploads, places, turns and publishes a panorama", async ({
  page,
  guide,
}) => {
  const cafe = await guide.addListing({
    name: "Red Cafe",
    ...getOffsetPoint(-20, 0),
  });
  const signs = [{ bearing: TURN_STEP_DEGREES, color: "red" }];
  const buffer = await createPanorama({ heading: null, width: 1024, signs });
  await choosePhoto(page, buffer);

  await page.getByLabel("Latitude").fill(String(CITY_CENTER.lat));
  await page.getByLabel("Longitude").fill(String(CITY_CENTER.lng));
  await page.getByRole("button", { name: "Upload" }).click();

  await page.getByRole("button", { name: "Look right" }).click();
  await expectSignColor(page, "red");
  await expectAccessible(page);
  await page
    .getByRole("button", { name: "The line points to Red Cafe" })
    .click();
  await expectSignColor(page, "red", page.getByTestId(`ar-anchor-${cafe.id}`));
  await page.getByLabel("Credit").fill("© Visitor Center");
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(page.getByText("Street image published.")).toBeVisible();

  await page.goto(`/street/${cafe.id}`);
  await expectSignColor(page, "red");
  await expect(page.getByText("© Visitor Center")).toBeVisible();
});

test("deleting a street image removes its files", async ({ page, backend }) => {
  const { id } = await publishPanorama(backend, {
    point: CITY_CENTER,
    shops: [],
  });
  await page.goto(`/editor/street-images/${id}`);
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Delete street image" }).click();
  await expect(page.getByText("Street image deleted.")).toBeVisible();
  expect(await listMediaFiles(backend)).toEqual([]);
});

test("the form explains why a 2:1 photo without GPano is flat", async ({
  page,
  backend,
}) => {
  const { id } = await publishPhoto(
    backend,
    await createPhoto({ point: CITY_CENTER }),
  );
  await page.goto(`/editor/street-images/${id}`);
  await expect(page.getByText("no panorama (GPano) metadata")).toBeVisible();
});

test("a street image's pin cannot be removed", async ({ page, backend }) => {
  const { id } = await publishPanorama(backend, {
    point: CITY_CENTER,
    shops: [],
  });
  await page.goto(`/editor/street-images/${id}`);
  await expect(
    page.getByRole("button", { name: "Move the pin" }).first(),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Remove pin" })).toBeHidden();
});

test("leaving a placed photo that is not uploaded asks first", async ({
  page,
}) => {
  await choosePhoto(page, await createPanorama({}));
  await page.getByLabel("Latitude").fill(String(CITY_CENTER.lat));
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("Leave without saving?")).toBeVisible();
});
