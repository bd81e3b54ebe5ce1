// Request handlers for street images.

import { z } from "zod";

import { STREET_SEARCH_RADIUS_METERS } from "../../constants/street.js";
import {
  allowBlank,
  allowNumericText,
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
} from "../../utils/fieldSchemas.js";
import { STATUS_CHANGE_SCHEMA } from "../services/editorRequestSchemas.js";
import { parseInput } from "../services/parseInput.js";
import { findImageSet } from "../services/street/imageSet.js";
import { createStreetImageService } from "../services/street/streetImageService.js";

const MAX_RADIUS_METERS = 1000;

const NEAREST_QUERY_SCHEMA = z.object({
  lat: LATITUDE_SCHEMA,
  lng: LONGITUDE_SCHEMA,
  radius: allowBlank(
    allowNumericText(
      z
        .number(
          `The radius must be a number of meters from 0 to ${MAX_RADIUS_METERS}.`,
        )
        .min(0)
        .max(MAX_RADIUS_METERS),
    ),
    STREET_SEARCH_RADIUS_METERS,
  ),
});

export function createStreetImageController(dependencies) {
  const service = createStreetImageService(dependencies);

  return {
    async findNearestImages(request, response) {
      const { radius, ...point } = parseInput(
        NEAREST_QUERY_SCHEMA,
        request.query,
      );
      const imageSet = await findImageSet(dependencies, point, radius);
      response.set("Cache-Control", "no-cache").json({ imageSet });
    },

    async listImages(_request, response) {
      const items = await service.listImages();
      response.set("Cache-Control", "private, no-cache").json({ items });
    },

    async getImage({ params }, response) {
      response.json(await service.getImage(params.id));
    },

    async uploadImage({ file, body }, response) {
      const { image, isCreated } = await service.uploadImage(file.buffer, body);
      response.status(isCreated ? 201 : 200).json(image);
    },

    async updateImage({ params, body }, response) {
      response.json(await service.updateImage(params.id, body));
    },

    async deleteImage({ params }, response) {
      await service.deleteImage(params.id);
      response.status(204).end();
    },

    async changeStatus({ body }, response) {
      const { entries, status } = parseInput(STATUS_CHANGE_SCHEMA, body);
      response.json(await service.changeStatus(entries, status));
    },
  };
}
