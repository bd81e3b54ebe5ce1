// Uploading photos in the editor's form.

import { readFile } from "node:fs/promises";

import { createTestImage } from "../server/test/support/mediaFiles.js";
import { getCardPhotoUrl } from "../utils/photoUrls.js";
import { finishForm, openEditor, pressButton } from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";

async function choosePhotos(page, photoCount) {
  const buffer = await createTestImage().jpeg().toBuffer();
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Add photos");
  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `photo-${index + 1}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await (await chooserPromise).setFiles(files);
}

test.beforeEach(async ({ page, backend, guide }) => {
  const { id } = await guide.addListing();
  await openEditor(page, backend, `/listings/${id}`);
});

test("photos are saved as the editor arranged them", async ({
  page,
  guide,
}) => {
  await choosePhotos(page, 3);
  const readSource = (name) =>
    page.getByRole("img", { name }).getAttribute("src");
  const expectedUrls = [
    await readSource("Photo 3"),
    await readSource("Photo 1"),
  ];
  await pressButton(page, "Remove photo 2");
  await pressButton(page, "Make cover: photo 2");
  await finishForm(page, "Save changes");

  const [{ photos }] = await guide.listAllEntries("listings");
  expect(photos.map(getCardPhotoUrl)).toEqual(expectedUrls);
});

test("an eleventh photo is left out, with a message", async ({ page }) => {
  await choosePhotos(page, 11);
  await expect(page.getByText("1 photo left out.")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Photo \d/ })).toHaveCount(10);
});

test("a failed upload blocks saving until it is retried", async ({
  page,
  guide,
}) => {
  await page.route("**/photos", (route) => route.abort(), { times: 1 });
  await choosePhotos(page, 1);
  await expect(page.getByRole("button", { name: /^Retry/ })).toBeVisible();
  await pressButton(page, "Save changes");
  await expect(page.getByText("A photo hasn't uploaded yet.")).toBeInViewport();

  await pressButton(page, "Retry photo-1.jpg");
  await expect(page.getByRole("img", { name: "Photo 1" })).toBeVisible();
  await finishForm(page, "Save changes");
  const [{ photos }] = await guide.listAllEntries("listings");
  expect(photos).toHaveLength(1);
});

test("a HEIC photo uploads whatever MIME type the browser reports", async ({
  page,
}) => {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Add photos");
  await (
    await chooserPromise
  ).setFiles({
    name: "IMG_1.HEIC",
    mimeType: "application/octet-stream",
    buffer: await readFile(
      new URL("../server/test/fixtures/four-tiles.heic", import.meta.url),
    ),
  });
  await expect(page.getByRole("img", { name: "Photo 1" })).toBeVisible();
});
