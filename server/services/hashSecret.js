// A keyed hash, so that a copy of the database is not enough to brute-force a six-digit code.

import { createHmac } from "node:crypto";

export function hashSecret(key, parts) {
  return createHmac("sha256", key).update(JSON.stringify(parts)).digest("hex");
}
