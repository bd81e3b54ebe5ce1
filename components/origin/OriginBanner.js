// Explains why distances are measured from the city center, or from far away.

import { openSettings } from "expo-linking";
import { useState } from "react";
import { Platform } from "react-native";

import { CITY_NAME } from "../../constants/city.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import { clearOriginChoice } from "../../stores/originStore.js";
import { restartPositionWatch } from "../../stores/positionStore.js";
import Banner from "../common/Banner.js";

const NOTICES = {
  denied: {
    message: "Location is off, so distances are from the city center.",
    // A page cannot open the browser's settings.
    action:
      Platform.OS === "web"
        ? undefined
        : { label: "Turn on", onPress: openSettings },
  },
  unavailable: {
    message: "We can't find you, so distances are from the city center.",
    action: { label: "Retry", onPress: restartPositionWatch },
  },
  far: {
    message: `You're far from ${CITY_NAME}, so distances are from the city center.`,
  },
  farByChoice: {
    message: `You're far from ${CITY_NAME}.`,
    action: { label: "Use city center", onPress: clearOriginChoice },
  },
};

export default function OriginBanner({ isDismissible = false, style }) {
  const { notice } = useOrigin();
  const [dismissedNotice, setDismissedNotice] = useState(null);
  if (!notice || notice === dismissedNotice) {
    return null;
  }
  return (
    <Banner
      icon="location"
      style={style}
      onDismiss={isDismissible ? () => setDismissedNotice(notice) : undefined}
      {...NOTICES[notice]}
    />
  );
}
