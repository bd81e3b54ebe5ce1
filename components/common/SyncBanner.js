// Says that the saved guide is on screen because the last update failed.

import { useConnectionStore } from "../../stores/connectionStore.js";
import { useGuideStore } from "../../stores/guideStore.js";
import Banner from "./Banner.js";

export default function SyncBanner({ style }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const hasSyncError = useGuideStore(
    (state) => state.syncError !== null && !state.syncError.isOffline,
  );
  const hasSavedGuide = useGuideStore(
    (state) => state.listings.syncedAt !== null,
  );
  if (!hasSavedGuide) {
    return null;
  }
  if (isOffline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline"
        message="You're offline. Showing the saved guide."
        style={style}
      />
    );
  }
  if (hasSyncError) {
    return (
      <Banner
        tone="neutral"
        icon="alert-circle"
        message="Updates aren't coming through. Showing the saved guide."
        style={style}
      />
    );
  }
  return null;
}
