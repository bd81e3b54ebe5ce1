// The map in a browser, on the GL library that `engine` provides. MapSurface documents the props.

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import {
  addGuideLayers,
  createGlMap,
  moveCamera,
  resolveMapClick,
  waitForMapAssets,
} from "./glMap.js";
import { addPressListeners } from "./glMapPresses.js";

export default function MapCanvas({
  ref,
  engine,
  label,
  sources,
  camera,
  isInteractive,
  bottomInset,
  onPinsPress,
  onPress,
  onLongPress,
  onCameraChange,
  onError,
}) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  useImperativeHandle(
    ref,
    () => ({
      zoomBy: (zoomDelta) => map?.zoomTo(Math.round(map.getZoom()) + zoomDelta),
    }),
    [map],
  );

  const handlePress = useEffectEvent(async (event) => {
    const result = await resolveMapClick(event.target, event);
    if (!result) {
      onPress?.({ lat: event.lngLat.lat, lng: event.lngLat.lng });
    } else if (result.camera) {
      moveCamera(event.target, result.camera);
    } else {
      onPinsPress(result.ids);
    }
  });
  const handleLongPress = useEffectEvent((point) => onLongPress?.(point));
  const handleMove = useEffectEvent(({ target, originalEvent }) =>
    onCameraChange?.({
      center: target.getCenter(),
      zoom: target.getZoom(),
      // mapbox-gl also passes a window resize, which is a plain Event.
      isGesture: originalEvent instanceof UIEvent,
    }),
  );
  const jumpToCamera = useEffectEvent((newMap) =>
    moveCamera(newMap, camera, 0),
  );

  useEffect(() => {
    let newMap;
    let isRemoved = false;

    async function startMap() {
      newMap = createGlMap({
        engine,
        container: containerRef.current,
        label,
        isInteractive,
      });
      jumpToCamera(newMap);
      const images = await waitForMapAssets(newMap);
      if (!isRemoved) {
        // `camera` may have changed while the style loaded.
        jumpToCamera(newMap);
        addGuideLayers(newMap, images);
        addPressListeners(newMap, {
          onPress: (event) => handlePress(event),
          onLongPress: (point) => handleLongPress(point),
        });
        newMap.on("move", (event) => handleMove(event));
        setMap(newMap);
      }
    }

    startMap().catch((error) => !isRemoved && onError(error));
    return () => {
      isRemoved = true;
      newMap?.remove();
    };
  }, [engine, label, isInteractive, onError]);

  useEffect(() => {
    map?.getSource("pins").setData(sources.pins);
  }, [map, sources.pins]);

  useEffect(() => {
    map?.getSource("route").setData(sources.route);
    map?.getSource("selection").setData(sources.selection);
  }, [map, sources.route, sources.selection]);

  useEffect(() => {
    if (map) {
      moveCamera(map, camera);
    }
  }, [map, camera]);

  // The logo and attribution must stay visible above any card.
  useEffect(() => {
    for (const corner of containerRef.current.querySelectorAll(
      "[class*='ctrl-bottom']",
    )) {
      corner.style.bottom = `${bottomInset}px`;
    }
  }, [map, bottomInset]);

  return (
    <View
      testID="map-view"
      aria-busy={!map}
      style={styles.frame}
      onLayout={() => map?.resize()}
    >
      <div ref={containerRef} style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
