// Downloads previews before they are shown, so that a failed download never disturbs the current view.

import { SECOND_MS } from "../../../constants/time.js";

const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_PREVIEW_COUNT = 32;

async function downloadPreview(url) {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  const blob = await response.blob();
  // Rejects an error body or a captive portal's page.
  (await createImageBitmap(blob)).close();
  return blob;
}

/** Returns `loadPreview(url)`, which resolves to a Blob. A failure is not cached. */
export function createPreviewLoader() {
  const downloadByUrl = new Map();
  return function loadPreview(url) {
    if (!downloadByUrl.has(url)) {
      const download = downloadPreview(url);
      download.catch(() => downloadByUrl.delete(url));
      downloadByUrl.set(url, download);
    }
    if (downloadByUrl.size > MAX_PREVIEW_COUNT) {
      downloadByUrl.delete(downloadByUrl.keys().next().value);
    }
    return downloadByUrl.get(url);
  };
}

/**
 * Returns `watchDownload(url)`, which calls `onFailure` if that image fails to load. The renderers report
 * no such failure, and the browser shares one download between them and this image.
 */
export function createDownloadWatcher(onFailure) {
  const watchedUrls = new Set();
  return function watchDownload(url, crossOrigin = null) {
    if (!watchedUrls.has(url)) {
      watchedUrls.add(url);
      Object.assign(new Image(), { crossOrigin, onerror: onFailure, src: url });
    }
  };
}
