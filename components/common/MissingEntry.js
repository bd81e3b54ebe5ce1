// The whole screen for a link to an entry that is not, or not yet, on the device.

import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { syncGuide, useGuideStore } from "../../stores/guideStore.js";
import FailureView from "./FailureView.js";
import Screen from "./Screen.js";
import StatusView from "./StatusView.js";

export default function MissingEntry() {
  const navigation = useNavigation();
  const hasSynced = useGuideStore((state) => state.hasSynced);
  const syncError = useGuideStore((state) => state.syncError);
  const { isRefreshing, refreshGuide } = useGuideRefresh();

  // A search result or a link can be newer than the last poll. Until `hasSynced`, the launch's own sync checks.
  const [isChecking, setIsChecking] = useState(hasSynced);
  useEffect(() => {
    if (isChecking) {
      syncGuide({ isFullSync: false }).then(() => setIsChecking(false));
    }
  }, [isChecking]);

  function renderStatus() {
    if (hasSynced && !isChecking) {
      return (
        <StatusView
          icon="trail-sign-outline"
          title="No longer available"
          message="This has ended or been taken off the guide."
          action={{
            label: "Explore the guide",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      );
    }
    if (!hasSynced && syncError) {
      return (
        <FailureView
          error={syncError}
          isRetrying={isRefreshing}
          onRetry={refreshGuide}
        />
      );
    }
    return <StatusView isLoading message="Loading the guide…" />;
  }

  return <Screen>{renderStatus()}</Screen>;
}
