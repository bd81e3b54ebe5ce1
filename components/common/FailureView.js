// A failed request: "You're offline", or the server's message, with a retry.

import StatusView from "./StatusView.js";

/** Without `error` it shows the offline state. */
export default function FailureView({
  error,
  offlineMessage = "Check your connection and try again.",
  isRetrying,
  onRetry,
}) {
  const action = {
    label: "Try again",
    variant: "secondary",
    isBusy: isRetrying,
    onPress: () => onRetry(),
  };
  if (!error || error.isOffline) {
    return (
      <StatusView
        icon="cloud-offline-outline"
        title="You're offline"
        message={offlineMessage}
        action={action}
      />
    );
  }
  return (
    <StatusView
      icon="alert-circle-outline"
      title="That didn't load"
      message={error.message}
      action={action}
    />
  );
}
