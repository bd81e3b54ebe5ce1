// The progress bar of an upload. `progress` is 0 to 1; at 1 the server is processing the photo.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Hint from "./Hint.js";

export default function UploadProgress({ name, progress }) {
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${name}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Hint>{progress < 1 ? `Uploading… ${percent}%` : "Preparing…"}</Hint>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.accentTint,
  },
  fill: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
});
