// The places in range as seen from above, with the direction of view at the top.

import { useMemo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useFrameTransform } from "../../hooks/useFrameTransform.js";
import { palette, tones } from "../../theme/palette.js";
import { floatingStyle, radii } from "../../theme/tokens.js";
import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { formatCount } from "../../utils/text.js";

// The drawing has a radius of 50 units. The north marker is outside the range.
const VIEW_BOX = "-50 -50 100 100";
const RANGE_RADIUS = 36;
const MAX_LARGE_DOT_COUNT = 80;
const LARGE_DOT_SIZE = 4;
const SMALL_DOT_SIZE = 2;
const NORTH_MARKER_PATH = "M-3 -39v-7l6 7v-7";

const selectRotation = (frame) => ({ rotate: -frame.heading });

function formatPoint(bearingDegrees, radius) {
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  return `${Math.round(radius * Math.sin(bearing))} ${Math.round(-radius * Math.cos(bearing))}`;
}

/** A dot is a very short line with round caps. The square root spreads out the nearest places. */
function getDotPath({ bearing, distanceMeters }, rangeMeters) {
  const radius =
    RANGE_RADIUS * Math.sqrt(Math.min(distanceMeters / rangeMeters, 1));
  return `M${formatPoint(bearing, radius)}h.1`;
}

function getPathsByCategory(places, rangeMeters) {
  const paths = {};
  for (const place of places) {
    const { category } = place.listing;
    paths[category] = (paths[category] ?? "") + getDotPath(place, rangeMeters);
  }
  return paths;
}

function Stroke({ path, color, width }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export default function Radar({
  frameStore,
  places,
  rangeMeters,
  halfViewDegrees,
  size,
}) {
  const rotationStyle = useFrameTransform(frameStore, selectRotation);
  const paths = useMemo(
    () => getPathsByCategory(places, rangeMeters),
    [places, rangeMeters],
  );
  const target = places.find((place) => place.isTarget);
  const conePath = `M0 0L${formatPoint(-halfViewDegrees, 50)}A50 50 0 0 1 ${formatPoint(halfViewDegrees, 50)}z`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Radar: ${formatCount(places.length, "place")} around you`}
      style={[styles.radar, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path d={conePath} fill={palette.highlight} fillOpacity={0.55} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {Object.entries(paths).map(([category, path]) => (
            <Stroke
              key={category}
              path={path}
              color={tones[category].color}
              width={
                places.length > MAX_LARGE_DOT_COUNT
                  ? SMALL_DOT_SIZE
                  : LARGE_DOT_SIZE
              }
            />
          ))}
          <Stroke path={NORTH_MARKER_PATH} color={palette.text} width={1.8} />
          <Stroke path="M0 0h.1" color={palette.text} width={5} />
          {target && (
            <>
              <Stroke
                path={getDotPath(target, rangeMeters)}
                color={palette.accent}
                width={11}
              />
              <Stroke
                path={getDotPath(target, rangeMeters)}
                color={palette.onAccent}
                width={4}
              />
            </>
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  radar: {
    ...floatingStyle,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
});
