// The stored weather. A missing or stale snapshot is requested at once, then each minute and on reconnect.

import { useEffect } from "react";

import { useClockStore } from "../stores/clockStore.js";
import { useConnectionStore } from "../stores/connectionStore.js";
import {
  refreshWeather,
  useWeatherRequestStore,
  useWeatherStore,
} from "../stores/weatherStore.js";
import { isSnapshotStale } from "../utils/weather.js";

export function useWeather() {
  const { snapshot, clockSkewMs } = useWeatherStore();
  const { isPending, error } = useWeatherRequestStore();
  const nowMs = useClockStore((state) => state.nowMs);
  const isStale = !snapshot || isSnapshotStale(snapshot, nowMs - clockSkewMs);

  useEffect(() => {
    if (!isStale) {
      return undefined;
    }
    refreshWeather();
    // Only one reconnect a minute counts: a failing request itself sets `isOffline`, which would loop.
    const unsubscribe = useConnectionStore.subscribe(({ isOffline }) => {
      if (!isOffline) {
        unsubscribe();
        refreshWeather();
      }
    });
    return unsubscribe;
  }, [isStale, nowMs]);

  return { snapshot, isStale, isPending, error };
}
