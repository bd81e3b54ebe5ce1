// The safe-area insets that a screen must apply itself. The tab bar already covers the bottom one.

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useScreenInsets() {
  const { top, bottom } = useSafeAreaInsets();
  return { top, bottom: useIsTabScreen() ? 0 : bottom };
}
