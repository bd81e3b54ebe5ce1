// A small north-up plan of the images around, the view cone and the listing. A tap jumps to an image.

import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useStore } from "zustand";

import { palette, tones } from "../../theme/palette.js";
import { floatingStyle, radii, spacing } from "../../theme/tokens.js";
import {
  findNearestDot,
  getPolarPoint,
  INSET_SIZE,
  layOutInset,
} from "../../utils/streetInset.js";
import Typography from "../common/Typography.js";

const CENTER = INSET_SIZE / 2;
const CONE_RADIUS = 44;

// It subscribes by itself, so turning the view renders nothing else.
function ViewCone({ viewStore }) {
  const cone = useStore(viewStore, (state) => state.cone);
  if (!cone) {
    return null;
  }
  const [start, end] = [-0.5, 0.5].map((side) =>
    getPolarPoint(cone.heading + side * cone.spanDegrees, CONE_RADIUS),
  );
  return (
    <Path
      testID="view-cone"
      d={`M0 0L${start.x} ${start.y}A${CONE_RADIUS} ${CONE_RADIUS} 0 0 1 ${end.x} ${end.y}z`}
      fill={palette.accent}
      opacity={0.24}
    />
  );
}

export default function StreetInset({
  image,
  images,
  listing,
  viewStore,
  onJump,
}) {
  const { dots, links, listingPoint } = layOutInset(image, images, listing);

  // A responder event has the position on every platform; a press event lacks it in a browser.
  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    const point = { x: locationX - CENTER, y: locationY - CENTER };
    if (Math.max(Math.abs(point.x), Math.abs(point.y)) <= CENTER) {
      onJump(findNearestDot(dots, point).id);
    }
  }

  return (
    <View
      role="img"
      aria-label="Map of the pictures nearby"
      style={styles.inset}
      onStartShouldSetResponder={() => dots.length > 0}
      onResponderRelease={handleRelease}
    >
      <View style={styles.drawing}>
        <Svg
          width={INSET_SIZE}
          height={INSET_SIZE}
          viewBox={`${-CENTER} ${-CENTER} ${INSET_SIZE} ${INSET_SIZE}`}
        >
          <Path
            d={links
              .map(([start, end]) => `M${start.x} ${start.y}L${end.x} ${end.y}`)
              .join("")}
            stroke={palette.card}
            strokeWidth={11}
            strokeLinecap="round"
          />
          <ViewCone viewStore={viewStore} />
          {dots.map(({ id, x, y }) => (
            <Circle key={id} cx={x} cy={y} r={3} fill={palette.muted} />
          ))}
          <Circle
            r={6}
            fill={palette.accent}
            stroke={palette.card}
            strokeWidth={1.5}
          />
          <Circle
            cx={listingPoint.x}
            cy={listingPoint.y}
            r={5.5}
            fill={tones[listing.category].color}
            stroke={palette.card}
            strokeWidth={1.5}
          />
        </Svg>
        <View style={styles.border}>
          <Typography
            variant="overline"
            color={palette.muted}
            allowFontScaling={false}
          >
            N
          </Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    position: "absolute",
    left: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.bar,
    cursor: "pointer",
    ...floatingStyle,
  },
  drawing: {
    borderRadius: radii.card,
    overflow: "hidden",
    pointerEvents: "none",
  },
  border: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.card,
  },
});
