// Street View when a download fails or the device cannot run the viewer.

import { expect, test } from "./support/fixtures.js";
import {
  BOOKSHOP,
  getButton,
  openCafe,
  publishStreet,
  expectSignColor,
  getOffsetPoint,
  publishPanorama,
} from "./support/streetView.js";

// Software rendering is quicker on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

test("failed tiles are reported and can be retried", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [[0, 0, 0]]);
  await page.route(/tiles_files/, (route) => route.abort());
  await openCafe(page, guide);
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.unrouteAll();
  const tileResponse = page.waitForResponse(/tiles_files/);
  await getButton(page, "Try again").click();
  await tileResponse;
  await expect(page.getByText("You're offline")).toBeHidden();
});

test("a failed step keeps the view and can be retried", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [[0, 0, 0]]);
  const next = await publishPanorama(backend, {
    point: getOffsetPoint(0, 10),
    heading: 0,
    shops: [BOOKSHOP],
  });
  await page.route(`**/${next.id}/**`, (route) => route.abort());
  await openCafe(page, guide);
  await getButton(page, "Walk north").click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expectSignColor(page, "red");

  await page.unrouteAll();
  await getButton(page, "Try again").click();
  await expectSignColor(page, "blue");
  await expect(page.getByText("You're offline")).toBeHidden();
});

test("each failed download at the start can be retried", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [[0, 0, 0]]);
  const urlPatterns = [/nearest/, /ViewerPage/, /preview\.jpg/];
  for (const urlPattern of urlPatterns) {
    await page.route(urlPattern, (route) => route.abort(), { times: 1 });
  }
  await openCafe(page, guide);
  for (const urlPattern of urlPatterns) {
    await expect(
      page.getByText("You're offline", { exact: true }),
      `after ${urlPattern} failed`,
    ).toBeVisible();
    await getButton(page, "Try again").click();
  }
  await expectSignColor(page, "red");
});

test("without WebGL the preview shows as a plain picture", async ({
  page,
  backend,
  guide,
}) => {
  await publishStreet(backend, [[0, 0, 90]]);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openCafe(page, guide);
  await expectSignColor(
    page,
    "red",
    page.getByRole("img", { name: /Still picture/ }),
  );
});
