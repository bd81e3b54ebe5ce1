// Turns a listing's phone number and website into links and labels.

/** An extension is dialed after a pause, which a comma stands for. */
export function getPhoneUrl(phone) {
  const [number, extension] = phone.split(
    /\s*(?:extension|ext\.?|x|#)\s*(?=\d+$)/i,
  );
  return `tel:${number.replace(/[^\da-z+]/gi, "")}${extension ? `,${extension}` : ""}`;
}

/** Returns the host name without "www.". */
export function formatWebsite(website) {
  return new URL(website).hostname.replace(/^www\./, "");
}
