// Issues single-use OAuth authorization codes and checks them against PKCE (RFC 7636).

import { createHash, randomBytes } from "node:crypto";

import { MINUTE_MS } from "../../constants/time.js";
import { hashSecret } from "./hashSecret.js";
import { OAuthError } from "./oauthError.js";

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const CODE_LENGTH_BYTES = 32;

function computeCodeChallenge(codeVerifier) {
  return createHash("sha256").update(codeVerifier).digest("base64url");
}

export function createAuthorizationCodeService({ models, settings }) {
  const { codes } = models.accounts;

  async function issueCode({ email, redirectUri, codeChallenge }) {
    const code = randomBytes(CODE_LENGTH_BYTES).toString("base64url");
    await codes.deleteExpiredAuthorizationCodes(new Date());
    await codes.insertAuthorizationCode({
      codeHash: hashSecret(settings.tokenSecret, [code]),
      email,
      redirectUri,
      codeChallenge,
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MS),
    });
    return code;
  }

  /** Returns the verified address. A failed check also consumes `code`. */
  async function consumeCode({ code, redirectUri, codeVerifier }) {
    const row = await codes.deleteAuthorizationCode(
      hashSecret(settings.tokenSecret, [code]),
    );
    if (!row || row.expiresAt.getTime() <= Date.now()) {
      throw new OAuthError(
        "invalid_grant",
        "Parameter code is unknown, used or expired.",
      );
    }
    if (row.redirectUri !== redirectUri) {
      throw new OAuthError(
        "invalid_grant",
        "Parameter redirect_uri does not match the authorization request.",
      );
    }
    if (row.codeChallenge !== computeCodeChallenge(codeVerifier)) {
      throw new OAuthError(
        "invalid_grant",
        "Parameter code_verifier does not match code_challenge.",
      );
    }
    return row.email;
  }

  return { issueCode, consumeCode };
}
