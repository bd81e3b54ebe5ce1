// A photo over a tinted icon, which stays visible when there is no photo or it fails to load.

import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useConnectionStore } from "../../stores/connectionStore.js";
import { tones } from "../../theme/palette.js";
import Icon from "./Icon.js";

function ImageLayer({ url, alt = "" }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  // A failure is tied to one URL and connection state, so a recycled row or a reconnect tries again.
  const attemptKey = `${isOffline} ${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  if (failedAttemptKey === attemptKey) {
    return null;
  }
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel={alt}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}

/** `previewUrl` is a smaller, usually cached copy that shows until `url` has loaded. */
export default function Photo({
  url,
  previewUrl,
  alt,
  tone,
  icon,
  iconSize = 32,
  style,
}) {
  return (
    <View style={[styles.frame, { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon} size={iconSize} color={tones[tone].color} />
      {Boolean(previewUrl) && <ImageLayer url={previewUrl} />}
      {Boolean(url) && <ImageLayer url={url} alt={alt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
