// Validates a request body or query against a Zod schema.

import { getFieldErrors } from "../../utils/fieldErrors.js";
import { HttpError } from "./httpError.js";

/** Returns the parsed value. Throws 422 with `fields`, or 400 when `input` is not an object. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = getFieldErrors(result.error);
  const [firstMessage] = Object.values(fields);
  if (!firstMessage) {
    throw new HttpError(400, "The request body must be a JSON object.");
  }
  throw new HttpError(422, firstMessage, { fields });
}
