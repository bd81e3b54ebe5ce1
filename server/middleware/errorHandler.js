// Sends every failure as `{ message, fields? }`.

import { HttpError } from "../services/httpError.js";

export function rejectUnknownRoute() {
  throw new HttpError(404, "There is nothing at this address.");
}

export function createErrorHandler(logger) {
  return (error, _request, response, _next) => {
    if (error instanceof HttpError) {
      response
        .status(error.status)
        .json({ message: error.message, ...error.details });
      return;
    }
    logger.error({ stack: error.stack }, "Unhandled request error");
    response
      .status(500)
      .json({ message: "Something went wrong on our side. Please try again." });
  };
}
