// Guards for routes that need a session or an editor.

import { HttpError } from "../services/httpError.js";

export function requireSession() {
  return () => {
    throw new HttpError(401, "Sign in to continue.");
  };
}

export const requireEditor = requireSession;
