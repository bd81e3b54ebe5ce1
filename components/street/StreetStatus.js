// Street View before it has a picture: loading, or offline with a retry.

import FailureView from "../common/FailureView.js";
import Screen from "../common/Screen.js";
import StatusView from "../common/StatusView.js";

export default function StreetStatus({ hasFailed, onRetry }) {
  return (
    <Screen title="Street View">
      {hasFailed ? (
        <FailureView
          offlineMessage="Street View needs a connection."
          onRetry={onRetry}
        />
      ) : (
        <StatusView isLoading message="Finding the nearest picture…" />
      )}
    </Screen>
  );
}
