// Validates the OAuth authorization request that each sign-in page carries.

import {
  NATIVE_REDIRECT_URI,
  OAUTH_CLIENT_ID,
  SIGN_IN_PATH,
} from "../../constants/account.js";
import { HttpError } from "../services/httpError.js";
import {
  AUTHORIZATION_REQUEST_SCHEMA,
  parseOAuthParameters,
} from "../services/oauthSchemas.js";

/** Sends `result` and the request's `state` to its validated `redirect_uri`. */
export function redirectToClient(response, { redirect_uri, state }, result) {
  const query = new URLSearchParams(result);
  if (typeof state === "string") {
    query.set("state", state);
  }
  response.redirect(303, `${redirect_uri}?${query}`);
}

/** Reads the query of a GET or the body of a POST, and sets `request.authorization`. */
export function requireAuthorizationRequest({ settings }) {
  const redirectUris = [
    NATIVE_REDIRECT_URI,
    ...settings.webOrigins.map((origin) => `${origin}/${SIGN_IN_PATH}`),
  ];

  return (request, response, next) => {
    const parameters = request.method === "POST" ? request.body : request.query;
    // An unregistered client or redirect_uri must never be redirected to (RFC 6749, section 4.1.2.1).
    if (
      parameters?.client_id !== OAUTH_CLIENT_ID ||
      !redirectUris.includes(parameters.redirect_uri)
    ) {
      throw new HttpError(400, "This sign-in link isn't valid.");
    }
    try {
      request.authorization = parseOAuthParameters(
        AUTHORIZATION_REQUEST_SCHEMA,
        parameters,
      );
    } catch (error) {
      redirectToClient(response, parameters, {
        error: error.errorCode,
        error_description: error.message,
      });
      return;
    }
    next();
  };
}
