// Builds the link that opens directions in the device's own maps app.

import { Platform } from "react-native";

function formatPoint({ lat, lng }) {
  return `${lat},${lng}`;
}

/** The maps app starts from the device's position unless the visitor chose a virtual origin. */
export function getMapsUrl({ origin, destination, mode }) {
  const start =
    origin.mode === "virtual" && origin.isChosen ? formatPoint(origin) : null;
  const end = formatPoint(destination);
  if (Platform.OS === "ios") {
    return `https://maps.apple.com/?daddr=${end}&dirflg=${mode === "walking" ? "w" : "d"}${start ? `&saddr=${start}` : ""}`;
  }
  return `https://www.google.com/maps/dir/?api=1&destination=${end}&travelmode=${mode}${start ? `&origin=${start}` : ""}`;
}
