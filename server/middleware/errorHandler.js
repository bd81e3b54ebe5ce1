// Sends every failure as `{ message, fields? }`.

import { BYTES_PER_KB } from "../../constants/limits.js";
import { isDatabaseUnavailable } from "../models/databaseErrors.js";
import { HttpError } from "../services/httpError.js";

export function rejectUnknownRoute() {
  throw new HttpError(404, "There is nothing at this address.");
}

/** Maps any thrown value to the HttpError to send. Logs those that are not the client's fault. */
export function toHttpError(error, logger) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === "entity.too.large") {
    return new HttpError(
      413,
      `The request is too large. The limit is ${error.limit / BYTES_PER_KB} KB.`,
    );
  }
  if (error.type === "entity.parse.failed") {
    return new HttpError(400, "The request body must be a JSON object.");
  }
  // Express and its body parsers set `status` on the errors that a client causes.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, "The request could not be read.");
  }
  if (isDatabaseUnavailable(error)) {
    logger.warn(
      { code: error.code, reason: error.message },
      "Database unavailable",
    );
    return new HttpError(
      503,
      "The guide is unavailable right now. Please try again shortly.",
    );
  }
  // Only the stack is logged: a database error's other properties can hold row values.
  logger.error({ stack: error.stack }, "Unhandled request error");
  return new HttpError(
    500,
    "Something went wrong on our side. Please try again.",
  );
}

export function createErrorHandler(logger) {
  return (error, _request, response, _next) => {
    const { status, message, details } = toHttpError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(status)
      .type("json")
      .set("Cache-Control", "no-store")
      .json({ message, ...details });
  };
}
