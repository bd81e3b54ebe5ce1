// The text that Share sends for a listing.

export function getShareText({ id, name, address }, webUrl) {
  const link = webUrl && `${webUrl.replace(/\/$/, "")}/listing/${id}`;
  return [name, address, link].filter(Boolean).join("\n");
}
