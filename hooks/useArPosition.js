// The point that AR labels are placed from: a current, smoothed fix, or the virtual origin.

import { useEffect, useState } from "react";

import { CITY_CENTER } from "../constants/city.js";
import {
  restartPositionWatch,
  setPrecisePosition,
  usePositionStore,
} from "../stores/positionStore.js";
import {
  isFixCurrent,
  MAX_FIX_AGE_MS,
  smoothPosition,
} from "../utils/ar/position.js";
import { useOrigin, usePositionRequest } from "./useOrigin.js";

// A browser reports only changes, so a visitor who stands still needs a new watch for a new fix.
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

  function handleFix(fix) {
    if (fix && isFixCurrent(fix, previousFix, Date.now())) {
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
  handleFix(usePositionStore.getState().fix);
  const unsubscribe = usePositionStore.subscribe(({ fix }, previousState) => {
    if (fix !== previousState.fix) {
      handleFix(fix);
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

/** While `isLocating`, there is no current fix and `position` is the city center. */
export function useArPosition(isActive) {
  usePositionRequest();
  const origin = useOrigin();
  const [devicePosition, setDevicePosition] = useState(null);
  const isVirtual =
    origin.mode === "virtual" && (origin.isChosen || origin.notice !== null);

  useEffect(
    () =>
      isActive && !isVirtual
        ? watchCurrentPosition(setDevicePosition)
        : undefined,
    [isActive, isVirtual],
  );

  return isVirtual
    ? { position: origin, isLocating: false }
    : {
        position: devicePosition ?? CITY_CENTER,
        isLocating: devicePosition === null,
      };
}
