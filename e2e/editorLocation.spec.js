// The editor's pin picker and "Import from open map data".

import {
  buildFeature,
  importFeatures,
} from "../server/test/support/osmFixtures.js";
import {
  fillFields,
  finishForm,
  locateContentRow,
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

test("an import from a pasted link can keep typed text", async ({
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
  await finishForm(page, "Publish");

  expect(await guide.listAllEntries("listings")).toMatchObject([
    { name: "The Little Park", osmRef: "way/2002", lat: 34.42655 },
  ]);
});

test.describe("a second import, of a different place", () => {
  test.beforeEach(async ({ page, backend, guide }) => {
    const { id } = await guide.addListing({
      osmRef: "node/1001",
      hours: { mon: [{ open: "07:00", close: "15:00" }] },
    });
    await openEditor(page, backend, `/listings/${id}`);
    await fillFields(page, { [LOOKUP_LABEL]: "way/2002" });
    await pressButton(page, "Import from open map data");
  });

  test("with unreadable hours, clears the earlier hours and quotes the text", async ({
    page,
  }) => {
    await pressButton(page, "Replace");
    await expect(page.getByText("sunrise-sunset")).toBeVisible();
    await expect(locateField(page, "Monday opens")).toBeHidden();
  });

  test("changes nothing when its question is closed", async ({
    page,
    guide,
  }) => {
    const [{ updatedAt, ...expectedListing }] =
      await guide.listAllEntries("listings");
    await pressButton(page, "Close");
    await finishForm(page, "Save changes");
    expect(await guide.listAllEntries("listings")).toMatchObject([
      expectedListing,
    ]);
  });
});

test("a looked-up address fills the empty address field", async ({
  page,
  backend,
}) => {
  await openEditor(page, backend, "/listings");
  await fillFields(page, { [LOOKUP_LABEL]: "1021 state st" });
  await pressButton(page, /^1021 State Street/);
  await expect(locateField(page, "Address")).toHaveValue("1021 State Street");
});

test("an event does not keep the pin of its previous venue", async ({
  page,
  backend,
  guide,
}) => {
  await guide.addListing({ name: "Old Hall", lat: 34.43 });
  await guide.addListing({ name: "Pop-up", lat: null, lng: null });
  await openEditor(page, backend, "/events");
  await fillFields(page, { "Find a listing": "old" });
  await pressButton(page, /^Old Hall/);
  await expect(locateField(page, "Latitude")).toHaveValue("34.43");

  await pressButton(page, "Change venue");
  await fillFields(page, { "Find a listing": "pop" });
  await pressButton(page, /^Pop-up/);
  await expect(locateField(page, "Latitude")).toHaveValue("");
});

test("moving a venue moves its event's pin", async ({
  page,
  backend,
  guide,
}) => {
  const venue = await guide.addListing({ name: "Old Hall" });
  await guide.addEvent({ title: "Recital", venueListingId: venue.id });
  await openEditor(page, backend);
  await locateContentRow(page, "Old Hall").click();
  await fillFields(page, { Latitude: "34.44" });
  await finishForm(page, "Save changes");

  await expect(locateContentRow(page, "Recital")).not.toContainText("Pin away");
  await locateContentRow(page, "Recital").click();
  await expect(locateField(page, "Latitude")).toHaveValue("34.44");
});

test("the wheel scrolls the form while the pointer is over the map", async ({
  page,
  backend,
}) => {
  await openEditor(page, backend, "/listings");
  await page.locator("canvas").hover({ force: true });
  await page.mouse.wheel(0, 3000);
  await expect(locateField(page, "Note on hours")).toBeInViewport();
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
