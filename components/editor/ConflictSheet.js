// Asks which version to keep after a save was refused as stale. It is visible while it has a `message`.

import { palette } from "../../theme/palette.js";
import ActionButton from "../common/ActionButton.js";
import Sheet from "../common/Sheet.js";
import Typography from "../common/Typography.js";

export default function ConflictSheet({
  message,
  onKeepLocal,
  onLoadRemote,
  onClose,
}) {
  return (
    <Sheet
      isVisible={Boolean(message)}
      title="There's a newer version"
      onClose={onClose}
    >
      <Typography>{message}</Typography>
      <Typography variant="small" color={palette.muted}>
        “Keep mine” saves the fields you changed on top of that version. “Load
        theirs” discards your changes.
      </Typography>
      <ActionButton label="Keep mine" onPress={onKeepLocal} />
      <ActionButton
        label="Load theirs"
        variant="secondary"
        onPress={onLoadRemote}
      />
    </Sheet>
  );
}
