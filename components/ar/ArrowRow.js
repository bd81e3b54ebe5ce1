// A left button, a right button and an optional pill between them. An omitted button leaves its space empty.

import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../theme/tokens.js";
import Pill from "../common/Pill.js";

/** `left`, `center` and `right` hold Pill props. */
export default function ArrowRow({ left, center, right }) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {left && (
          <Pill isFloating icon="chevron-back" style={styles.arrow} {...left} />
        )}
      </View>
      {center && <Pill isFloating {...center} />}
      <View style={[styles.side, styles.reversed]}>
        {right && (
          <Pill
            isFloating
            icon="chevron-forward"
            style={[styles.arrow, styles.reversed]}
            {...right}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  side: { flex: 1, flexDirection: "row", pointerEvents: "box-none" },
  arrow: { flexShrink: 1 },
  reversed: { flexDirection: "row-reverse" },
});
