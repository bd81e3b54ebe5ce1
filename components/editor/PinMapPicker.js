// The pin picker's map. A cover lies over it until it is activated, so that scrolling the form never pans it.

import { Pressable, StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import Pill from "../common/Pill.js";
import TextButton from "../common/TextButton.js";
import PinMap from "../map/PinMap.js";
import Hint from "./Hint.js";

const MAP_HEIGHT = 260;

export default function PinMapPicker({
  pin,
  isActive,
  onActiveChange,
  canRemove,
  onRemove,
  ...mapProps
}) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const isMapShown = useServices().map.isAvailable && !isOffline;
  const showsRemove = Boolean(pin) && canRemove;
  const activateLabel = pin ? "Move the pin" : "Place the pin";
  return (
    <View>
      <View>
        <PinMap
          label="Map for placing the pin"
          pin={pin}
          height={MAP_HEIGHT}
          {...mapProps}
        />
        {!isActive && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => onActiveChange(true)}
          />
        )}
        {isMapShown && (
          <Pill
            label={isActive ? "Done" : activateLabel}
            icon={isActive ? "checkmark" : "location"}
            isSelected={isActive}
            isFloating
            style={styles.toggle}
            onPress={() => onActiveChange(!isActive)}
          />
        )}
      </View>
      {(isActive || showsRemove) && (
        <View style={styles.caption}>
          <Hint style={styles.hint}>
            {isActive && isMapShown && "Drag the map and tap the spot."}
          </Hint>
          {showsRemove && <TextButton label="Remove pin" onPress={onRemove} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { position: "absolute", top: spacing.sm, right: spacing.sm },
  caption: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  hint: { flex: 1 },
});
