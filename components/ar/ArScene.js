// Measures the screen, lays out the labels for the visitor's position, and stacks the controls on the view.

import { useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useArPlaces } from "../../hooks/useArPlaces.js";
import { useArPosition } from "../../hooks/useArPosition.js";
import { useInitialHeading } from "../../hooks/useInitialHeading.js";
import { useTurnGestures } from "../../hooks/useTurnGestures.js";
import { palette } from "../../theme/palette.js";
import { createLabelArea } from "../../utils/ar/labelArea.js";
import { createView } from "../../utils/ar/projection.js";
import ArControls from "./ArControls.js";
import ArNotices from "./ArNotices.js";
import CameraFeed from "./CameraFeed";
import DrawnHorizon from "./DrawnHorizon.js";
import LabelLayer from "./LabelLayer.js";

// The drawn horizon is lower than the camera's, so that more rows fit above it.
const DRAWN_HORIZON_HEIGHT_FRACTION = 0.62;

export default function ArScene({
  frameStore,
  targetId,
  filters,
  isActive,
  isCameraMode,
  isCompassPoor,
  onFiltersChange,
  onCameraFailure,
  onToggleCamera,
  onOpenListing,
  onMoveTo,
}) {
  const [isAligning, setIsAligning] = useState(false);
  const [size, setSize] = useState(null);
  const [bounds, setBounds] = useState(null);
  const { fontScale } = useWindowDimensions();
  const { position, fixProblem } = useArPosition(isActive);
  // Labels from the city center would be mistaken for the street that the camera shows.
  const blockingFixProblem = isCameraMode ? fixProblem : null;
  const places = useArPlaces({
    position: blockingFixProblem ? null : position,
    filters,
    targetId,
  });

  const area = useMemo(() => {
    if (!size || !bounds) {
      return null;
    }
    const heightFraction = isCameraMode ? 0.5 : DRAWN_HORIZON_HEIGHT_FRACTION;
    const view = createView({ ...size, centerY: size.height * heightFraction });
    return createLabelArea({ view, bounds, systemFontScale: fontScale });
  }, [size, bounds, fontScale, isCameraMode]);

  // New filters start a new layout, so that the remaining labels move to the lowest rows.
  useEffect(() => frameStore.resetRows(), [frameStore, filters, isCameraMode]);
  useEffect(() => {
    if (area) {
      frameStore.updateLayout({ places, position, area });
    }
  }, [frameStore, places, position, area]);
  useInitialHeading({
    frameStore,
    places,
    isCameraMode,
    isLocating: fixProblem === "missing",
  });

  const handleTurn = useCallback(
    (degrees) => {
      frameStore.addHeadingOffset(degrees);
      setIsAligning(isCameraMode);
    },
    [frameStore, isCameraMode],
  );
  const dragHandlers = useTurnGestures({
    isEnabled: isActive,
    focalLength: area?.view.focalLength,
    onTurn: handleTurn,
  });

  return (
    <View
      role="main"
      aria-label="Look around"
      testID="ar-scene"
      style={styles.scene}
      onLayout={createLayoutHandler(setSize)}
    >
      {/* The controls come first in focus order; their zIndex draws them on top. */}
      <ArControls
        frameStore={frameStore}
        places={places}
        position={position}
        filters={filters}
        isCameraMode={isCameraMode}
        isAligning={isAligning && isCameraMode}
        fixProblem={blockingFixProblem}
        notices={
          <ArNotices
            position={position}
            targetId={targetId}
            isCameraMode={isCameraMode}
            isPreviewing={fixProblem !== null}
            isCompassPoor={isCompassPoor}
            onMoveTo={onMoveTo}
          />
        }
        onFreeAreaLayout={createLayoutHandler(setBounds)}
        onFiltersChange={onFiltersChange}
        onAligningChange={setIsAligning}
        onToggleCamera={onToggleCamera}
        onOpenListing={onOpenListing}
        onMoveTo={onMoveTo}
      />
      <View style={styles.view} {...dragHandlers}>
        {isCameraMode && isActive && <CameraFeed onFailure={onCameraFailure} />}
        {!isCameraMode && area && (
          <DrawnHorizon frameStore={frameStore} view={area.view} />
        )}
        {area && (
          <LabelLayer
            frameStore={frameStore}
            area={area}
            onOpenListing={onOpenListing}
          />
        )}
      </View>
    </View>
  );
}

/** A browser reports an empty layout while another screen covers this one. */
function createLayoutHandler(setLayout) {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) {
      setLayout(layout);
    }
  };
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: palette.text },
  view: {
    position: "absolute",
    width: "100%",
    height: "100%",
    overflow: "hidden",
    userSelect: "none",
    touchAction: "none",
  },
});
