// The full-screen map's camera. It moves for a new origin or route, never for a poll or the device's movement.

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { DISTRICT_ZOOM, MAX_ROUTE_ZOOM } from "../constants/mapLayers.js";
import { getFittedCamera } from "../utils/mapCamera.js";
import { getOriginKey } from "../utils/origin.js";

/**
 * - `measureAreas()` returns `{ routeArea }` once `hasLayout` is true.
 */
export function useMapCamera({
  origin,
  selectedPin,
  hasRoute,
  hasLayout,
  measureAreas,
}) {
  const isFocused = useIsFocused();
  const originKey = getOriginKey(origin);
  const selectedId = selectedPin?.id;
  const routeId = hasRoute ? selectedId : undefined;

  const [camera, setCamera] = useState({ center: origin, zoom: DISTRICT_ZOOM });
  const previousInputsRef = useRef({ originKey });

  function getOriginCamera() {
    if (!hasRoute) {
      return { center: origin, zoom: DISTRICT_ZOOM };
    }
    return getFittedCamera({
      from: origin,
      to: selectedPin,
      area: measureAreas().routeArea,
      maxZoom: MAX_ROUTE_ZOOM,
    });
  }

  const handleInputsChange = useEffectEvent((inputs) => {
    const previousInputs = previousInputsRef.current;
    previousInputsRef.current = inputs;
    const hasChanged = (name) => inputs[name] !== previousInputs[name];

    if (hasChanged("originKey") || (hasRoute && hasChanged("routeId"))) {
      setCamera(getOriginCamera());
    }
  });

  // A hidden native map drops camera moves, so a move waits for focus.
  const canMove = isFocused && hasLayout;
  useEffect(() => {
    if (canMove) {
      handleInputsChange({
        originKey,
        routeId,
      });
    }
  }, [canMove, originKey, routeId]);

  return {
    camera,
    recenterCamera: () => setCamera(getOriginCamera()),
  };
}
