// Sign-in, the profile and the bookmarks of an account.

import { Router } from "express";

import { createAccountController } from "../controllers/accountController.js";
import { requireSession } from "../middleware/authentication.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";
import { createSignInRouter } from "./signInRoutes.js";

const REQUESTS_PER_MINUTE = 3000;

export function createAccountRouter(dependencies) {
  const router = Router();
  const controller = createAccountController(dependencies);
  const guards = [
    limitRequestsPerMinute(REQUESTS_PER_MINUTE),
    requireSession(dependencies),
  ];

  router.use("/auth", createSignInRouter(dependencies));
  router.get("/profile", guards, controller.getProfile);
  router.put("/profile", guards, controller.updateProfile);
  router.delete("/profile", guards, controller.deleteAccount);
  router.put("/bookmarks", guards, controller.updateBookmarks);
  return router;
}
