// Buttons for the viewer's gestures: zoom, and look in each direction.

import { StyleSheet, View } from "react-native";

import { PAN_OFFSETS } from "../../constants/street.js";
import { palette } from "../../theme/palette.js";
import { floatingStyle, radii, spacing } from "../../theme/tokens.js";
import IconButton from "../common/IconButton.js";

const PAN_ICONS = {
  left: "caret-back",
  up: "caret-up",
  down: "caret-down",
  right: "caret-forward",
};

export default function LookControls({ viewerRef, onManualTurn }) {
  const handleZoom = (stepCount) => viewerRef.current?.zoomView(stepCount);

  function handlePan(offset) {
    onManualTurn?.();
    viewerRef.current?.panView(offset);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.group}>
        <IconButton label="Zoom in" icon="add" onPress={() => handleZoom(1)} />
        <IconButton
          label="Zoom out"
          icon="remove"
          onPress={() => handleZoom(-1)}
        />
      </View>
      <View style={[styles.group, styles.row]}>
        {Object.entries(PAN_ICONS).map(([direction, icon]) => (
          <IconButton
            key={direction}
            label={`Look ${direction}`}
            icon={icon}
            color={palette.muted}
            onPress={() => handlePan(PAN_OFFSETS[direction])}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    alignItems: "flex-end",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  group: {
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    ...floatingStyle,
  },
  row: { flexDirection: "row" },
});
