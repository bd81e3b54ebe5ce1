// The sync loop: whole lists at launch, then deltas on a timer, on resume and on reconnect.

import { addNetworkStateListener } from "expo-network";

import { SECOND_MS } from "../constants/time.js";
import { runWhileForeground } from "../services/appLifecycle.js";
import { setOffline, useConnectionStore } from "./connectionStore.js";
import { syncGuide } from "./guideStore.js";

// Five seconds under a minute, so that a change is on screen within 60 seconds.
const POLL_INTERVAL_MS = 55 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;

export function startGuidePolling() {
  let hasFullSync = false;

  return runWhileForeground(() => {
    let timer;
    let isStopped = false;
    let failureCount = 0;

    function schedulePoll(delayMs) {
      clearTimeout(timer);
      if (!isStopped) {
        timer = setTimeout(pollGuide, Math.min(delayMs, POLL_INTERVAL_MS));
      }
    }

    async function pollGuide() {
      schedulePoll(POLL_INTERVAL_MS);
      const error = await syncGuide({ isFullSync: !hasFullSync });
      if (error) {
        schedulePoll(FIRST_RETRY_DELAY_MS * 2 ** failureCount);
        failureCount += 1;
      } else {
        hasFullSync = true;
        failureCount = 0;
      }
    }

    const networkSubscription = addNetworkStateListener(({ isConnected }) =>
      isConnected ? schedulePoll(0) : setOffline(true),
    );
    // Any request can change `isOffline`. A poll confirms the outage or catches up after it.
    const unsubscribeConnection = useConnectionStore.subscribe(() =>
      schedulePoll(FIRST_RETRY_DELAY_MS),
    );
    pollGuide();

    return () => {
      isStopped = true;
      clearTimeout(timer);
      networkSubscription.remove();
      unsubscribeConnection();
    };
  });
}
