// The frame of a titled screen: safe areas, keyboard avoidance, the header and a readable column.

import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import {
  useIsTabScreen,
  useScreenInsets,
} from "../../hooks/useScreenInsets.js";
import { palette } from "../../theme/palette.js";
import { columnStyle, MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import BackButton from "./BackButton.js";
import Typography from "./Typography.js";

export default function Screen({ title, trailing, children }) {
  const insets = useScreenInsets();
  const isTab = useIsTabScreen();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role="main"
        style={[
          styles.column,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          {!isTab && <BackButton style={styles.back} />}
          <View style={styles.title}>
            {Boolean(title) && (
              <Typography
                variant="title"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Typography>
            )}
          </View>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, ...columnStyle },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginLeft: "auto",
  },
  back: { marginLeft: -spacing.md },
  // With large text the trailing controls wrap below, so that no word of the title breaks.
  title: { flexGrow: 1, maxWidth: "85%" },
});
