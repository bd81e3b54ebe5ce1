// Styles that a label and its stem share.

import { palette, tones } from "../../theme/palette.js";

/** Centers a view in its parent, so that its translation is from the parent's center. */
export function getCenteredStyle(width, height) {
  return {
    position: "absolute",
    left: "50%",
    top: "50%",
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

export function getStemColor({ listing, isTarget }) {
  return isTarget ? palette.accent : tones[listing.category].color;
}

export function getDotStyle(place, size) {
  return {
    ...getCenteredStyle(size, size),
    borderRadius: size / 2,
    borderWidth: 1.5,
    borderColor: palette.card,
    backgroundColor: getStemColor(place),
  };
}
