// The text that Share sends for a listing.

import { formatPostalAddress } from "./postalAddress.js";

export function getShareText({ id, name, address }, webUrl) {
  const link = webUrl && `${webUrl.replace(/\/$/, "")}/listing/${id}`;
  return [name, address && formatPostalAddress(address), link]
    .filter(Boolean)
    .join("\n");
}
