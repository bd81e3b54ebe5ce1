// Selects the places that get a label and assigns each a row, for all 360° at once.
// The result does not depend on the pose, so turning the phone never changes a label's row.

import { getDistanceMeters } from "../geo.js";
import {
  createRings,
  getCellIndex,
  insertIntoBestRow,
  insertLabel,
  isCellEmpty,
} from "./labelRings.js";
import { getLabelSize } from "./labelSize.js";
import { sortByDistance } from "./places.js";
import { getSpannedDegrees } from "./projection.js";

// An existing label ranks as if it were this much nearer, so similar distances do not swap labels.
const EXISTING_DISTANCE_FACTOR = 0.7;
// Position noise stays below this distance, so it never moves a label to another row.
const ROW_CHANGE_DISTANCE_METERS = 10;
const RESET_DISTANCE_METERS = 100;
// About as many as fit in all rows of a phone. The limit bounds the time of a layout.
const NEAREST_CANDIDATE_COUNT = 120;
const SECTOR_DEGREES = 3;
const SECTOR_COUNT = 360 / SECTOR_DEGREES;

function createLabel(place, rank, { view, fontScale }) {
  const { width, height } = getLabelSize(place.listing, fontScale);
  return {
    id: place.listing.id,
    place,
    width,
    height,
    rank: place.isTarget ? 0 : rank,
    cellIndex: getCellIndex(place.bearing),
    cellRadius: Math.floor(getSpannedDegrees(width / 2, view)),
    rowIndex: null,
  };
}

/** Returns the target, then by distance: the nearest places, the nearest in each sector, and `labeledIds`. */
function selectCandidates(places, labeledIds) {
  const distances = new Float64Array(
    places.map((place) => place.distanceMeters),
  );
  const cutoffMeters = distances.sort()[NEAREST_CANDIDATE_COUNT] ?? Infinity;
  const nearestBySector = new Array(SECTOR_COUNT).fill(null);
  const targets = [];
  const candidates = [];
  for (const place of places) {
    if (place.isHere) {
      continue;
    }
    if (place.isTarget) {
      targets.push(place);
    } else if (
      place.distanceMeters <= cutoffMeters ||
      labeledIds.has(place.listing.id)
    ) {
      candidates.push(place);
    } else {
      const sectorIndex = Math.floor(place.bearing / SECTOR_DEGREES);
      const nearest = nearestBySector[sectorIndex];
      if (!nearest || place.distanceMeters < nearest.distanceMeters) {
        nearestBySector[sectorIndex] = place;
      }
    }
  }
  return [
    ...targets,
    ...sortByDistance(candidates.concat(nearestBySector.filter(Boolean))),
  ];
}

/**
 * Returns a layout whose `labels` are `{ id, place, width, height, rowIndex }`, in order of priority.
 * Labels in `previousLayout` keep their row where possible.
 */
export function layOutLabels({ places, position, area, previousLayout }) {
  const movedMeters = previousLayout
    ? getDistanceMeters(previousLayout.position, position)
    : Infinity;
  const canChangeRows = movedMeters >= ROW_CHANGE_DISTANCE_METERS;
  const previousLabels =
    movedMeters < RESET_DISTANCE_METERS ? previousLayout.labels : [];
  const previousRowIndexes = new Map(
    previousLabels.map((label) => [label.id, label.rowIndex]),
  );
  // Until rows can change, a label that loses its row stays hidden instead of taking another.
  const lockedIds = new Set(canChangeRows ? [] : previousLayout.evictedIds);
  const rings = createRings(area.rowCount);

  const labels = selectCandidates(places, previousRowIndexes).map((place) => {
    const rowIndex = previousRowIndexes.get(place.listing.id);
    if (rowIndex === undefined || rowIndex >= area.rowCount) {
      return createLabel(place, place.distanceMeters, area);
    }
    const label = createLabel(
      place,
      place.distanceMeters * EXISTING_DISTANCE_FACTOR,
      area,
    );
    if (!canChangeRows) {
      lockedIds.add(label.id);
    }
    if (!canChangeRows || isCellEmpty(rings[rowIndex], label.cellIndex)) {
      insertLabel(rings, label, rowIndex);
    }
    return label;
  });

  for (const label of labels) {
    if (label.rowIndex === null && !lockedIds.has(label.id)) {
      insertIntoBestRow(rings, label);
    }
  }

  const placedLabels = labels.filter((label) => label.rowIndex !== null);
  placedLabels.forEach((label) => lockedIds.delete(label.id));
  return {
    position: canChangeRows ? position : previousLayout.position,
    evictedIds: [...lockedIds],
    labels: placedLabels.sort((first, second) => first.rank - second.rank),
  };
}
