// The controls over the AR view. The space between the header and the footer is free for labels.

import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSampledFrame } from "../../hooks/useSampledFrame.js";
import { columnStyle, spacing } from "../../theme/tokens.js";
import { EMPTY_FRAME } from "../../utils/ar/labelFrame.js";
import { partitionPlaces, sortByDistance } from "../../utils/ar/places.js";
import AlignmentPanel from "./AlignmentPanel.js";
import ArToolbar from "./ArToolbar.js";
import PlaceListSheet from "./PlaceListSheet.js";
import Radar from "./Radar.js";
import ViewHint from "./ViewHint.js";
import ViewSummary from "./ViewSummary.js";

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 500;
const REGULAR_SIZES = { gutter: spacing.md, radarSize: 94 };
const COMPACT_SIZES = { gutter: spacing.sm, radarSize: 68 };

export default function ArControls({
  frameStore,
  places,
  position,
  filters,
  isCameraMode,
  isAligning,
  fixProblem,
  notices,
  onFreeAreaLayout,
  onFiltersChange,
  onAligningChange,
  onToggleCamera,
  onOpenListing,
  onMoveTo,
}) {
  // The list is a snapshot, so that it does not change as the visitor lowers the phone to read it.
  const [list, setList] = useState(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
  const { gutter, radarSize } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const frame = useSampledFrame(frameStore);
  const partition = partitionPlaces(places, frame);
  const insetStyle = {
    paddingTop: insets.top + gutter,
    paddingBottom: insets.bottom + gutter,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.controls, insetStyle]}>
      <View style={[styles.header, { paddingHorizontal: gutter }]}>
        <ArToolbar
          filters={filters}
          isCameraMode={isCameraMode}
          onFiltersChange={onFiltersChange}
          isAligned={frame.hasHeadingOffset}
          onMoveTo={onMoveTo}
          onAlign={() => onAligningChange(!isAligning)}
          onToggleCamera={onToggleCamera}
        />
        <Radar
          frameStore={frameStore}
          places={places}
          rangeMeters={filters.rangeMeters}
          halfViewDegrees={frame.halfViewDegrees}
          size={radarSize}
        />
      </View>
      <View
        testID="ar-free-area"
        style={styles.freeArea}
        onLayout={onFreeAreaLayout}
      >
        {frame !== EMPTY_FRAME && (
          <ViewHint
            frame={frame}
            partition={partition}
            filters={filters}
            fixProblem={fixProblem}
            onFiltersChange={onFiltersChange}
            onMoveTo={onMoveTo}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingHorizontal: gutter }]}>
        {isAligning && !fixProblem && (
          <AlignmentPanel
            frameStore={frameStore}
            notices={notices}
            onDone={() => onAligningChange(false)}
          />
        )}
        {!isAligning && !fixProblem && (
          <ViewSummary
            frameStore={frameStore}
            frame={frame}
            partition={partition}
            target={places.find((place) => place.isTarget)}
            isCameraMode={isCameraMode}
            isCompact={isCompact}
            position={position}
            onOpenList={(title, listedPlaces) =>
              setList({ title, places: sortByDistance(listedPlaces) })
            }
            notices={notices}
            onOpenListing={onOpenListing}
          />
        )}
      </View>
      {list && (
        <PlaceListSheet
          {...list}
          onOpenListing={onOpenListing}
          onClose={() => setList(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, zIndex: 1, pointerEvents: "box-none" },
  header: { flexDirection: "row", gap: spacing.xs, pointerEvents: "box-none" },
  freeArea: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: spacing.xs,
    pointerEvents: "box-none",
  },
  footer: { ...columnStyle, gap: 6, pointerEvents: "box-none" },
});
