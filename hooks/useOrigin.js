// The active origin, and the distances measured from it.

import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";

import { useOriginStore } from "../stores/originStore.js";
import { requestPosition, usePositionStore } from "../stores/positionStore.js";
import { useSettingsStore } from "../stores/settingsStore.js";
import { getDistanceMeters, hasCoordinates } from "../utils/geo.js";
import { resolveOrigin } from "../utils/origin.js";
import { formatDistance } from "../utils/units.js";

export function useOrigin() {
  const choice = useOriginStore((state) => state.choice);
  const position = usePositionStore((state) => state.position);
  const failure = usePositionStore((state) => state.failure);
  return useMemo(
    () => resolveOrigin({ choice, position, failure }),
    [choice, position, failure],
  );
}

/** Asks for location permission when the screen gains focus, unless the visitor chose a virtual origin. */
export function usePositionRequest() {
  const isVirtual = useOriginStore((state) => state.choice?.mode === "virtual");
  useFocusEffect(
    useCallback(() => {
      if (!isVirtual) {
        requestPosition();
      }
    }, [isVirtual]),
  );
}

/** Returns the distance from the origin to `point` in the visitor's units, or null without coordinates. */
export function useDistanceText(point) {
  const origin = useOrigin();
  const units = useSettingsStore((state) => state.units);
  return hasCoordinates(point)
    ? formatDistance(getDistanceMeters(origin, point), units)
    : null;
}
