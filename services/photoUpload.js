// Uploads a picked photo as multipart form data.

import { BYTES_PER_MB } from "../constants/limits.js";
import { MINUTE_MS, SECOND_MS } from "../constants/time.js";
import { apiClient } from "./apiClient.js";

// A slow upload may take any time, so the timeout restarts on each progress event.
const STALL_TIMEOUT_MS = 30 * SECOND_MS;
const PROCESSING_TIMEOUT_MS = 2 * MINUTE_MS;

function createFormData(asset, fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, value);
  }
  // Only browsers provide `file`. Android rejects a `uri` part that has no `type`.
  const nativePart = {
    uri: asset.uri,
    name: asset.fileName ?? "photo",
    type: asset.mimeType ?? "application/octet-stream",
  };
  formData.append("photo", asset.file ?? nativePart);
  return formData;
}

/** Posts a picked `asset` and the text `fields` to `path`, and returns the reply. `onProgress` receives 0 to 1. */
export async function uploadPhoto(
  path,
  asset,
  { maxBytes, fields = {}, onProgress, signal },
) {
  if (asset.fileSize > maxBytes) {
    throw new Error(`A photo can be up to ${maxBytes / BYTES_PER_MB} MB.`);
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener("abort", abortRequest);
  let timeout = setTimeout(abortRequest, STALL_TIMEOUT_MS);

  function handleProgress({ progress = 0 }) {
    clearTimeout(timeout);
    timeout = setTimeout(
      abortRequest,
      progress < 1 ? STALL_TIMEOUT_MS : PROCESSING_TIMEOUT_MS,
    );
    onProgress(progress);
  }

  try {
    const { data } = await apiClient.post(path, createFormData(asset, fields), {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleProgress,
    });
    return data;
  } catch (error) {
    throw controller.signal.aborted
      ? new Error("The upload stopped. Check your connection and try again.")
      : error;
  } finally {
    clearTimeout(timeout);
  }
}
