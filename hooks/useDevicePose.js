// Delivers the rear camera's smoothed pose to a callback on every frame, without rendering.

import { useEffect, useMemo, useRef, useState } from "react";

import { CITY_CENTER } from "../constants/city.js";
import {
  requestOrientationPermission,
  watchOrientation,
} from "../services/poseSource";
import { getCameraPose } from "../utils/ar/pose.js";
import { createOrientationFilter } from "../utils/ar/smoothing.js";
import { getDeclinationDegrees } from "../utils/declination.js";
import useAnimationFrames from "./useAnimationFrames.js";

const FIRST_SAMPLE_TIMEOUT_MS = 3000;

/**
 * Runs the sensors while `isEnabled` and calls `onPose({ heading, pitch, roll }, elapsedMs)`.
 * `location` selects the magnetic declination. The returned `status` is "starting", "active",
 * "prompt" (call `requestAccess` during a tap), "denied" or "unavailable".
 */
export default function useDevicePose({
  isEnabled,
  location = CITY_CENTER,
  onPose,
}) {
  const [status, setStatus] = useState("starting");
  const [requestCount, setRequestCount] = useState(0);
  const readingRef = useRef(null);
  const { lat, lng } = location;
  const declinationDegrees = useMemo(
    () => getDeclinationDegrees({ lat, lng }),
    [lat, lng],
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const filterOrientation = createOrientationFilter();
    let isStopped = false;
    let stopWatching;
    let timeoutId;

    function handleOrientation(sample) {
      if (isStopped) {
        return;
      }
      if (!readingRef.current) {
        setStatus("active");
      }
      readingRef.current = { sample, filterOrientation };
    }

    function handleUnavailable() {
      if (!isStopped && !readingRef.current) {
        setStatus("unavailable");
      }
    }

    requestOrientationPermission().then((permission) => {
      if (isStopped) {
        return;
      }
      if (permission !== "granted") {
        setStatus(permission);
        return;
      }
      timeoutId = setTimeout(handleUnavailable, FIRST_SAMPLE_TIMEOUT_MS);
      stopWatching = watchOrientation({
        onOrientation: handleOrientation,
        onUnavailable: handleUnavailable,
      });
    });

    return () => {
      isStopped = true;
      readingRef.current = null;
      clearTimeout(timeoutId);
      stopWatching?.();
    };
  }, [isEnabled, requestCount]);

  // The filter steps per frame, not per sample: a browser sends no events while the device is still.
  useAnimationFrames(isEnabled && status === "active", (elapsedMs) => {
    if (readingRef.current) {
      const { sample, filterOrientation } = readingRef.current;
      const orientation = filterOrientation(sample, elapsedMs);
      onPose(getCameraPose(orientation, declinationDegrees), elapsedMs);
    }
  });

  async function requestAccess() {
    await requestOrientationPermission();
    setRequestCount((count) => count + 1);
  }

  return { status, requestAccess };
}
