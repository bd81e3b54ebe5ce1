// A failure that is reported in OAuth's `{ error, error_description }` form (RFC 6749, section 5.2).

import { HttpError } from "./httpError.js";

export class OAuthError extends HttpError {
  constructor(errorCode, description) {
    super(400, description);
    this.name = "OAuthError";
    this.errorCode = errorCode;
  }
}
