// The toggle that lets the phone's own motion turn the street viewer.

import { useRef, useState } from "react";

import useDevicePose from "./useDevicePose.js";
import { useIsScreenActive } from "./useIsScreenActive.js";

// Each pose crosses the WebView bridge. The viewer eases between them.
const POSE_INTERVAL_MS = 30;
const FAILURE_MESSAGES = {
  denied: "Allow motion access in your settings to look around this way.",
  unavailable: "This device has no compass. Drag the picture to look around.",
};

export function useMotionLook({ isAvailable, location, onDirection }) {
  const [isRequested, setIsRequested] = useState(false);
  const unreportedMsRef = useRef(0);
  const { status, requestAccess } = useDevicePose({
    isEnabled: useIsScreenActive() && isAvailable && isRequested,
    location,
    onPose({ heading, pitch }, elapsedMs) {
      unreportedMsRef.current += elapsedMs;
      if (unreportedMsRef.current >= POSE_INTERVAL_MS) {
        unreportedMsRef.current = 0;
        onDirection({ heading, pitch });
      }
    },
  });
  const failureMessage =
    isAvailable && isRequested ? FAILURE_MESSAGES[status] : undefined;
  const isOn = isRequested && !failureMessage;

  function toggleMotion() {
    setIsRequested(!isOn);
    if (!isOn) {
      requestAccess();
    }
  }

  return {
    isAvailable,
    isOn,
    failureMessage,
    toggleMotion,
    stopMotion: () => setIsRequested(false),
  };
}
