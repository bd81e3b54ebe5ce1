// Directions. The origin travels in the body and is neither stored nor logged.

import { Router } from "express";
import { z } from "zod";

import { LATITUDE_SCHEMA, LONGITUDE_SCHEMA } from "../../utils/fieldSchemas.js";
import { estimateRoute, TRAVEL_MODES } from "../../utils/straightLineRoute.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";
import { parseInput } from "../services/parseInput.js";

const ROUTES_PER_MINUTE = 600;

const POINT_SCHEMA = z.object(
  { lat: LATITUDE_SCHEMA, lng: LONGITUDE_SCHEMA },
  "Give the point as a latitude and a longitude.",
);

const ROUTE_REQUEST_SCHEMA = z.object({
  from: POINT_SCHEMA,
  to: POINT_SCHEMA,
  mode: z.enum(TRAVEL_MODES, "Choose walking or driving."),
});

export function createRoutingRouter() {
  return Router().post(
    "/route",
    limitRequestsPerMinute(ROUTES_PER_MINUTE),
    (request, response) => {
      response.json(
        estimateRoute(parseInput(ROUTE_REQUEST_SCHEMA, request.body)),
      );
    },
  );
}
