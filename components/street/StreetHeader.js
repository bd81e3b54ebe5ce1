// The controls at the top of Street View, and the notice under them.

import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import {
  columnStyle,
  floatingStyle,
  radii,
  spacing,
} from "../../theme/tokens.js";
import { getBearingDegrees, getDistanceMeters } from "../../utils/geo.js";
import { layOutInset } from "../../utils/streetInset.js";
import { isFacingAway } from "../../utils/streetWalk.js";
import { joinDetails } from "../../utils/text.js";
import { formatDistance } from "../../utils/units.js";
import BackButton from "../common/BackButton.js";
import Banner from "../common/Banner.js";
import IconButton from "../common/IconButton.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

function getNotice(walk, motion, listing) {
  if (walk.isOffline) {
    const action = { label: "Try again", onPress: walk.retryLoading };
    return { message: "You're offline", icon: "cloud-offline-outline", action };
  }
  if (motion.failureMessage) {
    return {
      message: motion.failureMessage,
      action: { label: "OK", onPress: motion.stopMotion },
    };
  }
  const { dots } = layOutInset(walk.image, walk.images, listing);
  const hint = dots.length > 0 ? " Tap the map to move." : "";
  if (walk.isPlain) {
    return {
      message: `This device shows still pictures only.${hint}`,
      action: { label: "Try again", onPress: walk.retryViewer },
      tone: "accent",
    };
  }
  if (walk.image.heading === null) {
    return {
      message: `We don't know which way this picture faces.${hint}`,
      tone: "accent",
    };
  }
  if (isFacingAway(walk.image, listing)) {
    return {
      message: `This picture faces away from ${listing.name}.`,
      tone: "accent",
    };
  }
  return null;
}

/** `walk` comes from `useStreetWalk`, and `motion` from `useMotionLook`. */
export default function StreetHeader({
  listing,
  walk,
  motion,
  onLayout,
  onFaceDirection,
  onOpenListing,
}) {
  const insets = useSafeAreaInsets();
  const units = useSettingsStore((state) => state.units);
  const distance = formatDistance(
    getDistanceMeters(walk.image, listing),
    units,
  );
  const canFaceListing =
    walk.hasDirection && !isFacingAway(walk.image, listing);
  const titleHint = canFaceListing ? "Turn to face it" : "Open its page";
  const notice = getNotice(walk, motion, listing);

  function handleTitlePress() {
    if (canFaceListing) {
      motion.stopMotion();
      onFaceDirection({
        heading: getBearingDegrees(walk.image, listing),
        pitch: 0,
      });
    } else {
      onOpenListing(listing.id);
    }
  }

  return (
    <View
      style={[styles.header, { top: insets.top + spacing.md }]}
      onLayout={onLayout}
    >
      <View style={styles.row}>
        <BackButton label="Close Street View" icon="close" isFloating />
        <Touchable
          label={`${joinDetails(listing.name, distance)}. ${titleHint}`}
          style={styles.title}
          onPress={handleTitlePress}
        >
          <Typography
            variant="smallStrong"
            numberOfLines={1}
            style={styles.name}
          >
            {listing.name}
          </Typography>
          <Typography
            variant="small"
            color={palette.muted}
            maxFontSizeMultiplier={1.2}
            style={styles.distance}
          >
            {distance}
          </Typography>
        </Touchable>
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
  title: {
    flexShrink: 1,
    marginRight: "auto",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    ...floatingStyle,
  },
  name: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  motionOn: { backgroundColor: palette.accent },
  notice: { ...columnStyle, ...floatingStyle },
});
