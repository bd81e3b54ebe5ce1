// Keeps the settings store and the account's profile equal.

import { DEFAULT_PREFERENCES } from "../constants/account.js";
import { enqueueEntry, getPendingPayloads } from "./outboxStore.js";
import { getProfile, useSessionStore } from "./sessionStore.js";
import { useSettingsStore } from "./settingsStore.js";

const PREFERENCE_NAMES = Object.keys(DEFAULT_PREFERENCES);

function pickPreferences(source, names = PREFERENCE_NAMES) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

export function enqueueAllPreferences() {
  return enqueueEntry(
    "preferences",
    pickPreferences(useSettingsStore.getState()),
  );
}

/** Adopts `serverProfile`, except for the preferences that are still in the outbox. */
export function applyServerProfile(serverProfile) {
  const profile = Object.assign(
    {},
    serverProfile,
    ...getPendingPayloads("preferences"),
  );
  // The profile changes first, so that enqueueChangedPreferences finds no difference.
  return Promise.all([
    useSessionStore.save({ profile }),
    useSettingsStore.save(pickPreferences(profile)),
  ]);
}

/** Queues the values of `settings` that differ from the profile. */
export function enqueueChangedPreferences(settings) {
  const profile = getProfile();
  if (!profile) {
    return;
  }
  const changedNames = PREFERENCE_NAMES.filter(
    (name) => settings[name] !== profile[name],
  );
  if (changedNames.length > 0) {
    const changes = pickPreferences(settings, changedNames);
    enqueueEntry("preferences", changes);
    useSessionStore.save({ profile: { ...profile, ...changes } });
  }
}
