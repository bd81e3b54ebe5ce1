// Tells failures of the database itself from failures of a statement.

const NETWORK_ERROR_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);
// SQLSTATE classes for connection failure, exhausted resources and operator intervention; a read-only standby.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;
// pg gives its own timeouts and disconnections a message but no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

export class DatabaseBusyError extends Error {
  name = "DatabaseBusyError";
}

export function isDatabaseUnavailable(error) {
  return (
    error instanceof DatabaseBusyError ||
    error.severity === "FATAL" ||
    error.syscall === "connect" ||
    NETWORK_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}
