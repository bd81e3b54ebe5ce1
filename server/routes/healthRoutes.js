// The health check. A failed query reaches the error handler, which answers 503.

import { Router } from "express";

export function createHealthRouter({ models }) {
  return Router().get("/health", async (_request, response) => {
    await models.content.readClock();
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });
}
