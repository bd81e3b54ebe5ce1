// Error formats of the sign-in routes: HTML for the pages and OAuth JSON for the token endpoints.

import { renderErrorPage } from "../views/signInPages.js";
import { toHttpError } from "./errorHandler.js";

export function createSignInPageErrorHandler({ logger }) {
  return (error, _request, response, _next) => {
    const { status, message } = toHttpError(error, logger);
    response.status(status).send(renderErrorPage(message));
  };
}

/** expo-auth-session ignores the status and treats any JSON without `error` as a success. */
export function createTokenErrorHandler({ logger }) {
  return (error, _request, response, _next) => {
    const { status, message, errorCode } = toHttpError(error, logger);
    const isTransient = status === 429 || status >= 500;
    const defaultErrorCode = isTransient
      ? "temporarily_unavailable"
      : "invalid_request";
    response.status(status).json({
      error: errorCode ?? defaultErrorCode,
      error_description: message,
    });
  };
}
