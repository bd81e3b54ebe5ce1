// The public lookup of street images, and the editor's routes for them.

import { Router } from "express";

import { MAX_STREET_PHOTO_BYTES } from "../../constants/limits.js";
import { createStreetImageController } from "../controllers/streetImageController.js";
import { requireEditor } from "../middleware/authentication.js";
import { receivePhoto } from "../middleware/photoUpload.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";

const REQUESTS_PER_MINUTE = 6000;

export function createStreetImageRouter(dependencies) {
  const controller = createStreetImageController(dependencies);
  const editorGuards = [
    limitRequestsPerMinute(REQUESTS_PER_MINUTE),
    requireEditor(dependencies),
  ];

  return Router()
    .get(
      "/street-images/nearest",
      limitRequestsPerMinute(REQUESTS_PER_MINUTE),
      controller.findNearestImages,
    )
    .post(
      "/street-images",
      editorGuards,
      receivePhoto(MAX_STREET_PHOTO_BYTES),
      controller.uploadImage,
    )
    .put("/street-images/:id", editorGuards, controller.updateImage)
    .delete("/street-images/:id", editorGuards, controller.deleteImage)
    .get("/editor/street-images", editorGuards, controller.listImages)
    .get("/editor/street-images/:id", editorGuards, controller.getImage)
    .post(
      "/editor/street-images/status",
      editorGuards,
      controller.changeStatus,
    );
}
