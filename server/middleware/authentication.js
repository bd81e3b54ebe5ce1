// Guards for routes that need a session or an editor. Both set `request.account`.

import { HttpError } from "../services/httpError.js";
import {
  createSessionService,
  createSignedOutError,
} from "../services/sessionService.js";

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

function requireRole(dependencies, allowedRoles) {
  const sessionService = createSessionService(dependencies);

  return async (request, response, next) => {
    const token = request.get("Authorization")?.match(BEARER_PATTERN)?.[1];
    const account = token && (await sessionService.findAccountByToken(token));
    if (!account) {
      response.set("WWW-Authenticate", "Bearer");
      throw createSignedOutError();
    }
    if (!allowedRoles.includes(account.role)) {
      throw new HttpError(403, "Only the guide's editors can do this.");
    }
    request.account = account;
    response.set("Cache-Control", "no-store");
    next();
  };
}

export function requireSession(dependencies) {
  return requireRole(dependencies, ["visitor", "editor"]);
}

export function requireEditor(dependencies) {
  return requireRole(dependencies, ["editor"]);
}
