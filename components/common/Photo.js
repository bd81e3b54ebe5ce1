// A photo over a tinted icon, which stays visible when there is no photo or it fails to load.

import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useConnectionStore } from "../../stores/connectionStore.js";
import { tones } from "../../theme/palette.js";
import Icon from "./Icon.js";

export default function Photo({
  url,
  alt = "",
  tone,
  icon,
  iconSize = 32,
  style,
}) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  // A failure is tied to one URL and connection state, so a recycled row or a reconnect tries again.
  const attemptKey = `${isOffline} ${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  return (
    <View style={[styles.frame, { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon} size={iconSize} color={tones[tone].color} />
      {Boolean(url) && failedAttemptKey !== attemptKey && (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel={alt}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
