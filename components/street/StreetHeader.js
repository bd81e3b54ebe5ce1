// The controls at the top of Street View, and the notice under them.

import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import { columnStyle, floatingStyle, spacing } from "../../theme/tokens.js";
import { getBearingDegrees, getDistanceMeters } from "../../utils/geo.js";
import { joinDetails } from "../../utils/text.js";
import { formatDistance } from "../../utils/units.js";
import BackButton from "../common/BackButton.js";
import Banner from "../common/Banner.js";
import IconButton from "../common/IconButton.js";
import Pill from "../common/Pill.js";

function getNotice(walk, motion) {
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
  const hint = walk.images.length > 1 ? " Tap the map to move." : "";
  if (walk.isPlain) {
    return {
      message: `This device shows still pictures only.${hint}`,
      tone: "accent",
    };
  }
  if (walk.image.heading === null) {
    return {
      message: `We don't know which way this picture faces.${hint}`,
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
  onFaceDirection,
  onOpenListing,
}) {
  const insets = useSafeAreaInsets();
  const units = useSettingsStore((state) => state.units);
  const title = joinDetails(
    listing.name,
    formatDistance(getDistanceMeters(walk.image, listing), units),
  );
  const titleHint = walk.hasDirection ? "Turn to face it" : "Open its page";
  const notice = getNotice(walk, motion);

  function handleTitlePress() {
    if (walk.hasDirection) {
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
    <View style={[styles.header, { top: insets.top + spacing.md }]}>
      <View style={styles.row}>
        <BackButton label="Close Street View" icon="close" isFloating />
        <Pill
          label={title}
          aria-label={`${title}. ${titleHint}`}
          isFloating
          style={styles.title}
          onPress={handleTitlePress}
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
