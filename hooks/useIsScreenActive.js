// True while the screen is focused and the app is in the foreground.

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { runWhileForeground } from "../services/appLifecycle.js";

export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(
    () =>
      runWhileForeground(() => {
        setIsForeground(true);
        return () => setIsForeground(false);
      }),
    [],
  );
  return isFocused && isForeground;
}
