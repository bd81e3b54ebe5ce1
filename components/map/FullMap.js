// A map that fills the screen, under a `header`, floating buttons and a bottom `card`.

import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useOrigin, usePositionRequest } from "../../hooks/useOrigin.js";
import { useMapCamera } from "../../hooks/useMapCamera.js";
import { useServices } from "../../context/ServicesContext.js";
import { useScreenInsets } from "../../hooks/useScreenInsets.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import IconButton from "../common/IconButton.js";
import { BUTTON_COLUMN_HEIGHT, getMapAreas } from "./mapAreas.js";
import MapSurface from "./MapSurface.js";

const MAX_PANEL_WIDTH = 520;
const ATTRIBUTION_HEIGHT = 32;

export default function FullMap({
  header,
  card,
  extraButton,
  pins,
  filterKey,
  selectedPin,
  directions,
  ...surfaceProps
}) {
  usePositionRequest();
  const insets = useScreenInsets();
  const origin = useOrigin();
  const mapRef = useRef(null);
  const gapRef = useRef(null);
  const isOffline = useConnectionStore((state) => state.isOffline);
  const isMapShown = useServices().map.isAvailable && !isOffline;
  const [layout, setLayout] = useState({
    pageHeight: 0,
    headerBottom: 0,
    cardHeight: 0,
  });
  const { camera, recenterCamera, handleCameraChange, handleLongPress } =
    useMapCamera({
      origin,
      pins,
      filterKey,
      selectedPin,
      hasRoute: Boolean(directions),
      hasLayout: layout.pageHeight > 0,
      measureAreas,
    });

  const hasRoomForZoom =
    !card ||
    layout.pageHeight - layout.headerBottom - layout.cardHeight >=
      BUTTON_COLUMN_HEIGHT + ATTRIBUTION_HEIGHT;

  // Reads the element, because onLayout reports a new header or card only after the effects have run.
  function measureAreas() {
    const { offsetTop, offsetWidth, offsetHeight } = gapRef.current;
    return getMapAreas({
      width: offsetWidth,
      height: layout.pageHeight,
      clearTop: offsetTop,
      clearBottom: offsetTop + offsetHeight,
      bottomInset: insets.bottom,
    });
  }

  function updateLayout(changes) {
    setLayout((currentLayout) => ({ ...currentLayout, ...changes }));
  }

  return (
    <View
      role="main"
      style={styles.page}
      onLayout={({ nativeEvent }) =>
        updateLayout({ pageHeight: nativeEvent.layout.height })
      }
    >
      <MapSurface
        ref={mapRef}
        origin={origin}
        pins={pins}
        selectedPin={selectedPin}
        routePoints={directions?.points}
        camera={camera}
        topInset={layout.headerBottom}
        bottomInset={layout.cardHeight}
        onCameraChange={handleCameraChange}
        onLongPress={handleLongPress}
        {...surfaceProps}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View
          style={[styles.header, { paddingTop: insets.top + spacing.md }]}
          onLayout={({ nativeEvent }) =>
            updateLayout({ headerBottom: nativeEvent.layout.height })
          }
        >
          {header}
        </View>
        <View ref={gapRef} testID="map-gap" style={styles.buttons}>
          {isMapShown && (
            <>
              <IconButton
                label="Recenter"
                icon="locate"
                isFloating
                onPress={recenterCamera}
              />
              {!directions && extraButton}
              {hasRoomForZoom && (
                <>
                  <IconButton
                    label="Zoom out"
                    icon="remove"
                    isFloating
                    onPress={() => mapRef.current?.zoomBy(-1)}
                  />
                  <IconButton
                    label="Zoom in"
                    icon="add"
                    isFloating
                    onPress={() => mapRef.current?.zoomBy(1)}
                  />
                </>
              )}
            </>
          )}
        </View>
        <ScrollView
          style={styles.cardArea}
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) =>
            updateLayout({ cardHeight: nativeEvent.layout.height })
          }
        >
          {card && (
            <View style={[styles.card, { marginBottom: insets.bottom }]}>
              {card}
            </View>
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  overlay: { pointerEvents: "box-none" },
  header: { maxWidth: MAX_PANEL_WIDTH, pointerEvents: "box-none" },
  // A column that grows up from the bottom right and wraps leftward when the screen is short.
  buttons: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "column-reverse",
    flexWrap: "wrap-reverse",
    alignContent: "flex-start",
    gap: spacing.sm,
    marginBottom: ATTRIBUTION_HEIGHT,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  cardArea: { flexGrow: 0, maxWidth: MAX_PANEL_WIDTH },
  card: { padding: spacing.md, paddingTop: spacing.xs },
});
