// Per-address request limits. They are generous because a hotel's guests share one address.

import { rateLimit } from "express-rate-limit";

import { MINUTE_MS } from "../../constants/time.js";

export function limitRequestsPerMinute(limit) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    legacyHeaders: false,
    standardHeaders: true,
    validate: { xForwardedForHeader: false },
    message: {
      message: `Too many requests: the limit is ${limit} a minute. Try again shortly.`,
    },
  });
}
