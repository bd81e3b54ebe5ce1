// Runs the street viewer from the iOS and Android exports, from file:// as a phone's WebView does.

import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { findImageSet } from "../../server/services/street/imageSet.js";
import {
  layOutArrows,
  listMarkedPlaces,
  listSteps,
} from "../../utils/streetWalk.js";
import { getBuildDirectory } from "../support/exportApp.js";
import { expect, test } from "../support/fixtures.js";
import {
  expectSignColor,
  getOffsetPoint,
  publishPanorama,
} from "../support/streetView.js";

const CAFE = {
  id: "cafe",
  name: "<img src=x onerror=console.error(1)>",
  category: "dine",
  color: "red",
  ...getOffsetPoint(20, 0),
};
const BOOKSHOP = { color: "blue", ...getOffsetPoint(20, 10) };
const ACTION_NAMES = [
  "onReady",
  "onImageResult",
  "onViewConeChange",
  "onStep",
  "onOpenListing",
];

/** Copies an export's assets into one directory, as its page expects, and returns the page's path. */
function installAssets(platform) {
  const exportDirectory = getBuildDirectory("release", platform);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(exportDirectory, "metadata.json")),
  );
  return fileMetadata[platform].assets
    .map((asset) => {
      const targetPath = test
        .info()
        .outputPath(`${path.parse(asset.path).name}.${asset.ext}`);
      copyFileSync(path.join(exportDirectory, asset.path), targetPath);
      return targetPath;
    })
    .find((filePath) => filePath.endsWith(".html"));
}

/** Stands in for the native side of the bridge. Returns the list that receives each `[actionName, ...args]`. */
async function openViewerBundle(page, platform, props) {
  const calls = [];
  await page.exposeFunction("postToNative", (json) => {
    const { type, data } = JSON.parse(json);
    if (type === "$$native_action") {
      calls.push([data.actionId, ...data.args]);
    }
  });
  await page.addInitScript(
    (injectedJson) => {
      window.ReactNativeWebView = {
        injectedObjectJson: () => injectedJson,
        postMessage: (json) => window.postToNative(json),
      };
    },
    JSON.stringify({
      EXPO_DOM_HOST_OS: platform,
      initialProps: { names: ACTION_NAMES, props },
    }),
  );
  if (platform === "android") {
    // DOM storage is disabled in Expo's Android WebView.
    await page.addInitScript(() =>
      Object.defineProperty(window, "localStorage", { get: () => null }),
    );
  }
  await page.goto(pathToFileURL(installAssets(platform)).href);
  return calls;
}

function sendProps(page, props) {
  return page.evaluate(
    (data) =>
      window.dispatchEvent(
        new CustomEvent("$$dom_event", { detail: { type: "$$props", data } }),
      ),
    { names: ACTION_NAMES, props },
  );
}

function listLoadedFonts(page) {
  return page.evaluate(() =>
    [...document.fonts]
      .filter(({ status }) => status === "loaded")
      .map(({ family }) => family),
  );
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} viewer bundle shows a street and answers over the bridge`, async ({
    page,
    backend,
  }) => {
    const shops = [CAFE, BOOKSHOP];
    await publishPanorama(backend, {
      point: getOffsetPoint(0, 0),
      heading: 233,
      shops,
    });
    await publishPanorama(backend, {
      point: getOffsetPoint(0, 10),
      heading: 17,
      shops,
    });
    const { images } = await findImageSet(backend, CAFE, 100);
    const [image, nextImage] = images;
    const overlay = {
      imageId: image.id,
      places: listMarkedPlaces(image, [CAFE]),
      arrows: layOutArrows(listSteps(image, images)),
      units: "C",
      fontScale: 1,
      insets: { top: 60, bottom: 120 },
    };

    const calls = await openViewerBundle(page, platform, {
      image,
      overlay,
      defaultView: { heading: 90, pitch: 0 },
    });
    await expectSignColor(page, "red");
    await page.getByRole("button", { name: `${CAFE.name} · 0.02 km` }).tap();
    await page.getByRole("button", { name: "Walk north" }).tap();
    await expect
      .poll(() => calls.filter(([name]) => name !== "onViewConeChange"))
      .toEqual([
        ["onReady"],
        ["onImageResult", image.id, "shown"],
        ["onOpenListing", CAFE.id],
        ["onStep", nextImage.id],
      ]);
    expect(await listLoadedFonts(page)).toEqual(
      expect.arrayContaining(["Figtree_700Bold", "ionicons"]),
    );

    await sendProps(page, { image: nextImage, overlay });
    await expectSignColor(page, "blue");
    await page.evaluate(
      'window._domRefProxy.faceDirection({"heading":116.6,"pitch":0})',
    );
    await expectSignColor(page, "red");
  });
}
