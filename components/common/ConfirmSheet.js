// Asks before an action that cannot be undone.

import ActionButton from "./ActionButton.js";
import Sheet from "./Sheet.js";
import Typography from "./Typography.js";

export default function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Typography>{message}</Typography>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel}
        variant="secondary"
        onPress={onCancel}
      />
    </Sheet>
  );
}
