// A ring of arrows on the ground, one toward each neighboring image.

import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { palette } from "../../../theme/palette.js";
import { floatingStyle, MIN_TOUCH_SIZE, radii } from "../../../theme/tokens.js";
import { RADIANS_PER_DEGREE } from "../../../utils/geo.js";
import { getDirectionName } from "../../../utils/streetImageText.js";
import Icon from "../../common/Icon.js";
import Touchable from "../../common/Touchable.js";

const RING_RADIUS = 80;
// The ring lies on the ground, so it is foreshortened.
const GROUND_SCALE = 0.68;
const DISC_SIZE = 52;
export const RING_HEIGHT = 2 * RING_RADIUS * GROUND_SCALE + MIN_TOUCH_SIZE;

export default function StepArrows({ arrows, frameStore, bottom, onStep }) {
  const heading = useStore(frameStore, (frame) => frame.heading);
  return (
    <View style={[styles.center, { bottom: bottom + RING_HEIGHT / 2 }]}>
      {arrows.map(({ id, bearing, ringBearing }) => {
        const angle = (ringBearing - heading) * RADIANS_PER_DEGREE;
        const position = {
          left: RING_RADIUS * Math.sin(angle) - DISC_SIZE / 2,
          top:
            -RING_RADIUS * GROUND_SCALE * Math.cos(angle) - MIN_TOUCH_SIZE / 2,
        };
        const transform = [
          { scaleY: GROUND_SCALE },
          { rotate: `${bearing - heading}deg` },
        ];
        return (
          <Touchable
            key={id}
            label={`Walk ${getDirectionName(bearing)}`}
            style={[styles.arrow, position]}
            onPress={() => onStep(id)}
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
