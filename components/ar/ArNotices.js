// Says where the labels are placed from, and when they cannot be trusted.

import { StyleSheet } from "react-native";

import { CITY_NAME } from "../../constants/city.js";
import { useListing } from "../../hooks/useGuide.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import { returnToDeviceOrigin } from "../../stores/originStore.js";
import { palette } from "../../theme/palette.js";
import { isFixPoor } from "../../utils/ar/position.js";
import { hasCoordinates } from "../../utils/geo.js";
import Banner from "../common/Banner.js";
import { SETTINGS_ACTION } from "./settingsAction.js";

const RETURN_ACTION = {
  label: "Return to my location",
  onPress: returnToDeviceOrigin,
};

function OriginNotice({ isCameraMode, isPreviewing, onMoveTo }) {
  const { mode, label, notice } = useOrigin();
  if (isPreviewing) {
    return (
      <Banner
        icon="location"
        message="Until we know exactly where you are, this is the view from the city center."
      />
    );
  }
  if (mode !== "virtual") {
    return null;
  }
  const noticeActions = {
    denied: SETTINGS_ACTION,
    far: { label: "Move to…", onPress: onMoveTo },
  };
  const action = notice ? noticeActions[notice] : RETURN_ACTION;
  const reasons = {
    denied: isCameraMode
      ? "Location is off, so labels don't match your street."
      : "Location is off.",
    far: `You're far from ${CITY_NAME}.`,
  };
  return (
    <Banner
      icon="location"
      message={
        notice ? `Virtual · ${label}. ${reasons[notice]}` : `Virtual · ${label}`
      }
      action={action && { ...action, color: palette.text }}
      style={styles.virtual}
    />
  );
}

/** At most one accuracy notice shows, so that room remains for labels. */
function AccuracyNotice({ position, isCompassPoor }) {
  if (isCompassPoor) {
    return (
      <Banner
        icon="compass"
        message="The compass is unsure. Move your phone in a figure eight, away from metal."
      />
    );
  }
  return isFixPoor(position) ? (
    <Banner
      icon="locate"
      message="Your location is approximate, so nearby labels may be off."
    />
  ) : null;
}

/** `isPreviewing` means that the city center is used until a fix arrives. */
export default function ArNotices({
  position,
  targetId,
  isCameraMode,
  isPreviewing,
  isCompassPoor,
  onMoveTo,
}) {
  const target = useListing(targetId);
  const isTargetMissing =
    Boolean(targetId) && !(target && hasCoordinates(target));
  return (
    <>
      {isTargetMissing && <Banner message="That place isn't on the map." />}
      <AccuracyNotice position={position} isCompassPoor={isCompassPoor} />
      <OriginNotice
        isCameraMode={isCameraMode}
        isPreviewing={isPreviewing}
        onMoveTo={onMoveTo}
      />
    </>
  );
}

const styles = StyleSheet.create({
  virtual: { backgroundColor: palette.highlight },
});
