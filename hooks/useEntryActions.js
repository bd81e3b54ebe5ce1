// Saves and deletes the entry of a form. No failure changes what was typed.

import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Keyboard } from "react-native";

import { CONTENT_KINDS } from "../constants/content.js";
import { EDITOR_KINDS } from "../constants/editor.js";
import {
  applyWrite,
  deleteEntry,
  reloadEntries,
  saveEntry,
} from "../stores/editorEntries.js";
import { getEntryTitle } from "../utils/editor/contentRows.js";
import { describeDeletionEffects } from "../utils/editor/deletionEffects.js";
import { mergeFormValues, toFormValues } from "../utils/editor/formValues.js";
import {
  describeConflict,
  describeSave,
  getSaveConfirmation,
  listChangedEntryFields,
} from "../utils/editor/saveMessages.js";
import { capitalizeFirst } from "../utils/text.js";
import { useEntryForm } from "./useEntryForm.js";

async function fetchDeletionMessage(kind, entry) {
  const message = `“${getEntryTitle(kind, entry)}” will be gone for good.`;
  if (kind !== "listings") {
    return message;
  }
  const [deals, events] = await Promise.all(
    ["deals", "events"].map(reloadEntries),
  );
  return `${message} ${describeDeletionEffects(entry.id, { deals, events })}`;
}

/** `initialEntry` is null for a new entry. `onFinish(message)` follows a successful save or deletion. */
export function useEntryActions({
  definition,
  initialEntry,
  requestConfirmation,
  onFinish,
}) {
  const { kind } = definition;
  const { noun } = EDITOR_KINDS[kind];
  const { form, submitForm, showFieldErrors } = useEntryForm(
    definition,
    initialEntry,
  );
  // Every attempt posts the same id, so a retry creates no duplicate.
  const [id] = useState(() => initialEntry?.id ?? randomUUID());
  // The server's version that the form's values are based on.
  const [storedEntry, setStoredEntry] = useState(initialEntry);
  // The status being saved, "delete", or null.
  const [pendingAction, setPendingAction] = useState(null);
  const [failureMessage, setFailureMessage] = useState(null);
  const [conflict, setConflict] = useState(null);

  async function runAction(actionName, action) {
    Keyboard.dismiss();
    setFailureMessage(null);
    setPendingAction(actionName);
    try {
      await action();
    } catch (error) {
      const outcome = actionName === "delete" ? "Not deleted" : "Not saved";
      // This stays on screen after the sign-in that a 401 opens.
      const reason =
        error.status === 401
          ? "Your sign-in had expired. Try again."
          : error.message;
      setFailureMessage(`${outcome}. ${reason}`);
    }
    setPendingAction(null);
  }

  async function handleConflict(currentEntry, fields, baseEntry) {
    await applyWrite(kind, { savedEntries: [currentEntry] });
    // An earlier attempt was stored, but its reply was lost.
    const isAlreadySaved =
      currentEntry.status === fields.status &&
      listChangedEntryFields(definition, currentEntry, fields).length === 0;
    if (isAlreadySaved) {
      onFinish(describeSave(kind, baseEntry, fields.status));
    } else {
      const message = describeConflict(definition, baseEntry, currentEntry);
      setConflict({ currentEntry, status: fields.status, message });
    }
  }

  async function saveFields(fields, baseEntry) {
    const confirmation = getSaveConfirmation(
      kind,
      baseEntry,
      fields,
      Date.now(),
    );
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    try {
      await saveEntry(kind, { ...fields, id, updatedAt: baseEntry?.updatedAt });
      onFinish(describeSave(kind, baseEntry, fields.status));
    } catch (error) {
      if (error.current) {
        await handleConflict(error.current, fields, baseEntry);
      } else if (error.status === 404 && CONTENT_KINDS.includes(kind)) {
        await applyWrite(kind, { deletedId: id });
        setStoredEntry(null);
        setFailureMessage(
          `Someone deleted this ${noun}. Save again to bring it back.`,
        );
      } else if (!showFieldErrors(error.fields)) {
        throw error;
      }
    }
  }

  function saveWithStatus(status, baseEntry = storedEntry) {
    return runAction(status, () =>
      submitForm(status, (fields) => saveFields(fields, baseEntry)),
    );
  }

  function loadRemoteVersion() {
    setConflict(null);
    setStoredEntry(conflict.currentEntry);
    form.reset(toFormValues(definition, conflict.currentEntry));
  }

  function keepLocalEdits() {
    const { currentEntry, status } = conflict;
    const mergedValues = mergeFormValues({
      baseValues: toFormValues(definition, storedEntry ?? currentEntry),
      localValues: form.getValues(),
      remoteValues: toFormValues(definition, currentEntry),
    });
    loadRemoteVersion();
    form.reset(mergedValues, { keepDefaultValues: true });
    // "Save changes" must not republish an entry that another editor took off the guide.
    const isStatusUnedited =
      status === "published" && storedEntry?.status === "published";
    return saveWithStatus(
      isStatusUnedited ? currentEntry.status : status,
      currentEntry,
    );
  }

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: await fetchDeletionMessage(kind, storedEntry),
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteEntry(kind, id);
      onFinish(`${capitalizeFirst(noun)} deleted.`);
    }
  }

  return {
    form,
    storedEntry,
    pendingAction,
    failureMessage,
    conflictMessage: conflict?.message,
    saveWithStatus,
    requestDeletion: () => runAction("delete", confirmAndDelete),
    keepLocalEdits,
    loadRemoteVersion,
    dismissConflict: () => setConflict(null),
  };
}
