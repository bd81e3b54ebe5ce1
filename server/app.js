// Builds the Express app from the dependencies that an entry point hands in.

import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";

import { MAX_JSON_BODY_BYTES } from "../constants/limits.js";
import {
  createErrorHandler,
  rejectUnknownRoute,
} from "./middleware/errorHandler.js";
import { logRequests } from "./middleware/requestLog.js";
import { createContentRouter } from "./routes/contentRoutes.js";
import { createHealthRouter } from "./routes/healthRoutes.js";
import { createPhotoRouter } from "./routes/photoRoutes.js";
import { createLookupRouter } from "./routes/lookupRoutes.js";
import { createRoutingRouter } from "./routes/routingRoutes.js";
import { createStreetImageRouter } from "./routes/streetImageRoutes.js";
import { createAccountRouter } from "./routes/accountRoutes.js";
import { createRedemptionRouter } from "./routes/redemptionRoutes.js";
import { createWeatherRouter } from "./routes/weatherRoutes.js";

/** `dependencies` is `{ settings, logger, models, mailer, forecastFeed, openMapData }`. */
export function createApp(dependencies) {
  const { settings, logger } = dependencies;
  const app = express();
  app.set("trust proxy", settings.trustProxy);
  app.use(logRequests(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(
    "/media",
    cors(),
    express.static(settings.mediaDirectory, {
      immutable: true,
      maxAge: "1y",
      redirect: false,
    }),
  );
  // RFC 9700 forbids CORS on the authorization endpoint.
  app.use(
    cors((request, respond) =>
      respond(null, {
        origin: request.path.startsWith("/auth/authorize")
          ? false
          : settings.webOrigins,
        exposedHeaders: ["ETag"],
        maxAge: 7200,
      }),
    ),
  );
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  app.use(createContentRouter(dependencies));
  app.use(createPhotoRouter(dependencies));
  app.use(createLookupRouter(dependencies));
  app.use(createRoutingRouter());
  app.use(createStreetImageRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createRedemptionRouter(dependencies));
  app.use(createWeatherRouter(dependencies));
  app.use(createHealthRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
