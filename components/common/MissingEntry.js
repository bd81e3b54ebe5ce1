// The whole screen for a link to an entry that is not, or not yet, on the device.

import { useNavigation } from "@react-navigation/native";

import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { useGuideStore } from "../../stores/guideStore.js";
import FailureView from "./FailureView.js";
import Screen from "./Screen.js";
import StatusView from "./StatusView.js";

export default function MissingEntry() {
  const navigation = useNavigation();
  const hasSynced = useGuideStore((state) => state.hasSynced);
  const syncError = useGuideStore((state) => state.syncError);
  const { isRefreshing, refreshGuide } = useGuideRefresh();

  return (
    <Screen>
      {hasSynced && (
        <StatusView
          icon="trail-sign-outline"
          title="No longer available"
          message="This has ended or been taken off the guide."
          action={{
            label: "Explore the guide",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      )}
      {!hasSynced && syncError && (
        <FailureView
          error={syncError}
          isRetrying={isRefreshing}
          onRetry={refreshGuide}
        />
      )}
      {!hasSynced && !syncError && (
        <StatusView isLoading message="Loading the guide…" />
      )}
    </Screen>
  );
}
