// The latest redemption of a deal, and the seconds for which its code is still shown.

import { useCallback, useSyncExternalStore } from "react";

import { useRedemptionsStore } from "../stores/redemptionsStore.js";
import { getRemainingCodeSeconds } from "../utils/deals.js";

// Shorter than a second, so that timer drift never skips a digit.
const TICK_INTERVAL_MS = 250;

export function useDealCode(dealId) {
  const redemption = useRedemptionsStore(({ redemptions }) =>
    redemptions.find((item) => item.dealId === dealId),
  );
  const getRemainingSeconds = useCallback(
    () => getRemainingCodeSeconds(redemption, Date.now()),
    [redemption],
  );
  const subscribeToTicks = useCallback(
    (onTick) => {
      const interval = setInterval(() => {
        if (getRemainingSeconds() === 0) {
          clearInterval(interval);
        }
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [getRemainingSeconds],
  );
  const remainingSeconds = useSyncExternalStore(
    subscribeToTicks,
    getRemainingSeconds,
  );
  return { redemption, remainingSeconds };
}
