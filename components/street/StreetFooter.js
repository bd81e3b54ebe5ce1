// The image's date and credit, and a list of the steps for those who cannot use the arrows or the inset.

import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../theme/palette.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import {
  describeStreetImage,
  formatAttribution,
  getDirectionName,
} from "../../utils/streetImageText.js";
import IconButton from "../common/IconButton.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import Sheet from "../common/Sheet.js";
import Typography from "../common/Typography.js";

export default function StreetFooter({ image, steps, isStepping, onStep }) {
  const insets = useSafeAreaInsets();
  const [isListOpen, setIsListOpen] = useState(false);

  function handleStep(id) {
    setIsListOpen(false);
    onStep(id);
  }

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <Typography
        variant="caption"
        color={palette.onAccent}
        style={styles.attribution}
      >
        {formatAttribution(image)}
      </Typography>
      <View style={styles.progress}>
        {isStepping && (
          <ActivityIndicator
            color={palette.onAccent}
            aria-label="Loading the next picture"
          />
        )}
      </View>
      {steps.length > 0 && (
        <IconButton
          label="Pictures nearby"
          icon="footsteps-outline"
          color={palette.onAccent}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <Sheet
        isVisible={isListOpen}
        title="Pictures nearby"
        onClose={() => setIsListOpen(false)}
      >
        <RowGroup>
          {steps.map((step) => (
            <ListRow
              key={step.image.id}
              icon="footsteps-outline"
              title={
                step.bearing === null
                  ? "From this spot"
                  : `To the ${getDirectionName(step.bearing)}`
              }
              subtitle={describeStreetImage(step.image)}
              onPress={() => handleStep(step.image.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: palette.text,
  },
  attribution: { flex: 1, paddingVertical: spacing.sm },
  progress: { width: spacing.xl },
});
