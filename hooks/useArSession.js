// Gets access to the camera and compass, and drives the AR frames from the sensors or from a level pose.

import { useEffect, useState } from "react";

import { createArFrameStore } from "../stores/arFrameStore.js";
import { usePositionStore } from "../stores/positionStore.js";
import useAnimationFrames from "./useAnimationFrames.js";
import { useCameraAccess } from "./useCameraAccess.js";
import useDevicePose from "./useDevicePose.js";
import { useIsCompassPoor } from "./useIsCompassPoor.js";

const LEVEL_POSE = { heading: 0, pitch: 0, roll: 0 };
const CAMERA_PROBLEMS = {
  refused: "cameraRefused",
  denied: "cameraDenied",
  unavailable: "cameraUnavailable",
  failed: "cameraFailed",
};
const COMPASS_PROBLEMS = {
  prompt: "compassPrompt",
  denied: "compassDenied",
  unavailable: "compassUnavailable",
};

export function useArSession({ isActive, isCameraMode }) {
  const [frameStore] = useState(createArFrameStore);
  // Declination depends on where the phone is, also when the origin is virtual.
  const location = usePositionStore((state) => state.position ?? undefined);
  const camera = useCameraAccess(isActive && isCameraMode);
  const cameraProblem = CAMERA_PROBLEMS[camera.status];
  const compass = useDevicePose({
    isEnabled: isActive && isCameraMode && !cameraProblem,
    location,
    onPose: frameStore.advanceFrame,
  });
  const hasAccess = camera.status === "granted" && compass.status === "active";
  const isCompassPoor = useIsCompassPoor(isActive && isCameraMode && hasAccess);
  useAnimationFrames(isActive && !isCameraMode, (elapsedMs) =>
    frameStore.advanceFrame(LEVEL_POSE, elapsedMs),
  );

  // A device with no compass cannot use the camera, so it is never asked for it.
  const shouldRequestCamera =
    camera.status === "prompt" && compass.status === "active";
  const requestCamera = camera.requestAccess;
  useEffect(() => {
    if (shouldRequestCamera) {
      requestCamera();
    }
  }, [shouldRequestCamera, requestCamera]);

  return {
    frameStore,
    hasAccess,
    problem: cameraProblem ?? COMPASS_PROBLEMS[compass.status],
    isCompassPoor,
    retryAccess: cameraProblem ? camera.checkAccess : compass.requestAccess,
    reportCameraFailure: camera.reportFailure,
  };
}
