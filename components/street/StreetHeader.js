// The controls at the top of Street View, and the notice under them.

import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../theme/palette.js";
import { columnStyle, floatingStyle, spacing } from "../../theme/tokens.js";
import BackButton from "../common/BackButton.js";
import Banner from "../common/Banner.js";
import IconButton from "../common/IconButton.js";
import Pill from "../common/Pill.js";

/** `motion` comes from `useMotionLook`, and `notice` holds Banner props. */
export default function StreetHeader({
  title,
  titleHint,
  motion,
  notice,
  onTitlePress,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top + spacing.md }]}>
      <View style={styles.row}>
        <BackButton label="Close Street View" icon="close" isFloating />
        <Pill
          label={title}
          aria-label={`${title}. ${titleHint}`}
          isFloating
          style={styles.title}
          onPress={onTitlePress}
        />
        {motion.isAvailable && (
          <IconButton
            label="Look around by moving your phone"
            role="switch"
            aria-checked={motion.isOn}
            icon={motion.isOn ? "compass" : "compass-outline"}
            color={motion.isOn ? palette.onAccent : palette.text}
            isFloating
            style={motion.isOn && styles.motionOn}
            onPress={motion.toggleMotion}
          />
        )}
      </View>
      {notice && <Banner {...notice} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  row: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" },
  title: { flexShrink: 1, marginRight: "auto" },
  motionOn: { backgroundColor: palette.accent },
  notice: { ...columnStyle, ...floatingStyle },
});
