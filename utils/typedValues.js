// Reads values in the forms that people type them. Each parser returns null for unreadable text.

const NAMED_TIMES = new Map([
  ["noon", "12:00"],
  ["midnight", "00:00"],
]);
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/;
// A colon followed by a digit starts a port, as in "example.com:8080".
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const WEBSITE_PATTERN =
  /^https?:\/\/([\w\u00a1-\uffff-]+\.)+[\w\u00a1-\uffff-]+(:\d{1,5})?([/?#]\S*)?$/;

/** Converts "9am", "5:30 p.m.", "1730" or "noon" to "HH:MM", from "00:00" to "24:00". */
export function parseTimeOfDay(text) {
  const normalizedText = text.trim().toLowerCase();
  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) {
    return NAMED_TIMES.get(normalizedText) ?? null;
  }
  const [, hourText, minuteText = "00", meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) {
      return null;
    }
    hour = (hour % 12) + (meridiem === "p" ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, "0")}:${minuteText}`;
  return time <= "24:00" ? time : null;
}

/** Returns an http or https URL. Text without a scheme gets https. */
export function parseWebsite(text) {
  const trimmedText = text.trim();
  const url = SCHEME_PATTERN.test(trimmedText)
    ? trimmedText.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${trimmedText}`;
  return WEBSITE_PATTERN.test(url) ? url : null;
}
