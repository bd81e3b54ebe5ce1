// Deal redemptions, which belong to a device and need no session.

import { Router } from "express";

import { createRedemptionController } from "../controllers/redemptionController.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";

const REQUESTS_PER_MINUTE = 600;

export function createRedemptionRouter(dependencies) {
  const { createRedemption } = createRedemptionController(dependencies);
  return Router().post(
    "/redemptions",
    limitRequestsPerMinute(REQUESTS_PER_MINUTE),
    createRedemption,
  );
}
