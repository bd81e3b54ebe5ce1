// A random id for this installation. Only redemptions send it.

import { randomUUID } from "expo-crypto";

import { createPersistedStore } from "./persistedStore.js";

const useDeviceStore = createPersistedStore({
  name: "device",
  initialState: { deviceId: null },
  isValid: ({ deviceId }) => typeof deviceId === "string",
  merge: (storedState) => storedState,
});

export function getOrCreateDeviceId() {
  if (useDeviceStore.getState().deviceId === null) {
    useDeviceStore.save({ deviceId: randomUUID() });
  }
  return useDeviceStore.getState().deviceId;
}
