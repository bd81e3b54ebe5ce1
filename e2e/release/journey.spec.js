// The release builds, from an empty database to a visitor's screen.

import { expect } from "@playwright/test";

import { createTestImage } from "../../server/test/support/mediaFiles.js";
import { createPanorama } from "../../server/test/support/streetFixtures.js";
import { EDITOR_EMAIL } from "../../server/test/support/testBackend.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { collectConsoleProblems } from "../support/consoleProblems.js";
import {
  fillFields,
  finishForm,
  locateField,
  pressButton,
} from "../support/editor.js";
import {
  MAX_FIRST_LOAD_BYTES,
  measureFirstLoadBytes,
} from "../support/firstLoad.js";
import { locateText } from "../support/listings.js";
import { test } from "../support/releaseFixtures.js";
import { signInThroughPopup } from "../support/signIn.js";
import { expectSignColor } from "../support/streetView.js";

const BAKERY = {
  osmRef: "node/1001",
  name: "Harbor Light Bakery",
  lat: 34.41432,
  lng: -119.69061,
};

async function chooseFile(page, buttonName, buffer) {
  const pendingChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const chooser = await pendingChooser;
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

async function publishImportedListing(page) {
  await pressButton(page, /^Edit the guide/);
  await pressButton(page, "Add the first listing");
  await fillFields(page, { "Find a place or address": BAKERY.osmRef });
  await pressButton(page, "Import from open map data");
  await expect(locateField(page, "Name")).toHaveValue(BAKERY.name);
  await chooseFile(
    page,
    "Add photos",
    await createTestImage().jpeg().toBuffer(),
  );
  await expect(page.locator("img[src*='/media/']")).toBeVisible();
  await finishForm(page, "Publish");
}

async function publishPanorama(page) {
  const panorama = await createPanorama({
    point: getDestinationPoint(BAKERY, 270, 20),
    heading: 200,
    width: 1024,
    signs: [{ bearing: 90, color: "red" }],
  });
  await page.goto("/editor/street-images");
  await chooseFile(page, "Choose a photo", panorama);
  await pressButton(page, "Publish");
  await expect(page.getByText("Street image published.")).toBeVisible();
}

test("an editor fills an empty guide and a visitor finds it all", async ({
  page,
  context,
  browser,
  mailer,
}) => {
  const editorProblems = collectConsoleProblems(context);
  await page.goto("/");
  await expect(page.getByText("The guide is being prepared")).toBeVisible();
  await signInThroughPopup(page, { mailer }, EDITOR_EMAIL);
  await publishImportedListing(page);
  await publishPanorama(page);

  const visitorPage = await browser.newPage();
  const visitorProblems = collectConsoleProblems(visitorPage.context());
  await visitorPage.goto("/");
  await expect(visitorPage.getByText("63°F")).toBeVisible();
  await pressButton(visitorPage, "Search places and events");
  await visitorPage.getByRole("searchbox").fill("harbor ligth");
  await locateText(visitorPage, BAKERY.name).click();
  await expect(visitorPage.getByAltText(BAKERY.name)).toHaveJSProperty(
    "naturalWidth",
    128,
  );
  await pressButton(visitorPage, "Street View");
  await expectSignColor(visitorPage, "red");

  expect([...editorProblems, ...visitorProblems]).toEqual([]);
  await visitorPage.close();
});

test("a build without a Mapbox token says that the map is unavailable", async ({
  page,
}) => {
  await page.goto("/map");
  await expect(page.getByText("The map is unavailable")).toBeVisible();
});

test("the first load stays under its size limit, fonts included", async ({
  page,
}) => {
  expect(await measureFirstLoadBytes(page)).toBeLessThan(MAX_FIRST_LOAD_BYTES);
});
