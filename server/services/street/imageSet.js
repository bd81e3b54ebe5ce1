// Finds the published image nearest to a point, and the images that are a few steps from it.

import { getDistanceMeters } from "../../../utils/geo.js";
import {
  createStreetGraph,
  LINK_CONTEXT_METERS,
} from "../../../utils/streetNeighbors.js";
import { toPublicImage } from "./streetImageViews.js";

const SET_RADIUS_METERS = 60;
const MAX_SET_SIZE = 40;
const MAX_CONTEXT_SIZE = 400;
// The index measures approximately; the haversine distance decides.
const INDEX_MARGIN_METERS = 1;

/** Returns `{ startId, images }` or null. `neighbourIds` at the edge of the set may lead outside it. */
export async function findImageSet({ models, settings }, point, radiusMeters) {
  const [nearestRow] = await models.streetImages.listPublishedNear(
    point,
    radiusMeters + INDEX_MARGIN_METERS,
    1,
  );
  if (!nearestRow || getDistanceMeters(point, nearestRow) > radiusMeters) {
    return null;
  }
  const nearbyRows = await models.streetImages.listPublishedNear(
    nearestRow,
    SET_RADIUS_METERS + LINK_CONTEXT_METERS + INDEX_MARGIN_METERS,
    MAX_CONTEXT_SIZE,
  );
  // An editor may have changed `nearestRow` between the two queries.
  const rows = [
    nearestRow,
    ...nearbyRows.filter(({ id }) => id !== nearestRow.id),
  ];

  const graph = createStreetGraph(rows);
  const startRow = graph.getPrimaryImage(nearestRow);
  const memberRows = new Set([
    startRow,
    ...graph.getNeighbors(startRow),
    ...rows.filter((row, index) => {
      const meters = getDistanceMeters(startRow, row);
      return (
        meters === 0 || (index < MAX_SET_SIZE && meters <= SET_RADIUS_METERS)
      );
    }),
  ]);
  return {
    startId: startRow.id,
    images: [...memberRows].map((row) => ({
      ...toPublicImage(row, settings),
      neighbourIds: graph.getNeighbors(row).map(({ id }) => id),
    })),
  };
}
