// Draws the sample guide's illustrations by name.

import { COAST_SCENES } from "./coastScenes.js";
import { LIGHTINGS } from "./colors.js";
import { DRINK_SCENES } from "./drinkScenes.js";
import { FOOD_SCENES } from "./foodScenes.js";
import { LANDMARK_SCENES } from "./landmarkScenes.js";
import { LODGING_SCENES } from "./lodgingScenes.js";
import { PARK_SCENES } from "./parkScenes.js";
import { joinShapes } from "./shapes.js";
import { SHOP_SCENES } from "./shopScenes.js";

const SCENES = {
  ...COAST_SCENES,
  ...DRINK_SCENES,
  ...FOOD_SCENES,
  ...LANDMARK_SCENES,
  ...LODGING_SCENES,
  ...PARK_SCENES,
  ...SHOP_SCENES,
};

/** Returns an SVG document. `illustrationName` is "scene/lighting", such as "wharf/sunset". */
export function drawIllustration(illustrationName) {
  const [sceneName, lightingName] = illustrationName.split("/");
  const shapes = SCENES[sceneName](LIGHTINGS[lightingName]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${joinShapes(shapes)}</svg>`;
}
