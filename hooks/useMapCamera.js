// The full-screen map's camera. It moves for a new origin or route, never for a poll or the device's movement.

import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { DISTRICT_ZOOM } from "../constants/mapLayers.js";
import { getOriginKey } from "../utils/origin.js";

/** With a `destination`, the camera fits the route inside `padding`, which is null until it is measured. */
export function useMapCamera({ origin, destination, padding }) {
  const isFocused = useIsFocused();
  const originKey = getOriginKey(origin);
  const destinationId = padding ? destination?.id : undefined;

  function createCamera() {
    return destinationId
      ? { points: [origin, destination], padding }
      : { center: origin, zoom: DISTRICT_ZOOM };
  }

  const [view, setView] = useState(() => ({
    originKey,
    destinationId,
    camera: createCamera(),
  }));

  // A hidden native map drops camera moves, so a move waits for focus.
  if (
    isFocused &&
    (view.originKey !== originKey || view.destinationId !== destinationId)
  ) {
    const isRouteClosed = view.originKey === originKey && !destinationId;
    setView({
      originKey,
      destinationId,
      camera: isRouteClosed ? view.camera : createCamera(),
    });
  }

  return {
    camera: view.camera,
    recenterCamera: () => setView({ ...view, camera: createCamera() }),
  };
}
