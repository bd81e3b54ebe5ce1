// Model-written, approximate geometry of Santa Barbara's downtown grid.
// A row is a hundred-block along State Street: Cabrillo is 0 and Carrillo is 10.
// A column counts blocks from State Street: Anacapa is 1 and Chapala is -1.

import { getDestinationPoint } from "../../utils/geo.js";

const STATE_AND_CARRILLO = { lat: 34.4212, lng: -119.7015 };
const CARRILLO_ROW = 10;
const ROW_BEARING_DEGREES = 312;
const COLUMN_BEARING_DEGREES = 42;
const BLOCK_LENGTH_METERS = 156;
// Downtown house numbers stop near 40 on each block: 1136 State is next to 1200.
const HOUSE_NUMBERS_PER_BLOCK = 40;

export function getGridPoint(row, column) {
  const pointOnState = getDestinationPoint(
    STATE_AND_CARRILLO,
    ROW_BEARING_DEGREES,
    (row - CARRILLO_ROW) * BLOCK_LENGTH_METERS,
  );
  return getDestinationPoint(
    pointOnState,
    COLUMN_BEARING_DEGREES,
    column * BLOCK_LENGTH_METERS,
  );
}

/** Returns both corners of each block from `startBlock` up to `endBlock`, with their house numbers. */
function buildBlockPath(startBlock, endBlock, getCorner) {
  const path = [];
  for (let block = startBlock; block < endBlock; block += 1) {
    const houseNumber = block * 100;
    path.push(
      { ...getCorner(block), houseNumber },
      {
        ...getCorner(block + 1),
        houseNumber: houseNumber + HOUSE_NUMBERS_PER_BLOCK,
      },
    );
  }
  return path;
}

/** Returns the path of a street parallel to State Street. A negative `endRow` runs southeast. */
export function buildColumnPath(column, startRow, endRow) {
  return buildBlockPath(startRow, Math.abs(endRow), (block) =>
    getGridPoint(block * Math.sign(endRow), column),
  );
}

/** Returns the path of a cross street. A negative `endColumn` runs southwest. */
export function buildRowPath(row, startColumn, endColumn) {
  return buildBlockPath(startColumn, Math.abs(endColumn), (block) =>
    getGridPoint(row, block * Math.sign(endColumn)),
  );
}
