// Fixed UUIDs for sample entries, so that every start addresses the same rows.

import { CONTENT_KINDS } from "../../constants/content.js";

/** `serialNumber` is unique within `kind` and never changes. */
export function getSampleId(kind, serialNumber) {
  const kindIndex = CONTENT_KINDS.indexOf(kind);
  const suffix = String(serialNumber).padStart(12, "0");
  return `5a3b1e00-000${kindIndex}-4000-8000-${suffix}`;
}
