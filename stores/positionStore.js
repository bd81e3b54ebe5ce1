// The device's position, watched only while the app is in the foreground. It is never stored.

import { create } from "zustand";

import { SECOND_MS } from "../constants/time.js";
import { runWhileForeground } from "../services/appLifecycle.js";
import {
  getPositionPermission,
  watchPosition,
} from "../services/positionService";
import { hasMoved } from "../utils/origin.js";

const FIRST_FIX_TIMEOUT_MS = 8 * SECOND_MS;

// `fix` is the latest `{ lat, lng, accuracyMeters, timestampMs }`. `position` follows it without GPS drift.
// `failure` is null, "denied" or "unavailable".
export const usePositionStore = create(() => ({
  fix: null,
  position: null,
  failure: null,
}));

let stopCurrentWatch = null;
let isPrecise = false;

function handlePosition({ coords, timestamp }) {
  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
  usePositionStore.setState(({ position }) => ({
    fix,
    position: position && !hasMoved(position, fix) ? position : fix,
    failure: null,
  }));
}

function handleFailure(failure) {
  usePositionStore.setState(
    failure === "denied" ? { failure, fix: null, position: null } : { failure },
  );
}

function stopWatch() {
  stopCurrentWatch?.();
  stopCurrentWatch = null;
}

/** Starts a new watch, prompting for permission where the system still allows it. */
export function restartPositionWatch() {
  stopWatch();
  const timeout = setTimeout(
    () => handleFailure("unavailable"),
    FIRST_FIX_TIMEOUT_MS,
  );
  const removeWatch = watchPosition({
    isPrecise,
    onPosition(position) {
      clearTimeout(timeout);
      handlePosition(position);
    },
    onFailure(failure) {
      clearTimeout(timeout);
      handleFailure(failure);
    },
  });
  stopCurrentWatch = () => {
    clearTimeout(timeout);
    removeWatch();
  };
}

/** Prompts for permission, unless a watch is running or the visitor has already refused. */
export async function requestPosition() {
  const permission = await getPositionPermission();
  const canPrompt =
    permission === "undetermined" &&
    usePositionStore.getState().failure !== "denied";
  if ((permission === "granted" || canPrompt) && !stopCurrentWatch) {
    restartPositionWatch();
  }
}

/** Switches between one precise fix a second and the standard rate, which saves battery. */
export function setPrecisePosition(shouldBePrecise) {
  isPrecise = shouldBePrecise;
  if (stopCurrentWatch && usePositionStore.getState().failure !== "denied") {
    restartPositionWatch();
  }
}

/** Follows the position whenever permission is already granted. It never prompts. */
export function startPositionTracking() {
  return runWhileForeground(() => {
    let isStopped = false;
    getPositionPermission().then((permission) => {
      if (permission === "denied") {
        handleFailure("denied");
      } else if (permission === "granted" && !isStopped && !stopCurrentWatch) {
        restartPositionWatch();
      }
    });
    return () => {
      isStopped = true;
      stopWatch();
    };
  });
}
