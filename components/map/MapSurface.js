// A map with its loading, offline and unavailable states.

import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { palette } from "../../theme/palette.js";
import {
  createPinCollection,
  createRouteCollection,
} from "../../utils/mapFeatures.js";
import StatusView from "../common/StatusView.js";
import MapCanvas from "./MapCanvas";

const NO_PINS = [];

const STATUSES = {
  offline: {
    icon: "cloud-offline-outline",
    title: "You're offline",
    message: "The map needs a connection. Lists and saved places still work.",
  },
  unavailable: {
    icon: "map-outline",
    title: "The map is unavailable",
    message: "You can still browse every place from Home.",
  },
  loading: { isLoading: true, message: "Loading the map…" },
};

/**
 * - `pins` are clustered; `selectedPin` is drawn larger on top. Both are `{ id, category, lat, lng }`.
 * - `camera` is `{ center, zoom }`. Each new object moves the map.
 * - `onCameraChange({ center, zoom, isGesture })` reports each frame of any move.
 * - `onPinsPress(ids)` reports one pin, or all that share a coordinate. `onPress` and `onLongPress` report `{ lat, lng }`.
 * - `topInset` and `bottomInset` are the heights of whatever covers those edges of the map.
 * - `ref` exposes `zoomBy(zoomDelta)`.
 * - `isCompact` shortens the status messages for a small map.
 */
export default function MapSurface({
  pins = NO_PINS,
  selectedPin,
  origin,
  routePoints,
  isInteractive = true,
  isCompact = false,
  topInset = 0,
  bottomInset = 0,
  ...canvasProps
}) {
  const { map: mapService } = useServices();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const { isRefreshing, refreshGuide } = useGuideRefresh();
  const [canvasError, setCanvasError] = useState(null);
  // A map that starts offline never loads its style. One that has started stays mounted and keeps its camera.
  const [hasBeenOnline, setHasBeenOnline] = useState(!isOffline);
  if (!isOffline && !hasBeenOnline) {
    setHasBeenOnline(true);
  }

  const engineQuery = useQuery({
    queryKey: ["mapEngine"],
    queryFn: mapService.loadEngine,
    enabled: mapService.isAvailable && !isOffline,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const pinCollection = useMemo(() => createPinCollection(pins), [pins]);
  const sources = useMemo(
    () => ({
      pins: pinCollection,
      route: createRouteCollection(origin, routePoints),
      selection: createPinCollection(selectedPin ? [selectedPin] : []),
    }),
    [pinCollection, origin, routePoints, selectedPin],
  );

  function getStatus() {
    if (isOffline) {
      return STATUSES.offline;
    }
    if (!mapService.isAvailable || engineQuery.isError || canvasError) {
      return STATUSES.unavailable;
    }
    return engineQuery.data ? null : STATUSES.loading;
  }

  async function handleRetry() {
    const syncError = await refreshGuide();
    if (!syncError && mapService.isAvailable) {
      setCanvasError(null);
      engineQuery.refetch();
    }
  }

  const status = getStatus();
  const canRetry =
    isOffline || (mapService.isAvailable && status === STATUSES.unavailable);

  return (
    <View style={styles.surface}>
      {engineQuery.data && hasBeenOnline && !canvasError && (
        <MapCanvas
          key={canvasProps.label}
          engine={engineQuery.data}
          sources={sources}
          isInteractive={isInteractive}
          bottomInset={bottomInset}
          onError={setCanvasError}
          {...canvasProps}
        />
      )}
      {status && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.surface,
            { paddingTop: topInset, paddingBottom: bottomInset },
          ]}
        >
          {isCompact ? (
            <StatusView {...status} message={null} />
          ) : (
            <StatusView
              {...status}
              action={
                canRetry && {
                  label: "Try again",
                  variant: "secondary",
                  isBusy: isRefreshing,
                  onPress: handleRetry,
                }
              }
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: palette.bar },
});
