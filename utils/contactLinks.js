// Turns a listing's phone number and website into links and labels.

/** An extension is dialed after a pause, which a comma stands for. */
export function getPhoneUrl(phone) {
  const [number, extension] = phone.split(
    /\s*(?:extension|ext\.?|x|#)\s*(?=\d+$)/i,
  );
  return `tel:${number.replace(/[^\da-z+]/gi, "")}${extension ? `,${extension}` : ""}`;
}

/** Shows a US number as "(805) 555-0142", and any other as it was typed. */
export function formatPhone(phone) {
  const match = /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/.exec(
    phone.replace(/[\s().-]/g, ""),
  );
  return match ? `(${match[1]}) ${match[2]}-${match[3]}` : phone;
}

/** Returns the host name without "www.". */
export function formatWebsite(website) {
  return new URL(website).hostname.replace(/^www\./, "");
}
