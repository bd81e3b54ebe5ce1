// Turns comma-separated typing into tags.

import { foldText } from "../text.js";

/** Each part of `text` that a comma ends is added to `tags`, unless it repeats one. The rest is `pendingText`. */
export function applyTagText(tags, text) {
  const parts = text.split(",");
  const pendingText = parts.pop().trimStart();
  const newTags = [...tags];
  for (const part of parts) {
    const foldedPart = foldText(part);
    if (foldedPart && !newTags.some((tag) => foldText(tag) === foldedPart)) {
      newTags.push(part.trim());
    }
  }
  return { tags: newTags, pendingText };
}
