// The visitor's units and notification choices.

import { createPersistedStore } from "./persistedStore.js";

export const useSettingsStore = createPersistedStore({
  name: "settings",
  initialState: { units: "F", notifyDeals: false, notifyEvents: false },
  isValid: ({ units }) => units === "F" || units === "C",
});
