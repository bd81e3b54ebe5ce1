// Renders the files in `panoramas/`. Run it with Node after changing the scene or the sample shopfronts.

import path from "node:path";

import { addGeotags } from "./geotagging.js";
import { PANORAMA_DIRECTORY } from "./loadSampleStreet.js";
import { renderPanorama } from "./render/rayCaster.js";
import { buildStreetScene } from "./render/streetScene.js";
import {
  getGeographicPoint,
  PANORAMA_WIDTH_PIXELS,
  SAMPLE_SITES,
} from "./sampleWalk.js";

const SUPERSAMPLING_FACTOR = 2;

for (const site of SAMPLE_SITES) {
  for (const camera of site.cameras) {
    const image = await renderPanorama(
      buildStreetScene(site, camera),
      camera,
      PANORAMA_WIDTH_PIXELS * SUPERSAMPLING_FACTOR,
    );
    const fileName = `${camera.name}.webp`;
    const { size } = await addGeotags(image, {
      point: getGeographicPoint(site.junction, camera),
      exifTags: { DateTimeOriginal: "2027:01:08 11:00:00" },
      panoramaTags: { PoseHeadingDegrees: camera.heading },
    })
      .resize(PANORAMA_WIDTH_PIXELS)
      .webp({ quality: 74, effort: 6, smartSubsample: true })
      .toFile(path.join(PANORAMA_DIRECTORY, fileName));
    console.log(`${fileName}: ${size} bytes`);
  }
}
