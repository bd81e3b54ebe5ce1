// The editor's pin picker and "Import from open map data".

import {
  buildFeature,
  importFeatures,
} from "../server/test/support/osmFixtures.js";
import {
  fillFields,
  finishForm,
  locateField,
  openEditor,
  pressButton,
} from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";

const LOOKUP_LABEL = "Find a place or address";

test("an approximate place moves the map, and only a tap sets the pin", async ({
  page,
  backend,
}) => {
  const point = { lat: 34.44, lng: -119.75 };
  const tags = { name: "Toyon Heights", place: "neighbourhood" };
  await importFeatures(backend, [buildFeature("node/7", tags, point)]);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openEditor(page, backend, "/listings");
  await fillFields(page, { [LOOKUP_LABEL]: "toyon heights" });
  await pressButton(page, /^Toyon Heights/);
  await expect(page.getByText("only the map has moved")).toBeVisible();
  await expect(locateField(page, "Latitude")).toHaveValue("");

  // Retried because the map ignores taps until it has loaded.
  await expect(async () => {
    await page.locator("canvas").click();
    const latText = await locateField(page, "Latitude").inputValue();
    expect(Number(latText)).toBeCloseTo(point.lat, 3);
  }).toPass();
});

test("an import asks before replacing typed text, and does not guess hours", async ({
  page,
  backend,
  guide,
}) => {
  await openEditor(page, backend, "/listings");
  await fillFields(page, {
    Name: "The Little Park",
    [LOOKUP_LABEL]: "https://www.openstreetmap.org/way/2002#map=19/34.4/-119.7",
  });
  await pressButton(page, "Import from open map data");
  await expect(page.getByRole("dialog")).toContainText("your name.");
  await pressButton(page, "Fill empty fields only");
  await expect(page.getByText("sunrise-sunset")).toBeVisible();
  await finishForm(page, "Publish");

  expect(await guide.listAllEntries("listings")).toMatchObject([
    { name: "The Little Park", osmRef: "way/2002", lat: 34.42655, hours: null },
  ]);
});

test("importing a looked-up place warns that it is already in the guide", async ({
  page,
  backend,
}) => {
  const tags = { name: "Harbor Light Bakery", shop: "bakery" };
  await importFeatures(backend, [buildFeature("node/1001", tags)]);
  await openEditor(page, backend, "/listings");
  await fillFields(page, { [LOOKUP_LABEL]: "harbor light" });
  await pressButton(page, /^Harbor Light Bakery/);
  await pressButton(page, "Import from open map data");

  await expect(locateField(page, "Monday opens")).toHaveValue("7 AM");
  await expect(page.getByText(/already in the guide/)).toBeVisible();
});

test("a pin outside the city is published only after a warning", async ({
  page,
  backend,
  guide,
}) => {
  const { id } = await guide.addListing({ status: "draft" });
  await openEditor(page, backend, `/listings/${id}`);
  await fillFields(page, { Latitude: "34.6" });
  await expect(page.getByText("This pin is outside")).toBeVisible();
  await pressButton(page, "Publish");
  await finishForm(page, "Publish anyway");

  expect(await guide.getEntry("listings", id)).toMatchObject({
    status: "published",
    lat: 34.6,
  });
});
