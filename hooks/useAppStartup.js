// Loads fonts and stored data behind the splash screen, then starts the background tasks.

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { startClock } from "../stores/clockStore.js";
import { startGuidePolling } from "../stores/guidePolling.js";
import { loadCachedGuide } from "../stores/guideStore.js";
import {
  followExternalWrites,
  loadPersistedStores,
} from "../stores/persistedStore.js";
import { startPositionTracking } from "../stores/positionStore.js";
import { loadToken } from "../stores/sessionStore.js";
import { fontAssets } from "../theme/fontAssets.js";

SplashScreen.preventAutoHideAsync();

/** Returns true once the app can render. */
export function useAppStartup() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);
  const isReady = isStorageLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    Promise.all([loadPersistedStores(), loadCachedGuide(), loadToken()]).then(
      () => setIsStorageLoaded(true),
    );
  }, []);

  useEffect(() => {
    if (!isStorageLoaded) {
      return undefined;
    }
    const stopFunctions = [
      followExternalWrites(),
      startClock(),
      startGuidePolling(),
      startPositionTracking(),
    ];
    return () => stopFunctions.forEach((stopTask) => stopTask());
  }, [isStorageLoaded]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
