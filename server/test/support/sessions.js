// Creates a real session without the sign-in pages.

import { randomUUID } from "node:crypto";

import { createSessionService } from "../../services/sessionService.js";

/** `backend` needs `models` and `settings.tokenSecret`. `email` must be lower case. */
export async function createSessionToken(backend, email) {
  const { token } = await createSessionService(backend).createSession(email);
  return token;
}

export function createUniqueEmail() {
  return `${randomUUID()}@paseo.example`;
}
