// The parts of the full-screen map that its header, buttons and card leave uncovered.

import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";

const BUTTON_PITCH = MIN_TOUCH_SIZE + spacing.sm;
export const BUTTON_COLUMN_HEIGHT = 4 * BUTTON_PITCH;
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

/**
 * Returns areas as utils/mapCamera.js defines them. `layout.clearTop` and `layout.clearBottom` bound
 * the gap between the header and the card, measured from the top of the map.
 */
export function getMapAreas(layout) {
  return {
    routeArea: getRouteArea(layout),
  };
}
