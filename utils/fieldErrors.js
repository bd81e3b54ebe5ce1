// Converts a Zod error to the `fields` map that the API sends and forms display.

/** Returns the first message for each top-level field. Issues without a path are left out. */
export function getFieldErrors(zodError) {
  const messageByField = new Map();
  for (const { path, message } of zodError.issues) {
    if (path.length > 0 && !messageByField.has(path[0])) {
      messageByField.set(path[0], message);
    }
  }
  return Object.fromEntries(messageByField);
}
