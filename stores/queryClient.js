// React Query settings for on-demand requests such as search, routes and the editor's lists.

import { onlineManager, QueryClient } from "@tanstack/react-query";

import { useConnectionStore } from "./connectionStore.js";

onlineManager.setEventListener((setOnline) =>
  useConnectionStore.subscribe(({ isOffline }) => setOnline(!isOffline)),
);

/** Requests fail at once when offline, so that screens can say so, and run again on reconnect. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: "always" },
  },
});
