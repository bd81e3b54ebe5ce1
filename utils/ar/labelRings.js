// Occupancy of the label rows. Each row is a ring of one-degree cells that hold the label covering them.
// A label has a `cellIndex`, a `cellRadius`, a `rank` (lower wins) and a `rowIndex` (null while it has no row).

const CELL_COUNT = 360;
// An empty cell acts as a label with no row that every other label outranks.
const EMPTY_CELL = { rank: Infinity, rowIndex: null };

export function createRings(rowCount) {
  return Array.from({ length: rowCount }, () =>
    new Array(CELL_COUNT).fill(EMPTY_CELL),
  );
}

export function getCellIndex(bearing) {
  return Math.floor(bearing) % CELL_COUNT;
}

export function isCellEmpty(ring, cellIndex) {
  return ring[cellIndex] === EMPTY_CELL;
}

function replaceCells(ring, { cellIndex, cellRadius }, oldValue, newValue) {
  for (let offset = -cellRadius; offset <= cellRadius; offset += 1) {
    const index = (cellIndex + offset + CELL_COUNT) % CELL_COUNT;
    if (ring[index] === oldValue) {
      ring[index] = newValue;
    }
  }
}

export function insertLabel(rings, label, rowIndex) {
  label.rowIndex = rowIndex;
  replaceCells(rings[rowIndex], label, EMPTY_CELL, label);
}

function removeLabel(rings, label) {
  if (label.rowIndex !== null) {
    replaceCells(rings[label.rowIndex], label, label, EMPTY_CELL);
    label.rowIndex = null;
  }
}

/**
 * Inserts `label` into the first free row, or else evicts from the row whose overlapping labels
 * rank worst. It stays without a row if every row has an overlapping label that ranks better.
 */
export function insertIntoBestRow(rings, label) {
  // Three cells find every overlap, because no label is twice as wide as another.
  const { cellIndex, cellRadius } = label;
  const startIndex = (cellIndex - cellRadius + CELL_COUNT) % CELL_COUNT;
  const endIndex = (cellIndex + cellRadius) % CELL_COUNT;
  let worstRank = label.rank;
  let bestRowIndex = null;
  for (let rowIndex = 0; rowIndex < rings.length; rowIndex += 1) {
    const ring = rings[rowIndex];
    const rank = Math.min(
      ring[startIndex].rank,
      ring[cellIndex].rank,
      ring[endIndex].rank,
    );
    if (rank > worstRank) {
      worstRank = rank;
      bestRowIndex = rowIndex;
    }
  }
  if (bestRowIndex !== null) {
    for (const index of [startIndex, cellIndex, endIndex]) {
      removeLabel(rings, rings[bestRowIndex][index]);
    }
    insertLabel(rings, label, bestRowIndex);
  }
}
