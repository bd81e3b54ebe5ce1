// The point that AR labels are placed from: a current, smoothed fix, or the virtual origin.

import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { CITY_CENTER } from "../constants/city.js";
import { MINUTE_MS, SECOND_MS } from "../constants/time.js";
import {
  restartPositionWatch,
  setPrecisePosition,
  usePositionStore,
} from "../stores/positionStore.js";
import {
  isFixCoarse,
  isFixCurrent,
  smoothPosition,
} from "../utils/ar/position.js";
import { useOrigin, usePositionRequest } from "./useOrigin.js";

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
// A browser answers a new watch with its current position, but keeps the timestamp while that is unchanged.
const MAX_DELIVERED_FIX_AGE_MS =
  Platform.OS === "web" ? 4 * MINUTE_MS : MAX_FIX_AGE_MS;
// Only Android reports at a fixed interval. Elsewhere, a stationary device needs a new watch for a new fix.
const WATCH_RESTART_DELAY_MS = MAX_FIX_AGE_MS / 2;

/** Calls `onPosition` with each smoothed position, and with null while there is no current fix. */
function watchCurrentPosition(onPosition) {
  let position = null;
  let previousFix = null;
  let timeoutIds = [];

  function clearPosition() {
    position = null;
    onPosition(null);
  }

  function handleFix(fix, maxAgeMs) {
    if (
      fix &&
      isFixCurrent({ fix, previousFix, nowMs: Date.now(), maxAgeMs })
    ) {
      position = smoothPosition(position, fix);
      onPosition(position);
      timeoutIds.forEach(clearTimeout);
      timeoutIds = [
        setTimeout(restartPositionWatch, WATCH_RESTART_DELAY_MS),
        setTimeout(clearPosition, MAX_FIX_AGE_MS),
      ];
    }
  }

  clearPosition();
  handleFix(usePositionStore.getState().fix, MAX_FIX_AGE_MS);
  const unsubscribe = usePositionStore.subscribe(({ fix }, previousState) => {
    if (fix !== previousState.fix) {
      handleFix(fix, MAX_DELIVERED_FIX_AGE_MS);
      previousFix = fix;
    }
  });
  setPrecisePosition(true);

  return () => {
    unsubscribe();
    timeoutIds.forEach(clearTimeout);
    setPrecisePosition(false);
  };
}

/** `fixProblem` is null, "missing" or "coarse". With a problem, `position` is the city center. */
export function useArPosition(isActive) {
  usePositionRequest();
  const origin = useOrigin();
  const [devicePosition, setDevicePosition] = useState(null);
  // Coarse fixes arrive minutes apart, so the latest one counts at any age.
  const isCoarse = usePositionStore(
    ({ fix }) => fix !== null && isFixCoarse(fix),
  );
  const isVirtual =
    origin.mode === "virtual" &&
    (origin.isChosen || ["denied", "far"].includes(origin.notice));

  useEffect(
    () =>
      isActive && !isVirtual
        ? watchCurrentPosition(setDevicePosition)
        : undefined,
    [isActive, isVirtual],
  );

  if (isVirtual) {
    return { position: origin, fixProblem: null };
  }
  if (isCoarse || !devicePosition) {
    return {
      position: CITY_CENTER,
      fixProblem: isCoarse ? "coarse" : "missing",
    };
  }
  return { position: devicePosition, fixProblem: null };
}
