// StreetImageryService without a server: it serves the bundled sample panoramas as previews.

import { pathToFileURL } from "node:url";

import {
  getGeographicPoint,
  PANORAMA_WIDTH_PIXELS,
  SAMPLE_CREDIT,
  SAMPLE_SITES,
} from "../../dev/sample/street/sampleWalk.js";
import { getPanoramaLayout } from "../../server/services/street/photoGeometry.js";
import { getDistanceMeters } from "../../utils/geo.js";
import { createStreetGraph } from "../../utils/streetNeighbors.js";

const { kind, geometry } = getPanoramaLayout(
  { width: PANORAMA_WIDTH_PIXELS, height: PANORAMA_WIDTH_PIXELS / 2 },
  { croppedLeft: null, croppedTop: null },
);
const unlinkedImages = SAMPLE_SITES.flatMap(({ junction, cameras }) =>
  cameras.map((camera) => ({
    ...getGeographicPoint(junction, camera),
    id: camera.name,
    kind,
    geometry,
    heading: camera.heading,
    capturedAt: null,
    credit: SAMPLE_CREDIT,
    previewUrl: pathToFileURL(`dev/sample/street/panoramas/${camera.name}.webp`)
      .href,
  })),
);
const { getNeighbors } = createStreetGraph(unlinkedImages);
const images = unlinkedImages.map((image) => ({
  ...image,
  neighbourIds: getNeighbors(image).map(({ id }) => id),
}));

export const localStreetImagery = {
  async nearest(lat, lng, radiusMeters) {
    const getMeters = (image) => getDistanceMeters({ lat, lng }, image);
    const [start] = images
      .filter((image) => getMeters(image) <= radiusMeters)
      .sort((first, second) => getMeters(first) - getMeters(second));
    return start ? { startId: start.id, images } : null;
  },
};
