// Uploads one picked photo while its component is mounted. Uploads run one at a time, in order.

import { useEffect, useEffectEvent, useState } from "react";

import { MAX_PHOTO_BYTES } from "../constants/limits.js";
import { uploadPhoto } from "../services/photoUpload.js";

// The server refused the file itself.
const PERMANENT_STATUSES = [413, 415, 422];

let uploadQueue = Promise.resolve();

/** Calls `onUploaded(url)` on success. `progress` is 0 to 1. Unmounting cancels the upload. */
export function usePhotoUpload(asset, onUploaded) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);

  const runUpload = useEffectEvent(async (signal) => {
    if (signal.aborted) {
      return;
    }
    const { url } = await uploadPhoto("/photos", asset, {
      maxBytes: MAX_PHOTO_BYTES,
      onProgress: setProgress,
      signal,
    });
    onUploaded(url);
  });

  useEffect(() => {
    const controller = new AbortController();
    uploadQueue = uploadQueue
      .then(() => runUpload(controller.signal))
      .catch(setError);
    return () => controller.abort();
  }, [attemptCount]);

  function retryUpload() {
    setError(null);
    setProgress(0);
    setAttemptCount(attemptCount + 1);
  }

  const isRefused =
    asset.fileSize > MAX_PHOTO_BYTES ||
    PERMANENT_STATUSES.includes(error?.status);
  return {
    progress,
    error,
    canRetry: error !== null && !isRefused,
    retryUpload,
  };
}
