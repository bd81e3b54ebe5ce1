// The full-screen map's camera. It moves for a new origin, route, filter or selection, never for a poll or the device's movement.

import { useIsFocused } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";

import {
  CAMERA_DURATION_MS,
  DISTRICT_ZOOM,
  MAX_ROUTE_ZOOM,
} from "../constants/mapLayers.js";
import { setVirtualOrigin, useOriginStore } from "../stores/originStore.js";
import { hasCoordinates } from "../utils/geo.js";
import { sortByDistance } from "../utils/listingQuery.js";
import {
  getFittedCamera,
  getPannedCamera,
  isPointInAreas,
} from "../utils/mapCamera.js";
import { getOriginKey } from "../utils/origin.js";

// A zoom button changes a fractional zoom by at least this much.
const MIN_ZOOM_STEP = 0.5;

/**
 * - `measureAreas()` returns `{ routeArea, pinArea, clearAreas }` once `hasLayout` is true.
 * - `filterKey` identifies the category and filters of `pins`, and is undefined without a category.
 */
export function useMapCamera({
  origin,
  pins,
  filterKey,
  selectedPin,
  hasRoute,
  hasLayout,
  measureAreas,
}) {
  const isFocused = useIsFocused();
  const originChoice = useOriginStore((state) => state.choice);
  const originKey = getOriginKey(origin);
  const selectedId = selectedPin?.id;
  const routeId = hasRoute ? selectedId : undefined;

  const [camera, setCamera] = useState({ center: origin, zoom: DISTRICT_ZOOM });
  const previousInputsRef = useRef({ originChoice, originKey });
  const reportedCameraRef = useRef(camera);
  const animationEndMsRef = useRef(0);
  // Set by a gesture or a selection, which a late first position must not undo.
  const isAdjustedRef = useRef(false);
  const isLongPressRef = useRef(false);

  const handleCameraChange = useCallback(({ center, zoom, isGesture }) => {
    reportedCameraRef.current = { center, zoom };
    if (isGesture) {
      animationEndMsRef.current = 0;
      isAdjustedRef.current = true;
    }
  }, []);

  const handleLongPress = useCallback((point) => {
    isLongPressRef.current = true;
    setVirtualOrigin(point);
  }, []);

  function moveCamera(nextCamera) {
    reportedCameraRef.current = nextCamera;
    animationEndMsRef.current = Date.now() + CAMERA_DURATION_MS;
    isAdjustedRef.current = false;
    setCamera(nextCamera);
  }

  /** Returns what the map shows, or will show when its animation ends. */
  function getCurrentCamera() {
    return Date.now() < animationEndMsRef.current
      ? camera
      : reportedCameraRef.current;
  }

  // A zoom button, a cluster tap and a double tap on Android report no gesture.
  function isCameraAdjusted() {
    const zoomChange = Math.abs(getCurrentCamera().zoom - camera.zoom);
    return isAdjustedRef.current || zoomChange >= MIN_ZOOM_STEP;
  }

  function getOriginCamera(zoom = DISTRICT_ZOOM) {
    if (!hasRoute) {
      return { center: origin, zoom };
    }
    return getFittedCamera({
      from: origin,
      to: selectedPin,
      area: measureAreas().routeArea,
      maxZoom: MAX_ROUTE_ZOOM,
    });
  }

  /** Fits the origin and its nearest pin, unless `baseCamera` already shows a pin. */
  function revealNearestPin(baseCamera) {
    const { pinArea, clearAreas } = measureAreas();
    const points = pins.filter(hasCoordinates);
    const isAnyInView = points.some((point) =>
      isPointInAreas(baseCamera, point, clearAreas),
    );
    if (points.length > 0 && !isAnyInView) {
      moveCamera(
        getFittedCamera({
          from: origin,
          to: sortByDistance(points, origin)[0],
          area: pinArea,
          maxZoom: DISTRICT_ZOOM,
        }),
      );
    }
  }

  function revealSelectedPin() {
    const { pinArea, clearAreas } = measureAreas();
    const currentCamera = getCurrentCamera();
    if (!isPointInAreas(currentCamera, selectedPin, clearAreas)) {
      moveCamera(getPannedCamera(currentCamera, selectedPin, pinArea));
    }
    isAdjustedRef.current = true;
  }

  function showChosenOrigin() {
    const zoom = isLongPressRef.current
      ? getCurrentCamera().zoom
      : DISTRICT_ZOOM;
    isLongPressRef.current = false;
    moveCamera(getOriginCamera(zoom));
  }

  function showDetectedOrigin() {
    const originCamera = getOriginCamera();
    moveCamera(originCamera);
    if (filterKey && !hasRoute) {
      revealNearestPin(originCamera);
    }
  }

  const handleInputsChange = useEffectEvent((inputs) => {
    const previousInputs = previousInputsRef.current;
    previousInputsRef.current = inputs;
    const hasChanged = (name) => inputs[name] !== previousInputs[name];

    if (hasChanged("originChoice")) {
      showChosenOrigin();
    } else if (hasChanged("originKey") && !isCameraAdjusted()) {
      showDetectedOrigin();
    } else if (hasRoute) {
      if (hasChanged("routeId")) {
        moveCamera(getOriginCamera());
      }
    } else if (selectedPin && hasChanged("selectedId")) {
      revealSelectedPin();
    } else if (hasChanged("filterKey")) {
      revealNearestPin(getCurrentCamera());
    }
  });

  // A hidden native map drops camera moves, so a move waits for focus.
  const canMove = isFocused && hasLayout;
  useEffect(() => {
    if (canMove) {
      handleInputsChange({
        originChoice,
        originKey,
        routeId,
        selectedId,
        filterKey,
      });
    }
  }, [canMove, originChoice, originKey, routeId, selectedId, filterKey]);

  return {
    camera,
    recenterCamera: () => moveCamera(getOriginCamera()),
    handleCameraChange,
    handleLongPress,
  };
}
