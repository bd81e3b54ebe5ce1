// Suggests subcategories and amenities from those already in use.

import { foldText } from "../text.js";

const MAX_SUGGESTIONS = 6;

/** Returns the distinct non-empty `values`, most frequent first. */
export function rankByFrequency(values) {
  const countByValue = new Map();
  for (const value of values.filter(Boolean)) {
    countByValue.set(value, (countByValue.get(value) ?? 0) + 1);
  }
  return [...countByValue.keys()].sort(
    (first, second) => countByValue.get(second) - countByValue.get(first),
  );
}

/** Returns the first `candidates` that contain `typedText` and are not among `chosenValues`. */
export function filterSuggestions(candidates, typedText, chosenValues) {
  const foldedText = foldText(typedText);
  const excludedValues = chosenValues.map((value) => value.toLowerCase());
  return candidates
    .filter(
      (candidate) =>
        foldText(candidate).includes(foldedText) &&
        !excludedValues.includes(candidate.toLowerCase()),
    )
    .slice(0, MAX_SUGGESTIONS);
}
