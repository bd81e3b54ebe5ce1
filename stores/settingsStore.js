// The visitor's units and notification choices.

import { DEFAULT_PREFERENCES } from "../constants/account.js";
import { createPersistedStore } from "./persistedStore.js";

export const useSettingsStore = createPersistedStore({
  name: "settings",
  initialState: DEFAULT_PREFERENCES,
  isValid: ({ units }) => units === "F" || units === "C",
});
