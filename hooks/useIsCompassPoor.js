// Whether the system reports poor compass accuracy.

import { useEffect, useState } from "react";

import { watchCompassAccuracy } from "../services/poseSource";
import { usePositionStore } from "../stores/positionStore.js";

// The reported accuracy flickers near its threshold, so "poor" clears only after this long without it.
const COMPASS_RECOVERY_MS = 4000;

export function useIsCompassPoor(isEnabled) {
  const [isCompassPoor, setIsCompassPoor] = useState(false);
  // Phones report accuracy only with location permission, so the watch restarts when a position arrives.
  const hasPosition = usePositionStore((state) => state.position !== null);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let recoveryTimeoutId = null;
    const stopWatching = watchCompassAccuracy(({ isPoor }) => {
      if (isPoor) {
        clearTimeout(recoveryTimeoutId);
        recoveryTimeoutId = null;
        setIsCompassPoor(true);
      } else {
        recoveryTimeoutId ??= setTimeout(
          () => setIsCompassPoor(false),
          COMPASS_RECOVERY_MS,
        );
      }
    });
    return () => {
      clearTimeout(recoveryTimeoutId);
      stopWatching();
    };
  }, [isEnabled, hasPosition]);

  return isEnabled && isCompassPoor;
}
