// The "You / Virtual" badge, with the buttons that change the origin.

import { StyleSheet, View } from "react-native";

import { useOrigin } from "../../hooks/useOrigin.js";
import { returnToDeviceOrigin } from "../../stores/originStore.js";
import { palette } from "../../theme/palette.js";
import {
  floatingStyle,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "../../theme/tokens.js";
import Icon from "../common/Icon.js";
import IconButton from "../common/IconButton.js";
import Pill from "../common/Pill.js";
import Typography from "../common/Typography.js";
import OriginBanner from "../origin/OriginBanner.js";

/** `isCollapsed` shows only the first row, which leaves room for a route. */
export default function OriginControls({
  leading,
  isCollapsed,
  onMoveTo,
  children,
}) {
  const origin = useOrigin();
  const isVirtual = origin.mode === "virtual";
  const color = isVirtual ? palette.text : palette.onAccent;
  return (
    <>
      <View style={styles.row}>
        {leading}
        <View style={[styles.badge, isVirtual && styles.virtualBadge]}>
          <Icon
            name={isVirtual ? "location" : "navigate"}
            size={16}
            color={color}
          />
          <Typography
            testID="origin-badge"
            variant="smallStrong"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {isVirtual ? `Virtual · ${origin.label}` : "You"}
          </Typography>
          {isVirtual && origin.isChosen && (
            <IconButton
              label="Return to my location"
              icon="close-circle"
              style={styles.clear}
              onPress={returnToDeviceOrigin}
            />
          )}
        </View>
        {leading ? (
          <IconButton
            label="Move to…"
            icon="search"
            isFloating
            onPress={onMoveTo}
          />
        ) : (
          <Pill label="Move to…" isFloating onPress={onMoveTo} />
        )}
      </View>
      {!isCollapsed && (
        <>
          {children}
          <OriginBanner isDismissible style={styles.banner} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    pointerEvents: "box-none",
  },
  badge: {
    ...floatingStyle,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
  virtualBadge: { backgroundColor: palette.highlight },
  label: { flexShrink: 1, marginLeft: 6 },
  clear: { marginLeft: -spacing.xs, marginRight: -spacing.lg },
  banner: {
    ...floatingStyle,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
});
