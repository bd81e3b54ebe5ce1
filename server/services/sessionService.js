// Issues, verifies and revokes bearer tokens. A token names a session row, so deleting the row ends it.

import { createSecretKey, randomUUID } from "node:crypto";

import jwt from "jsonwebtoken";

import {
  DEFAULT_PREFERENCES,
  SESSION_LIFETIME_DAYS,
} from "../../constants/account.js";
import { DAY_MS, SECOND_MS } from "../../constants/time.js";
import { HttpError } from "./httpError.js";

const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * DAY_MS;
const TOKEN_ALGORITHM = "HS256";

export function createSignedOutError() {
  return new HttpError(401, "Sign in to continue.");
}

export function createSessionService({ models, settings }) {
  // Given a string, jsonwebtoken first tries to parse it as a PEM key on every call.
  const secretKey = createSecretKey(settings.tokenSecret, "utf8");

  /** Returns null if `token` is malformed, forged or expired. */
  function readSessionId(token) {
    try {
      return jwt.verify(token, secretKey, { algorithms: [TOKEN_ALGORITHM] })
        .jti;
    } catch {
      return null;
    }
  }

  /** Creates the account of `email` on its first sign-in. */
  async function createSession(email) {
    const nowMs = Date.now();
    const session = {
      id: randomUUID(),
      expiresAt: new Date(nowMs + SESSION_LIFETIME_MS),
    };
    await models.accounts.deleteExpiredSessions(new Date(nowMs));
    await models.accounts.insertSession(session, {
      id: randomUUID(),
      email,
      ...DEFAULT_PREFERENCES,
    });
    const expiresInSeconds = SESSION_LIFETIME_MS / SECOND_MS;
    const token = jwt.sign({}, secretKey, {
      algorithm: TOKEN_ALGORITHM,
      expiresIn: expiresInSeconds,
      jwtid: session.id,
    });
    return { token, expiresInSeconds };
  }

  /** Returns the account with its current `role`, or null if `token` names no live session. */
  async function findAccountByToken(token) {
    const sessionId = readSessionId(token);
    const account =
      sessionId && (await models.accounts.findBySessionId(sessionId));
    if (!account) {
      return null;
    }
    const isEditor = settings.editorEmails.includes(account.email);
    return { ...account, role: isEditor ? "editor" : "visitor" };
  }

  async function revokeToken(token) {
    const sessionId = readSessionId(token);
    if (sessionId) {
      await models.accounts.deleteSession(sessionId);
    }
  }

  return { createSession, findAccountByToken, revokeToken };
}
