// Text normalization and wording helpers.

/** Lower-cases `text`, removes accents and apostrophes, and spells "&" as "and". */
export function foldText(text) {
  return text
    .replace(/['’‘ʼʻ`´′＇]/g, "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/&/g, " and ")
    .replace(/\s+/g, " ")
    .trim();
}

export function capitalizeFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1 place" or "2,000 places". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Orders names ignoring case and accents, with numbers by value. One collator is reused: each is slow to build. */
export const compareNames = new Intl.Collator("en-US", {
  numeric: true,
  sensitivity: "base",
}).compare;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
