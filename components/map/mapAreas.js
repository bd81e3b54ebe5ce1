// The parts of the full-screen map that its header, buttons and card leave uncovered.

import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";

const BUTTON_PITCH = MIN_TOUCH_SIZE + spacing.sm;
export const BUTTON_COLUMN_HEIGHT = 4 * BUTTON_PITCH;
const PIN_RADIUS = MIN_TOUCH_SIZE / 2;
// The height of a card that shows a route, which is fitted before the card has grown.
const ROUTE_CARD_HEIGHT = 250;

function getRouteArea({ width, height, clearTop, bottomInset }) {
  const topPadding = clearTop + spacing.xxl;
  const bottomPadding = ROUTE_CARD_HEIGHT + bottomInset + spacing.xxl;
  // Padding must leave the route some room on a short screen.
  const scale = Math.min(1, (0.85 * height) / (topPadding + bottomPadding));
  return {
    left: 48 - width / 2,
    right: width / 2 - 96,
    top: topPadding * scale - height / 2,
    bottom: height / 2 - bottomPadding * scale,
  };
}

function getClearAreas({ width, height, clearTop, clearBottom }) {
  const gap = {
    left: PIN_RADIUS - width / 2,
    right: width / 2 - PIN_RADIUS,
    top: clearTop + PIN_RADIUS - height / 2,
    bottom: clearBottom - PIN_RADIUS - height / 2,
  };
  // The buttons wrap when the gap is too short for two of them.
  const columnCount = clearBottom - clearTop < 2 * BUTTON_PITCH ? 2 : 1;
  return [
    { ...gap, right: gap.right - spacing.sm - columnCount * BUTTON_PITCH },
    { ...gap, bottom: gap.bottom - BUTTON_COLUMN_HEIGHT },
  ];
}

function insetArea({ left, right, top, bottom }) {
  const verticalInset = Math.min(spacing.xl, (bottom - top) / 4);
  return {
    left: left + spacing.xl,
    right: right - spacing.xl,
    top: top + verticalInset,
    bottom: bottom - verticalInset,
  };
}

/**
 * Returns areas as utils/mapCamera.js defines them. `layout.clearTop` and `layout.clearBottom` bound
 * the gap between the header and the card, measured from the top of the map.
 * A pin centered in any of `clearAreas` is fully visible. A hidden one is brought into `pinArea`.
 */
export function getMapAreas(layout) {
  const [areaBesideButtons, areaAboveButtons] = getClearAreas(layout);
  return {
    routeArea: getRouteArea(layout),
    pinArea: insetArea(areaBesideButtons),
    clearAreas: [areaBesideButtons, areaAboveButtons],
  };
}
