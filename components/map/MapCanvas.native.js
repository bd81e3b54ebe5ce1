// The Mapbox map on a phone. MapSurface documents the props.

import {
  Camera,
  CircleLayer,
  Images,
  LineLayer,
  MapView,
  ShapeSource,
  SymbolLayer,
} from "@rnmapbox/maps";
import { memo, useEffect, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import {
  CAMERA_DURATION_MS,
  CLUSTER_OPTIONS,
  MAP_LAYERS,
  MAX_MAP_ZOOM,
} from "../../constants/mapLayers.js";
import { PIN_PIXEL_RATIO, pinImages } from "../../theme/pinImages.js";
import { spacing } from "../../theme/tokens.js";
import {
  fromLngLat,
  resolvePinTap,
  toLngLat,
} from "../../utils/mapFeatures.js";

const LAYER_COMPONENTS = {
  circle: CircleLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};
const LOGO_WIDTH = 88;
// On Android, a camera stop without padding inherits the current padding, which offsets its center.
const NO_PADDING = {
  paddingTop: 0,
  paddingRight: 0,
  paddingBottom: 0,
  paddingLeft: 0,
};
const IMAGES = Object.fromEntries(
  Object.entries(pinImages).map(([name, image]) => [
    name,
    { image, scale: PIN_PIXEL_RATIO },
  ]),
);

function toCamelCase(propertyName) {
  return propertyName.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
}

function renderLayer({ id, type, filter, layout, paint }) {
  const Layer = LAYER_COMPONENTS[type];
  const properties = Object.entries({ ...layout, ...paint }).map(
    ([name, value]) => [toCamelCase(name), value],
  );
  return (
    <Layer
      key={id}
      id={id}
      filter={filter}
      style={Object.fromEntries(properties)}
    />
  );
}

function toCameraStop({ center, zoom }) {
  return {
    centerCoordinate: toLngLat(center),
    zoomLevel: zoom,
    padding: NO_PADDING,
  };
}

function moveCamera(nativeCamera, camera) {
  nativeCamera?.setCamera({
    ...toCameraStop(camera),
    animationMode: "easeTo",
    animationDuration: CAMERA_DURATION_MS,
  });
}

function MapCanvas({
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
  const mapViewRef = useRef(null);
  const cameraRef = useRef(null);
  const pinSourceRef = useRef(null);
  const isStyleLoadedRef = useRef(false);
  const ornamentBottom = bottomInset + spacing.sm;

  useEffect(() => moveCamera(cameraRef.current, camera), [camera]);

  useImperativeHandle(ref, () => ({
    async zoomBy(zoomDelta) {
      const zoom = await mapViewRef.current.getZoom();
      cameraRef.current?.zoomTo(
        Math.round(zoom) + zoomDelta,
        CAMERA_DURATION_MS,
      );
    },
  }));

  async function handlePinSourcePress({ features, coordinates }) {
    const pinSource = pinSourceRef.current;
    const result = await resolvePinTap({
      point: { lat: coordinates.latitude, lng: coordinates.longitude },
      features,
      clusters: {
        getExpansionZoom: (feature) =>
          pinSource.getClusterExpansionZoom(feature),
        getLeaves: async (feature) =>
          (
            await pinSource.getClusterLeaves(
              feature,
              feature.properties.point_count,
              0,
            )
          ).features,
      },
    });
    if (result.camera) {
      moveCamera(cameraRef.current, result.camera);
    } else {
      onPinsPress(result.ids);
    }
  }

  function handleCameraChange({ properties, gestures }) {
    onCameraChange?.({
      center: fromLngLat(properties.center),
      zoom: properties.zoom,
      isGesture: gestures.isGestureActive,
    });
  }

  function handleStyleLoad() {
    isStyleLoadedRef.current = true;
  }

  // The same event reports a single failed tile, which leaves the map usable.
  function handleLoadingError() {
    if (!isStyleLoadedRef.current) {
      onError(new Error(`Style ${engine.styleUrl} failed to load`));
    }
  }

  return (
    <MapView
      ref={mapViewRef}
      testID="map-view"
      accessibilityLabel={label}
      style={styles.map}
      styleURL={engine.styleUrl}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Android: a TextureView can be clipped and scrolled, and the map keeps its drags inside a ScrollView.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{
        bottom: ornamentBottom,
        left: spacing.sm + LOGO_WIDTH,
      }}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={handleStyleLoad}
      onMapLoadingError={handleLoadingError}
      onPress={({ geometry }) => onPress?.(fromLngLat(geometry.coordinates))}
      onLongPress={({ geometry }) =>
        onLongPress?.(fromLngLat(geometry.coordinates))
      }
    >
      <Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(camera)}
        maxZoomLevel={MAX_MAP_ZOOM}
      />
      <Images images={IMAGES} />
      <ShapeSource id="route" shape={sources.route}>
        {MAP_LAYERS.route.map(renderLayer)}
      </ShapeSource>
      <ShapeSource
        ref={pinSourceRef}
        id="pins"
        shape={sources.pins}
        cluster
        clusterRadius={CLUSTER_OPTIONS.radius}
        clusterMaxZoomLevel={CLUSTER_OPTIONS.maxZoom}
        maxZoomLevel={CLUSTER_OPTIONS.sourceMaxZoom}
        onPress={handlePinSourcePress}
      >
        {MAP_LAYERS.pins.map(renderLayer)}
      </ShapeSource>
      <ShapeSource id="selection" shape={sources.selection}>
        {MAP_LAYERS.selection.map(renderLayer)}
      </ShapeSource>
    </MapView>
  );
}

// ShapeSource serializes every pin on each render.
export default memo(MapCanvas);

const styles = StyleSheet.create({
  map: { flex: 1 },
});
