// Whether the server can be reached, from the device's network state and the outcome of each request.

import { create } from "zustand";

import { setApiHandlers } from "../services/apiClient.js";

export const useConnectionStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline) {
  if (isOffline !== useConnectionStore.getState().isOffline) {
    useConnectionStore.setState({ isOffline });
  }
}

setApiHandlers({
  onReachabilityChange: (isReachable) => setOffline(!isReachable),
});
