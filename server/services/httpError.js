// An expected failure that the error middleware sends as `{ message, ...details }`.

export class HttpError extends Error {
  /** `message` is shown to users. `details` may hold `fields` (name to sentence) or `current`. */
  constructor(status, message, details = {}) {
    super(message);
    this.name = "HttpError";
    this.status = status;
    this.details = details;
  }
}
