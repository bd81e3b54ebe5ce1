// Slides its children up into place. They take no presses meanwhile, so a double tap cannot reach them.

import { useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";

const SLIDE_DURATION_MS = 300;
const SLIDE_DISTANCE = 80;

export default function SlideIn({ style, children }) {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [isSliding, setIsSliding] = useState(true);

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    }).start();
    const timeout = setTimeout(() => setIsSliding(false), SLIDE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [translateY]);

  return (
    <>
      <Animated.View style={[style, { transform: [{ translateY }] }]}>
        {children}
      </Animated.View>
      {isSliding && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
