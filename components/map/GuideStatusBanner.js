// Says why the map has no pins: the guide is loading, failed to load or is empty.

import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { useGuideStore } from "../../stores/guideStore.js";
import Banner from "../common/Banner.js";

export default function GuideStatusBanner({ style }) {
  const { items, syncedAt } = useGuideStore((state) => state.listings);
  const syncError = useGuideStore((state) => state.syncError);
  const { refreshGuide } = useGuideRefresh();

  // The map itself reports being offline.
  if (items.length > 0 || syncError?.isOffline) {
    return null;
  }
  if (syncError) {
    return (
      <Banner
        icon="alert-circle"
        message="The places didn't load."
        action={{ label: "Retry", onPress: refreshGuide }}
        style={style}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      message={
        syncedAt ? "No places have been published yet." : "Loading the places…"
      }
      style={style}
    />
  );
}
