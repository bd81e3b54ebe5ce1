// Asks for the camera once, and notices when a refusal is reversed in the settings.

import { useCallback, useEffect, useState } from "react";

import { SECOND_MS } from "../constants/time.js";
import {
  getCameraStatus,
  getCameraStatusAfterDenial,
  requestCameraPermission,
} from "../services/cameraAccess.js";

/** `status` is "checking", "failed" or a status from cameraAccess.js. */
export function useCameraAccess(isActive) {
  const [status, setStatus] = useState("checking");
  const reportFailure = useCallback(() => setStatus("failed"), []);
  const checkAccess = useCallback(() => setStatus("checking"), []);
  const requestAccess = useCallback(
    () => requestCameraPermission().then(setStatus, reportFailure),
    [reportFailure],
  );

  useEffect(() => {
    if (status === "checking") {
      getCameraStatus().then(setStatus, reportFailure);
    }
  }, [status, reportFailure]);

  // Polled, because a browser's site settings can change while the page stays in the foreground.
  useEffect(() => {
    if (!isActive || !["refused", "denied"].includes(status)) {
      return undefined;
    }
    const intervalId = setInterval(
      () => getCameraStatusAfterDenial().then(setStatus, reportFailure),
      SECOND_MS,
    );
    return () => clearInterval(intervalId);
  }, [isActive, status, reportFailure]);

  return { status, checkAccess, requestAccess, reportFailure };
}
