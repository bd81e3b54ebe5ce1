// Label dimensions. Rows are assigned before any label is rendered, so text widths are estimated.

import { memoizeByIdentity } from "../memoize.js";
import { clamp } from "../numbers.js";

export const LABEL_METRICS = {
  padding: 6,
  iconSize: 30,
  nameFontSize: 14,
  nameLineHeight: 16,
  maxNameLineCount: 2,
  detailLineHeight: 16,
  // The list of places shows the same text at the full system size.
  maxFontScale: 1.5,
};
export const LABEL_GAP = 6;
// Free length that a row needs, beyond a label's width, before that label appears.
export const ROW_HYSTERESIS = 8;

const MAX_TEXT_WIDTH = 124;
const MIN_TEXT_WIDTH = 56;
const MIN_TEXT_WIDTH_WITH_HOURS = 94;
const NON_TEXT_WIDTH = LABEL_METRICS.iconSize + 3 * LABEL_METRICS.padding + 4;
const NARROW_CHARACTERS = /[ .,'’!:;|()Ifijlrt-]/g;
const WIDE_CHARACTERS = /[A-HJ-Z&@]/g;
const EXTRA_WIDE_CHARACTERS = /[mwMW\u2E80-\uFFFF]/g;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

/** Returns a slight overestimate of the width of `name` in Figtree Bold. */
const estimateNameWidth = memoizeByIdentity(({ name }) => {
  const widthEm =
    0.6 * name.length -
    0.24 * countMatches(name, NARROW_CHARACTERS) +
    0.12 * countMatches(name, WIDE_CHARACTERS) +
    0.32 * countMatches(name, EXTRA_WIDE_CHARACTERS);
  return widthEm * LABEL_METRICS.nameFontSize;
});

export function getLabelHeight(nameLineCount, fontScale) {
  const { padding, nameLineHeight, detailLineHeight } = LABEL_METRICS;
  return (
    2 * padding +
    (nameLineCount * nameLineHeight + detailLineHeight) * fontScale
  );
}

export function getLabelSize(listing, fontScale) {
  const nameWidth = estimateNameWidth(listing);
  const minTextWidth = listing.hours
    ? MIN_TEXT_WIDTH_WITH_HOURS
    : MIN_TEXT_WIDTH;
  const textWidth = clamp(nameWidth, minTextWidth, MAX_TEXT_WIDTH);
  return {
    width: NON_TEXT_WIDTH + Math.ceil(textWidth * fontScale),
    height: getLabelHeight(
      nameWidth > MAX_TEXT_WIDTH ? LABEL_METRICS.maxNameLineCount : 1,
      fontScale,
    ),
  };
}
