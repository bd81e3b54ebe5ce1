// Handles the OAuth token and revocation endpoints.

import { createAuthorizationCodeService } from "../services/authorizationCodeService.js";
import {
  parseOAuthParameters,
  REVOCATION_REQUEST_SCHEMA,
  TOKEN_REQUEST_SCHEMA,
} from "../services/oauthSchemas.js";
import { createSessionService } from "../services/sessionService.js";

export function createTokenController(dependencies) {
  const authorizationCodeService = createAuthorizationCodeService(dependencies);
  const sessionService = createSessionService(dependencies);

  async function exchangeCode(request, response) {
    const parameters = parseOAuthParameters(TOKEN_REQUEST_SCHEMA, request.body);
    const email = await authorizationCodeService.consumeCode({
      code: parameters.code,
      redirectUri: parameters.redirect_uri,
      codeVerifier: parameters.code_verifier,
    });
    const { token, expiresInSeconds } =
      await sessionService.createSession(email);
    response.set("Cache-Control", "no-store");
    response.json({
      access_token: token,
      token_type: "Bearer",
      expires_in: expiresInSeconds,
    });
  }

  /** An unknown token is also a success (RFC 7009, section 2.2). */
  async function revokeToken(request, response) {
    const { token } = parseOAuthParameters(
      REVOCATION_REQUEST_SCHEMA,
      request.body,
    );
    await sessionService.revokeToken(token);
    response.json({});
  }

  return { exchangeCode, revokeToken };
}
