// Uploads of listing and event photos.

import { Router } from "express";

import { MAX_PHOTO_BYTES } from "../../constants/limits.js";
import { requireEditor } from "../middleware/authentication.js";
import { receivePhoto } from "../middleware/photoUpload.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";
import { createPhotoService } from "../services/photoService.js";

const UPLOADS_PER_MINUTE = 300;

export function createPhotoRouter(dependencies) {
  const photoService = createPhotoService(dependencies);
  return Router().post(
    "/photos",
    limitRequestsPerMinute(UPLOADS_PER_MINUTE),
    requireEditor(dependencies),
    receivePhoto(MAX_PHOTO_BYTES),
    async (request, response) => {
      response
        .status(201)
        .json(await photoService.storePhoto(request.file.buffer));
    },
  );
}
