// Slides its children up into place. They take no presses at first, so a double tap cannot reach them.

import { useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";

const SLIDE_DURATION_MS = 300;
const DOUBLE_TAP_WINDOW_MS = 500;
const SLIDE_DISTANCE = 80;

export default function SlideIn({ style, children }) {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [isBlockingPresses, setIsBlockingPresses] = useState(true);

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    }).start();
    const timeout = setTimeout(
      () => setIsBlockingPresses(false),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => clearTimeout(timeout);
  }, [translateY]);

  return (
    <>
      <Animated.View style={[style, { transform: [{ translateY }] }]}>
        {children}
      </Animated.View>
      {isBlockingPresses && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
