// What the form asks before a save, and what it reports afterward.

import { CITY_NAME } from "../../constants/city.js";
import { EDITOR_KINDS } from "../../constants/editor.js";
import { getCityDate } from "../cityTime.js";
import { capitalizeFirst } from "../text.js";
import { hasEntryEnded } from "./contentRows.js";
import { formatEntryCount } from "./entryText.js";
import {
  describeFields,
  listChangedFields,
  toFormValues,
} from "./formValues.js";
import { isOutsideCity } from "./pinWarnings.js";

const STATUS_RESULTS = {
  draft: "saved as a draft",
  published: "published",
  archived: "archived",
};

/** Returns the ConfirmSheet props for saving `fields` over `storedEntry` (null if new), or null if no confirmation is needed. */
export function getSaveConfirmation(kind, storedEntry, fields, nowMs) {
  const { noun } = EDITOR_KINDS[kind];
  const hasEnded = (entry) =>
    hasEntryEnded(kind, entry, nowMs, getCityDate(nowMs));
  const wasPublished = storedEntry?.status === "published";
  if (wasPublished && fields.status !== "published") {
    const subject = kind === "listings" ? "listing or its deals" : noun;
    return {
      title: "Take it off the guide?",
      message: `Visitors won't see this ${subject} until you publish it again.`,
      confirmLabel: fields.status === "draft" ? "Save as draft" : "Archive it",
    };
  }
  if (fields.status !== "published") {
    return null;
  }

  const hadEnded = wasPublished && hasEnded(storedEntry);
  if (hasEnded(fields) && !hadEnded) {
    return {
      title: `This ${noun} has already ended`,
      message: "Visitors won't see it. Check its dates, and the year.",
      confirmLabel: "Publish anyway",
    };
  }

  const isPinPublished =
    wasPublished &&
    storedEntry.lat === fields.lat &&
    storedEntry.lng === fields.lng;
  if (isOutsideCity(fields) && !isPinPublished) {
    return {
      title: `Publish outside ${CITY_NAME}?`,
      message: `Visitors will see this ${noun} where its pin is, away from the rest of the guide.`,
      confirmLabel: "Publish anyway",
    };
  }
  return null;
}

/** Like `getSaveConfirmation`, for setting `status` on several `entries`. */
export function getBulkConfirmation(entries, status) {
  const publishedCount = entries.filter(
    (entry) => entry.status === "published",
  ).length;
  if (status === "archived" && publishedCount > 0) {
    return {
      title: `Archive ${formatEntryCount(entries.length)}?`,
      message: `This takes ${formatEntryCount(publishedCount)} off the guide. You can publish again at any time.`,
      confirmLabel: "Archive",
    };
  }
  const outsideCount = entries.filter(
    (entry) => entry.status !== "published" && isOutsideCity(entry),
  ).length;
  if (status === "published" && outsideCount > 0) {
    return {
      title: `Publish outside ${CITY_NAME}?`,
      message: `Your selection includes ${formatEntryCount(outsideCount)} with a pin outside the city, marked in the list.`,
      confirmLabel: "Publish anyway",
    };
  }
  return null;
}

/** Counts the conflicts too, because a status filter may hide their rows. Returns "" if there is nothing to report. */
export function describeBulkResult(entryCount, status, failures) {
  const changedCount = entryCount - failures.length;
  const conflictCount = failures.filter(({ current }) => current).length;
  return [
    changedCount > 0 && `${formatEntryCount(changedCount)} ${status}.`,
    conflictCount > 0 &&
      `Skipped ${formatEntryCount(conflictCount)} that someone else changed.`,
  ]
    .filter(Boolean)
    .join(" ");
}

export function describeSave(kind, storedEntry, status) {
  return storedEntry?.status === status
    ? "Changes saved."
    : `${capitalizeFirst(EDITOR_KINDS[kind].noun)} ${STATUS_RESULTS[status]}.`;
}

/** Returns the names of the fields that differ between two entries. Either may be null. */
export function listChangedEntryFields(definition, firstEntry, secondEntry) {
  return listChangedFields(
    toFormValues(definition, firstEntry),
    toFormValues(definition, secondEntry),
  );
}

/** Describes how `currentEntry`, from a 409, differs from the `storedEntry` that the form loaded. */
export function describeConflict(definition, storedEntry, currentEntry) {
  if (!storedEntry) {
    return "An earlier save of yours went through after all.";
  }
  const names = listChangedEntryFields(definition, storedEntry, currentEntry);
  return [
    `Someone saved this ${EDITOR_KINDS[definition.kind].noun} while you were editing.`,
    names.length > 0 &&
      `They changed the ${describeFields(definition, names)}.`,
    currentEntry.status !== storedEntry.status &&
      `It is now ${STATUS_RESULTS[currentEntry.status]}.`,
  ]
    .filter(Boolean)
    .join(" ");
}
