// Splits text into search terms, and lists the other spellings that a term stands for.

import { foldText } from "../../../utils/text.js";

export const DIRECTION_ABBREVIATIONS = new Map([
  ["e", "east"],
  ["n", "north"],
  ["s", "south"],
  ["w", "west"],
]);
export const STREET_TYPE_ABBREVIATIONS = new Map([
  ["av", "avenue"],
  ["ave", "avenue"],
  ["blvd", "boulevard"],
  ["cir", "circle"],
  ["ct", "court"],
  ["dr", "drive"],
  ["hwy", "highway"],
  ["ln", "lane"],
  ["pl", "place"],
  ["rd", "road"],
  ["st", "street"],
  ["wy", "way"],
]);
const SYNONYM_PAIRS = [
  ...DIRECTION_ABBREVIATIONS,
  ...STREET_TYPE_ABBREVIATIONS,
  ["bbq", "barbecue"],
  ["centre", "center"],
  ["co", "company"],
  ["harbour", "harbor"],
  ["mt", "mount"],
  ["st", "saint"],
  ["taco", "taqueria"],
  ["theatre", "theater"],
];
const MIN_PLURAL_LENGTH = 4;

export function splitTerms(text) {
  return foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns `text` folded, without spaces or punctuation. */
export function joinTerms(text) {
  return splitTerms(text).join("");
}

/** Returns each two adjacent terms as one, so that "icecream" finds "ice cream". */
export function joinAdjacentTerms(terms) {
  return terms.slice(1).map((term, index) => terms[index] + term);
}

/** Returns `term` with each two adjacent letters swapped, which edit distance counts as two edits. */
export function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) +
      term[index + 1] +
      term[index] +
      term.slice(index + 2),
  );
}

function getSingular(term) {
  return term.length < MIN_PLURAL_LENGTH
    ? term
    : term.replace(/ies$/, "y").replace(/(?<=ch|sh)es$|(?<!s)s$/, "");
}

/** Returns `term`, its singular and its synonyms, all of which count as exact matches. */
export function listEquivalentTerms(term) {
  const synonyms = SYNONYM_PAIRS.filter((pair) =>
    pair.includes(getSingular(term)),
  ).flat();
  return [...new Set([term, getSingular(term), ...synonyms])];
}
