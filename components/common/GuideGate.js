// Renders its children once a list has been received, and the loading or failure state before that.

import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { useGuideStore } from "../../stores/guideStore.js";
import FailureView from "./FailureView.js";
import StatusView from "./StatusView.js";

export default function GuideGate({ kind, children }) {
  const isLoaded = useGuideStore((state) => state[kind].syncedAt !== null);
  const syncError = useGuideStore((state) => state.syncError);
  const { isRefreshing, refreshGuide } = useGuideRefresh();

  if (isLoaded) {
    return children;
  }
  if (!syncError) {
    return <StatusView isLoading message="Loading the guide…" />;
  }
  return (
    <FailureView
      error={syncError}
      offlineMessage="Connect once to download the guide. After that it works offline."
      isRetrying={isRefreshing}
      onRetry={refreshGuide}
    />
  );
}
