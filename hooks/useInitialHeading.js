// Without the camera, each new origin starts facing the target or the nearest place.
// Turning the camera off keeps the heading, and turning it on clears the offset.

import { useEffect, useRef } from "react";

import { sortByDistance } from "../utils/ar/places.js";
import { getOriginKey } from "../utils/origin.js";
import { useOrigin } from "./useOrigin.js";

export function useInitialHeading({
  frameStore,
  places,
  isCameraMode,
  isLocating,
}) {
  const originKey = getOriginKey(useOrigin());
  const initializedOriginKeyRef = useRef(null);

  useEffect(() => {
    if (isCameraMode) {
      frameStore.setHeadingOffset(0);
    } else {
      frameStore.setHeadingOffset(frameStore.getState().heading);
    }
  }, [frameStore, isCameraMode]);

  useEffect(() => {
    if (isCameraMode) {
      initializedOriginKeyRef.current = originKey;
    }
    if (initializedOriginKeyRef.current === originKey) {
      return;
    }
    const candidates = sortByDistance(places).filter((place) => !place.isHere);
    const place = candidates.find(({ isTarget }) => isTarget) ?? candidates[0];
    frameStore.setHeadingOffset(place?.bearing ?? 0);
    initializedOriginKeyRef.current = isLocating ? null : originKey;
  }, [frameStore, places, isCameraMode, isLocating, originKey]);
}
