// Street View in Chromium. Directions are checked in pixels, on panoramas with colored signs.

import sharp from "sharp";

import {
  createPhoto,
  drawSigns,
  publishPhoto,
} from "../server/test/support/streetFixtures.js";
import { getBearingDegrees } from "../utils/geo.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import { emulateOrientation } from "./support/orientationSensor.js";
import {
  BOOKSHOP,
  CAFE,
  dragPicture,
  getButton,
  MARKUP_NAME,
  openCafe,
  publishStreet,
  expectSignColor,
  getCenter,
  getOffsetPoint,
  getPicture,
  spreadFingers,
} from "./support/streetView.js";

const JUNCTION = getOffsetPoint(0, 0);
const getArrows = (page) => getButton(page, /^Walk /);
const getMarker = (page, name) =>
  page.getByTestId("ar-label").filter({ hasText: name });

async function measureRedWidth(page) {
  const { y } = await getCenter(getPicture(page));
  const row = {
    left: 0,
    top: Math.round(y) + 12,
    width: page.viewportSize().width,
    height: 1,
  };
  const greenValues = await sharp(await page.screenshot())
    .extract(row)
    .extractChannel("green")
    .raw()
    .toBuffer();
  const center = greenValues.length / 2;
  return 2 * greenValues.subarray(center).findIndex((value) => value > 60);
}

// Software rendering is quicker on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

test("acceptance check 11: no imagery within 100 m", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [[30, 101, 0]]);
  const { id } = await guide.addListing(CAFE);
  await page.goto(`/listing/${id}`);
  await getButton(page, "Street View").click();
  await expect(page.getByText("No street imagery here")).toBeVisible();
});

test("a walk opens on the right sign, rounds a junction and opens another listing", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [
    [10, 0, 233],
    [0, 0, 17],
    [0, 10, 340],
    [0, -10, 90],
    [-10, 0, 180],
  ]);
  const bookshop = await guide.addListing(BOOKSHOP);
  await openCafe(page, guide);
  await expectSignColor(page, "red");
  await expect(getMarker(page, CAFE.name)).toBeVisible();
  await expect(page.getByText("March 2026 · © Ana Peña")).toBeVisible();

  await getButton(page, "Walk west").click();
  await expect(getArrows(page)).toHaveCount(4);
  await expectSignColor(page, "red");
  await expectSignColor(
    page,
    "blue",
    page.getByTestId(`ar-anchor-${bookshop.id}`),
  );
  await expectAccessible(page);

  await getButton(page, "Walk north").click();
  await expect(getArrows(page)).toHaveCount(1);
  await expectSignColor(page, "blue");

  await getMarker(page, MARKUP_NAME).click();
  await expect(page.getByRole("heading", { name: MARKUP_NAME })).toBeVisible();
  await page.goBack();
  await expectSignColor(page, "blue");
});

test.describe("on a panorama", () => {
  test.beforeEach(async ({ page, backend, guide }) => {
    await publishStreet(backend, [[0, 0, 305]]);
    await openCafe(page, guide);
    await expectSignColor(page, "red");
  });

  test("the title turns back to the listing after a drag", async ({ page }) => {
    await dragPicture(page, -150);
    await expectSignColor(page, null);
    await getButton(page, /Turn to face it/).click();
    await expectSignColor(page, "red");
  });

  test("a key and a button turn by the same step", async ({ page }) => {
    await page.keyboard.press("ArrowRight");
    await expectSignColor(page, null);
    await getButton(page, "Look left").click();
    await expectSignColor(page, "red");
  });

  test("closing the viewer releases its WebGL context", async ({ page }) => {
    const glContext = await page
      .locator(".psv-canvas")
      .evaluateHandle((canvas) => canvas.getContext("webgl2"));
    await getButton(page, "Close Street View").click();
    await expect
      .poll(() => glContext.evaluate((context) => context.isContextLost()))
      .toBe(true);
  });

  test("the zoom button undoes a pinch", async ({ page }) => {
    const initialWidth = await measureRedWidth(page);
    await spreadFingers(page);
    await expect
      .poll(() => measureRedWidth(page))
      .toBeGreaterThan(2 * initialWidth);
    await getButton(page, "Zoom out").click({ clickCount: 4 });
    await expect
      .poll(() => measureRedWidth(page))
      .toBeLessThan(1.5 * initialWidth);
  });
});

test("the phone's motion turns the view", async ({ page, backend, guide }) => {
  await publishStreet(backend, [[0, 0, 120]]);
  const setPose = await emulateOrientation(page);
  await openCafe(page, guide);
  await page.getByRole("switch").click();
  await setPose({
    heading: getBearingDegrees(JUNCTION, BOOKSHOP),
    pitch: 0,
    roll: 0,
  });
  await expectSignColor(page, "blue");
});

test("a walk by keyboard continues past the first set", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(
    backend,
    [0, -28, -56, -84, -112].map((east) => [east, 0, 0]),
  );
  await openCafe(page, guide);
  await getButton(page, "Walk west").focus();
  for (const distance of ["0.04", "0.05", "0.07", "0.09"]) {
    await expect(getButton(page, "Walk west")).toBeFocused();
    await page.keyboard.press("Enter");
    await expect(
      getButton(page, `${distance} mi. Turn to face it`),
    ).toBeVisible();
  }
});

test("an image without a heading claims no direction, and the inset steps on", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [
    [0, 0, null],
    [0, 10, 200],
  ]);
  await openCafe(page, guide);
  await expect(page.getByText(/which way this picture faces/)).toBeVisible();
  await expect(
    getArrows(page)
      .or(getMarker(page, CAFE.name))
      .or(page.getByTestId("view-cone")),
  ).toHaveCount(0);

  await page
    .getByRole("img", { name: /Map of the pictures/ })
    .tap({ position: { x: 54, y: 30 } });
  await expectSignColor(page, "red");
  await expect(getMarker(page, CAFE.name)).toBeVisible();
});

test("a flat photo shows flat and zooms", async ({ page, backend, guide }) => {
  const signs = [-10, -5, 0, 5, 10].map((bearing) => ({
    bearing,
    color: "red",
  }));
  await publishPhoto(
    backend,
    await createPhoto(
      { point: JUNCTION },
      drawSigns({ signs }).resize(512, 512),
    ),
  );
  await openCafe(page, guide);
  await expectSignColor(page, "red");
  await expect(page.locator("canvas")).toHaveCount(0);
  const initialWidth = await measureRedWidth(page);
  await spreadFingers(page);
  await expect
    .poll(() => measureRedWidth(page))
    .toBeCloseTo(2 * initialWidth, -1);
});

test("the zoom returns after a cropped panorama", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [[0, 0, 120]]);
  const crop = sharp({
    create: { width: 512, height: 100, channels: 3, background: "blue" },
  });
  await publishPhoto(
    backend,
    await createPhoto(
      { point: getOffsetPoint(0, 12), panoramaTags: { PoseHeadingDegrees: 0 } },
      crop,
    ),
  );
  await openCafe(page, guide);
  await expectSignColor(page, "red");
  const initialWidth = await measureRedWidth(page);

  await getButton(page, "Walk north").click();
  await expectSignColor(page, "blue");
  await getButton(page, "Walk south").click();
  await expectSignColor(page, "red");
  await expect.poll(() => measureRedWidth(page)).toBeCloseTo(initialWidth, -1);
});
