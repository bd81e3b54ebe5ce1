// Turns a listing's phone number and website into links and labels.

// In order of preference: a US number, a US number spelled with letters, and any other.
export const PHONE_NUMBER_PATTERN = new RegExp(
  [
    /(\+?1\W*)?\d{3}\W*\d{3}\W*\d{4}(?!\d)/,
    /(\+?1\W*)?\d{3}\W*([\dA-Za-z]([-.]| (?=[\dA-Z]{2}))?){6}[\dA-Za-z]+/,
    /\+?\d([^\w,;:/]*\d){2,}/,
  ]
    .map(({ source }) => source)
    .join("|"),
);
const EXTENSION_PATTERN = /^\W*(?:extension|ext|x|#)\W*(\d+)/i;

/** Dials the first number in `phone`, without its labels. An extension is dialed after a pause, which a comma stands for. */
export function getPhoneUrl(phone) {
  const { 0: number, index } = PHONE_NUMBER_PATTERN.exec(phone);
  const extension = EXTENSION_PATTERN.exec(
    phone.slice(index + number.length),
  )?.[1];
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
