// What the form asks before a save, and what it reports afterward.

import { CITY_NAME } from "../../constants/city.js";
import { EDITOR_KINDS } from "../../constants/editor.js";
import { hasCoordinates, isInsideCity } from "../geo.js";
import { capitalizeFirst } from "../text.js";
import {
  describeFields,
  listChangedFields,
  toFormValues,
} from "./formValues.js";

const STATUS_RESULTS = {
  draft: "saved as a draft",
  published: "published",
  archived: "archived",
};

/** Returns the ConfirmSheet props for saving `fields` over `storedEntry` (null if new), or null if no confirmation is needed. */
export function getSaveConfirmation(kind, storedEntry, fields) {
  const { noun } = EDITOR_KINDS[kind];
  const wasPublished = storedEntry?.status === "published";
  if (wasPublished && fields.status !== "published") {
    const subject = kind === "listings" ? "listing or its deals" : noun;
    return {
      title: "Take it off the guide?",
      message: `Visitors won't see this ${subject} until you publish it again.`,
      confirmLabel: fields.status === "draft" ? "Save as draft" : "Archive it",
    };
  }

  const isPinPublished =
    wasPublished &&
    storedEntry.lat === fields.lat &&
    storedEntry.lng === fields.lng;
  const isPinOutside = hasCoordinates(fields) && !isInsideCity(fields);
  if (fields.status === "published" && isPinOutside && !isPinPublished) {
    return {
      title: `Publish outside ${CITY_NAME}?`,
      message: `Visitors will see this ${noun} where its pin is, away from the rest of the guide.`,
      confirmLabel: "Publish anyway",
    };
  }
  return null;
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
