// Parses a time of day as people type it: "9am", "9:30 p.m.", "930", "17:00", "noon".

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;
const NAMED_TIMES = new Map([
  ["noon", "12:00"],
  ["midnight", "00:00"],
]);

/** Returns "HH:MM" from "00:00" to "24:00", or null if `text` is not a time. */
export function parseTypedTime(text) {
  const compactText = text.toLowerCase().replace(/\s/g, "");
  const match = TIME_PATTERN.exec(compactText);
  if (!match) {
    return NAMED_TIMES.get(compactText) ?? null;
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
