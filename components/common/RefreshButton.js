// Refreshes the guide in a browser, which has no pull-to-refresh.

import { Platform } from "react-native";

import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { showSnackbar } from "../../stores/snackbarStore.js";
import { palette } from "../../theme/palette.js";
import IconButton from "./IconButton.js";

export default function RefreshButton(buttonProps) {
  const { isRefreshing, refreshGuide } = useGuideRefresh();
  if (Platform.OS !== "web") {
    return null;
  }

  async function handlePress() {
    const error = await refreshGuide();
    showSnackbar(error?.message ?? "The guide is up to date.");
  }

  return (
    <IconButton
      label="Refresh"
      icon="refresh"
      color={palette.accent}
      isDisabled={isRefreshing}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
