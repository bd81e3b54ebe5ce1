// Validates the parameters of the OAuth endpoints and the fields of the sign-in forms.

import { z } from "zod";

import {
  OAUTH_CLIENT_ID,
  SIGN_IN_CODE_LENGTH,
} from "../../constants/account.js";
import { OAuthError } from "./oauthError.js";

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = "Enter an email address like name@example.com.";
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

const ERROR_CODE_BY_PARAMETER = {
  client_id: "invalid_client",
  code_verifier: "invalid_grant",
  grant_type: "unsupported_grant_type",
  response_type: "unsupported_response_type",
};

export const AUTHORIZATION_REQUEST_SCHEMA = z.object({
  response_type: z.literal("code"),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
  state: z
    .string()
    .regex(/^[\x20-\x7e]{0,512}$/)
    .optional(),
});

export const TOKEN_REQUEST_SCHEMA = z.object({
  grant_type: z.literal("authorization_code"),
  client_id: z.literal(OAUTH_CLIENT_ID),
  code: z.string(),
  redirect_uri: z.string(),
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const REVOCATION_REQUEST_SCHEMA = z.object({ token: z.string() });

export const EMAIL_FORM_SCHEMA = z.object({
  email: z
    .string(EMAIL_MESSAGE)
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
    .pipe(z.email(EMAIL_MESSAGE)),
  idempotencyKey: z.string().optional(),
});

export const CODE_FORM_SCHEMA = z.object({
  codeId: z.string("Ask for a new code.").regex(/^[\da-f]{32}$/),
  code: z
    .string(CODE_MESSAGE)
    .overwrite((text) => text.normalize("NFKC").replace(/[\s-]/g, ""))
    .regex(/^\d+$/, CODE_MESSAGE)
    .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
});

/** Returns the parsed parameters, or throws an OAuthError for the first invalid one. */
export function parseOAuthParameters(schema, parameters) {
  const result = schema.safeParse({ ...parameters });
  if (result.success) {
    return result.data;
  }
  const [name] = result.error.issues[0].path;
  if (parameters?.[name] === undefined) {
    throw new OAuthError("invalid_request", `Parameter ${name} is missing.`);
  }
  throw new OAuthError(
    ERROR_CODE_BY_PARAMETER[name] ?? "invalid_request",
    `Parameter ${name} is invalid.`,
  );
}
