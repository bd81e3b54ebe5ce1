// Without the camera, starts the view facing the target or the nearest place. With it, starts uncorrected.

import { useEffect, useEffectEvent } from "react";

import { sortByDistance } from "../utils/ar/places.js";
import { getOriginKey } from "../utils/origin.js";
import { useOrigin } from "./useOrigin.js";

export function useInitialHeading({ frameStore, places, isCameraMode }) {
  const originKey = getOriginKey(useOrigin());
  const canFacePlace = !isCameraMode && places.length > 0;

  const faceFirstPlace = useEffectEvent(() => {
    const candidates = sortByDistance(places).filter((place) => !place.isHere);
    const place = candidates.find(({ isTarget }) => isTarget) ?? candidates[0];
    frameStore.setHeadingOffset(place?.bearing ?? 0);
  });

  useEffect(() => {
    if (canFacePlace) {
      faceFirstPlace();
    }
  }, [canFacePlace, originKey]);

  useEffect(() => {
    if (isCameraMode) {
      frameStore.setHeadingOffset(0);
    }
  }, [frameStore, isCameraMode]);
}
