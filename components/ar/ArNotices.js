// Says where the labels are placed from, and when they cannot be trusted.

import { StyleSheet } from "react-native";

import { useListing } from "../../hooks/useGuide.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import { returnToDeviceOrigin } from "../../stores/originStore.js";
import { palette } from "../../theme/palette.js";
import { isFixPoor } from "../../utils/ar/position.js";
import { hasCoordinates } from "../../utils/geo.js";
import Banner from "../common/Banner.js";
import OriginBanner from "../origin/OriginBanner.js";

const RETURN_ACTION = {
  label: "Return to my location",
  color: palette.text,
  onPress: returnToDeviceOrigin,
};

function OriginNotice({ isPreviewing }) {
  const origin = useOrigin();
  if (isPreviewing) {
    return (
      <Banner
        icon="location"
        message="Until we find you, this is the view from the city center."
      />
    );
  }
  const canReturn = origin.isChosen || origin.notice === "far";
  if (origin.mode === "virtual" && canReturn) {
    return (
      <Banner
        icon="location"
        message={`Virtual · ${origin.label}`}
        action={RETURN_ACTION}
        style={styles.virtual}
      />
    );
  }
  return <OriginBanner />;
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
  isPreviewing,
  isCompassPoor,
}) {
  const target = useListing(targetId);
  const isTargetMissing =
    Boolean(targetId) && !(target && hasCoordinates(target));
  return (
    <>
      {isTargetMissing && <Banner message="That place isn't on the map." />}
      <AccuracyNotice position={position} isCompassPoor={isCompassPoor} />
      <OriginNotice isPreviewing={isPreviewing} />
    </>
  );
}

const styles = StyleSheet.create({
  virtual: { backgroundColor: palette.highlight },
});
