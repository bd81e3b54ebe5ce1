// The visitor's own choice of origin, which survives a restart.

import { createPersistedStore } from "./persistedStore.js";
import { restartPositionWatch } from "./positionStore.js";

function isValidChoice(choice) {
  return (
    choice === null ||
    choice.mode === "device" ||
    (Number.isFinite(choice.lat) && Number.isFinite(choice.lng))
  );
}

export const useOriginStore = createPersistedStore({
  name: "origin",
  initialState: { choice: null },
  isValid: ({ choice }) => isValidChoice(choice),
});

export function setVirtualOrigin({ lat, lng, label = "Dropped pin" }) {
  return useOriginStore.save({ choice: { mode: "virtual", lat, lng, label } });
}

export function returnToDeviceOrigin() {
  restartPositionWatch();
  return useOriginStore.save({ choice: { mode: "device" } });
}

/** Restores the default: the device when it is near the city, otherwise the city center. */
export function clearOriginChoice() {
  return useOriginStore.save({ choice: null });
}
