// Asks for the camera once, and notices when a refusal is reversed in the settings.

import { useCallback, useEffect, useState } from "react";

import { SECOND_MS } from "../constants/time.js";
import {
  getCameraStatus,
  requestCameraPermission,
} from "../services/cameraAccess.js";

/** `status` is "checking", "failed" or a status of `getCameraStatus`. */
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
    if (!isActive || status !== "denied") {
      return undefined;
    }
    async function pollStatus() {
      if ((await getCameraStatus()) === "granted") {
        setStatus("granted");
      }
    }
    const intervalId = setInterval(pollStatus, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isActive, status]);

  return { status, checkAccess, requestAccess, reportFailure };
}
