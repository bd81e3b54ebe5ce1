// Per-address request limits. They are generous because a hotel's guests share one address.

import { rateLimit } from "express-rate-limit";

import { MINUTE_MS } from "../../constants/time.js";
import { HttpError } from "../services/httpError.js";

export function limitRequestsPerMinute(limit) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    legacyHeaders: false,
    standardHeaders: true,
    validate: { xForwardedForHeader: false },
    handler: (_request, _response, next) =>
      next(
        new HttpError(
          429,
          `Too many requests: the limit is ${limit} a minute. Try again shortly.`,
        ),
      ),
  });
}
