// Binds a view's transform to the AR frames, so that the view moves without rendering.

import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";

const VALUE_CONFIG = { useNativeDriver: Platform.OS !== "web" };
const DEGREES_TO_ANGLE = {
  inputRange: [0, 360],
  outputRange: ["0deg", "360deg"],
};
const MIN_CHANGE = 0.001;

function createBinding(initialNumbers) {
  const channels = Object.entries(initialNumbers).map(([name, number]) => ({
    name,
    number,
    value: new Animated.Value(number, VALUE_CONFIG),
  }));
  return {
    style: {
      transform: channels.map(({ name, value }) => ({
        [name]: name === "rotate" ? value.interpolate(DEGREES_TO_ANGLE) : value,
      })),
    },
    setNumbers(numbers) {
      for (const channel of channels) {
        if (Math.abs(numbers[channel.name] - channel.number) > MIN_CHANGE) {
          channel.number = numbers[channel.name];
          channel.value.setValue(channel.number);
        }
      }
    },
  };
}

/**
 * Returns a style for an Animated.View. `selectTransform(frame)` returns numbers in transform order,
 * such as `{ translateX, rotate }`, or null to keep the previous ones.
 */
export function useFrameTransform(frameStore, selectTransform) {
  const [binding] = useState(() =>
    createBinding(selectTransform(frameStore.getState())),
  );

  useEffect(() => {
    function applyFrame(frame) {
      const numbers = selectTransform(frame);
      if (numbers) {
        binding.setNumbers(numbers);
      }
    }
    applyFrame(frameStore.getState());
    return frameStore.subscribe(applyFrame);
  }, [binding, frameStore, selectTransform]);

  return binding.style;
}
