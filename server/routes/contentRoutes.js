// The public lists and the editor's routes for listings, events and deals.

import { Router } from "express";

import { CONTENT_KINDS } from "../../constants/content.js";
import { createContentController } from "../controllers/contentController.js";
import { requireEditor } from "../middleware/authentication.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";
import { createContentService } from "../services/contentService.js";

const EDITOR_REQUESTS_PER_MINUTE = 6000;

export function createContentRouter(dependencies) {
  const router = Router();
  const contentService = createContentService(dependencies);
  const editorGuards = [
    limitRequestsPerMinute(EDITOR_REQUESTS_PER_MINUTE),
    requireEditor(dependencies),
  ];

  for (const kind of CONTENT_KINDS) {
    const controller = createContentController(contentService, kind);
    router.get(`/${kind}`, controller.listVisibleEntries);
    router.post(`/${kind}`, editorGuards, controller.createEntry);
    router.put(`/${kind}/:id`, editorGuards, controller.updateEntry);
    router.delete(`/${kind}/:id`, editorGuards, controller.deleteEntry);
    router.get(`/editor/${kind}`, editorGuards, controller.listAllEntries);
    router.get(`/editor/${kind}/:id`, editorGuards, controller.getEntry);
    router.post(
      `/editor/${kind}/status`,
      editorGuards,
      controller.changeStatus,
    );
  }
  return router;
}
