// The backdrop without the camera: mountains to the north, the sea to the south and the compass points.

import { memo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useFrameTransform } from "../../hooks/useFrameTransform.js";
import { artworkColors, palette } from "../../theme/palette.js";
import { COMPASS_POINTS } from "../../utils/ar/guidance.js";
import { getHalfViewDegrees } from "../../utils/ar/projection.js";
import { getTurnDegrees } from "../../utils/geo.js";
import Typography from "../common/Typography.js";
import Palm from "../home/Palm.js";

const SECTOR_DEGREES = 360 / COMPASS_POINTS.length;
const STEPS_PER_SECTOR = 6;
const HORIZON_Y = 139;
const SEA_HEIGHT = 12;
const TICK_TOP = HORIZON_Y + 14;
const TICK_HEIGHT = 8;
// Heights in points, clockwise from the left edge of the north sector.
// prettier-ignore
const RIDGES = [
  {
    color: artworkColors.mountain,
    heights: [
      104, 126, 102, 134, 112, 128,  106, 136, 116, 124, 98, 112,  88, 98, 70, 78, 48, 30,
      14, 0, 0, 0, 0, 0,  0, 0, 0, 0, 0, 0,  0, 0, 0, 0, 0, 0,
      0, 0, 20, 44, 62, 54,  78, 68, 96, 82, 110, 92,
    ],
  },
  {
    color: artworkColors.hill,
    heights: [
      40, 52, 46, 60, 54, 66,  58, 64, 50, 56, 44, 48,  36, 40, 28, 24, 18, 14,
      0, 0, 0, 0, 0, 0,  0, 0, 0, 18, 32, 40,  48, 44, 56, 52, 60, 50,
      54, 44, 48, 34, 28, 22,  26, 20, 30, 26, 38, 34,
    ],
  },
];
// Each `position` is a fraction of the sector's width. Sectors alternate between the groups.
const PALM_GROUPS = [
  [
    { position: 0.14, scale: 1 },
    { position: 0.2, scale: 0.7 },
    { position: 0.71, scale: 0.5 },
  ],
  [
    { position: 0.3, scale: 0.6 },
    { position: 0.8, scale: 0.8 },
    { position: 0.86, scale: 1.15 },
  ],
];
const SUN_COMPASS_POINT = "S";
// On a shorter screen, labels and controls cover the ground.
const MIN_HEIGHT_FOR_HINT = 760;
const STEP_INDEXES = Array.from(
  { length: STEPS_PER_SECTOR + 1 },
  (_, index) => index,
);

function Sector({ frameStore, sectorIndex, view }) {
  const pointsPerDegree = view.centerX / getHalfViewDegrees(view, 0);
  // One extra point of overlap hides the seam between sectors.
  const width = SECTOR_DEGREES * pointsPerDegree + 1;
  const stepWidth = width / STEPS_PER_SECTOR;
  const transformStyle = useFrameTransform(frameStore, ({ heading }) => ({
    translateX:
      getTurnDegrees(heading, sectorIndex * SECTOR_DEGREES) * pointsPerDegree,
  }));

  function getRidgePath(heights) {
    const vertices = STEP_INDEXES.map((stepIndex) => {
      const height =
        heights[(sectorIndex * STEPS_PER_SECTOR + stepIndex) % heights.length];
      return `L${stepIndex * stepWidth} ${HORIZON_Y - height}`;
    });
    return `M0 ${HORIZON_Y}${vertices.join("")}V${HORIZON_Y}z`;
  }

  const tickPath = STEP_INDEXES.map(
    (stepIndex) => `M${stepIndex * stepWidth} ${TICK_TOP}v${TICK_HEIGHT}`,
  ).join("");
  const positionStyle = {
    left: view.centerX - width / 2,
    top: view.centerY - HORIZON_Y,
  };
  return (
    <Animated.View style={[styles.sector, positionStyle, transformStyle]}>
      <Svg width={width} height={TICK_TOP + TICK_HEIGHT}>
        {COMPASS_POINTS[sectorIndex] === SUN_COMPASS_POINT && (
          <Circle
            cx={width / 4}
            cy={HORIZON_Y - 43}
            r={42}
            fill={palette.highlight}
          />
        )}
        <Rect
          y={HORIZON_Y - SEA_HEIGHT}
          width={width}
          height={SEA_HEIGHT}
          fill={artworkColors.sea}
        />
        {RIDGES.map(({ color, heights }) => (
          <Path key={color} d={getRidgePath(heights)} fill={color} />
        ))}
        {PALM_GROUPS[sectorIndex % PALM_GROUPS.length].map(
          ({ position, scale }) => (
            <Palm
              key={position}
              x={position * width}
              y={HORIZON_Y}
              scale={scale}
            />
          ),
        )}
        <Path d={tickPath} stroke={palette.inputBorder} strokeWidth={2} />
      </Svg>
      <Typography variant="heading" color={palette.muted}>
        {COMPASS_POINTS[sectorIndex]}
      </Typography>
    </Animated.View>
  );
}

function DrawnHorizon({ frameStore, view }) {
  return (
    <View aria-hidden style={styles.ground}>
      <View style={[styles.sky, { height: view.centerY }]} />
      {COMPASS_POINTS.map((point, sectorIndex) => (
        <Sector
          key={point}
          frameStore={frameStore}
          sectorIndex={sectorIndex}
          view={view}
        />
      ))}
      {view.height >= MIN_HEIGHT_FOR_HINT && (
        <Typography variant="small" color={palette.muted} style={styles.hint}>
          Drag sideways to look around
        </Typography>
      )}
    </View>
  );
}

export default memo(DrawnHorizon);

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.border, pointerEvents: "none" },
  sky: { backgroundColor: artworkColors.sky },
  hint: { marginTop: 54, textAlign: "center" },
  sector: { position: "absolute", alignItems: "center" },
});
