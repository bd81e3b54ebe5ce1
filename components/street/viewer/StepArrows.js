// A ring of arrows on the ground, one toward each neighboring image.

import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { palette } from "../../../theme/palette.js";
import { floatingStyle, MIN_TOUCH_SIZE, radii } from "../../../theme/tokens.js";
import { RADIANS_PER_DEGREE } from "../../../utils/geo.js";
import { clamp } from "../../../utils/numbers.js";
import { getDirectionName } from "../../../utils/streetImageText.js";
import { findClosestByBearing } from "../../../utils/streetWalk.js";
import Icon from "../../common/Icon.js";
import Touchable from "../../common/Touchable.js";

const MIN_RING_RADIUS = 60;
const MAX_RING_RADIUS = 88;
// The ring lies on the ground, so it is foreshortened.
const GROUND_SCALE = 0.68;
const DISC_SIZE = 52;

/** The ring is smaller on a short screen, where it would reach the horizon. */
export function getRingSize(viewHeight) {
  const radius = clamp(viewHeight / 9, MIN_RING_RADIUS, MAX_RING_RADIUS);
  return { radius, height: 2 * radius * GROUND_SCALE + MIN_TOUCH_SIZE / 2 };
}

function focusElement(element) {
  element?.focus({ preventScroll: true });
}

export default function StepArrows({
  arrows,
  frameStore,
  ring,
  bottom,
  focusBearing,
  onStep,
}) {
  const heading = useStore(frameStore, (frame) => frame.heading);
  // The ring stays on the ground when the view tilts up.
  const groundOffset = useStore(frameStore, (frame) =>
    Math.max(0, frame.horizonY),
  );
  // After a step, the focus moves to the arrow that continues in its direction.
  const focusedId =
    focusBearing === null
      ? null
      : findClosestByBearing(arrows, focusBearing)?.id;
  return (
    <View
      style={[
        styles.center,
        { bottom: bottom + ring.height / 2 - groundOffset },
      ]}
    >
      {arrows.map(({ id, bearing, ringBearing }) => {
        const angle = (ringBearing - heading) * RADIANS_PER_DEGREE;
        const position = {
          left: ring.radius * Math.sin(angle) - DISC_SIZE / 2,
          top:
            -ring.radius * GROUND_SCALE * Math.cos(angle) - MIN_TOUCH_SIZE / 2,
        };
        const transform = [
          { scaleY: GROUND_SCALE },
          { rotate: `${bearing - heading}deg` },
        ];
        return (
          <Touchable
            key={id}
            ref={id === focusedId ? focusElement : null}
            label={`Walk ${getDirectionName(bearing)}`}
            style={[styles.arrow, position]}
            onPress={() => onStep({ id, bearing })}
          >
            <View style={[styles.disc, { transform }]}>
              <Icon name="chevron-up" size={32} color={palette.accent} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", left: "50%" },
  arrow: {
    position: "absolute",
    width: DISC_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  disc: {
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    ...floatingStyle,
  },
});
