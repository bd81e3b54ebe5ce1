// The AR view's close button, filters and mode buttons, in two rows on a narrow screen.

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AR_MAX_RANGE_METERS, AR_RANGES_METERS } from "../../constants/ar.js";
import { CATEGORIES, CATEGORY_KEYS } from "../../constants/categories.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import { formatDistance } from "../../utils/units.js";
import BackButton from "../common/BackButton.js";
import IconButton from "../common/IconButton.js";
import OptionSheet from "../common/OptionSheet.js";
import Pill from "../common/Pill.js";

const CATEGORY_OPTIONS = [
  { value: null, label: "All", icon: "apps" },
  ...CATEGORY_KEYS.map((value) => ({ value, ...CATEGORIES[value] })),
];

export default function ArToolbar({
  filters,
  isCameraMode,
  isAligned,
  onFiltersChange,
  onAlign,
  onMoveTo,
  onToggleCamera,
}) {
  const [openSheet, setOpenSheet] = useState(null);
  const units = useSettingsStore((state) => state.units);
  const categoryLabel = CATEGORIES[filters.category]?.label ?? "All";
  const rangeLabel = formatDistance(filters.rangeMeters, units);

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <BackButton label="Close AR" icon="close" isFloating />
        <Pill
          label={categoryLabel}
          aria-label={`Category: ${categoryLabel}`}
          hasMenu
          isFloating
          isSelected={filters.category !== null}
          onPress={() => setOpenSheet("category")}
        />
        <Pill
          label={rangeLabel}
          aria-label={`Range: ${rangeLabel}`}
          hasMenu
          isFloating
          isSelected={filters.rangeMeters !== AR_MAX_RANGE_METERS}
          onPress={() => setOpenSheet("range")}
        />
      </View>
      <View style={styles.row}>
        <IconButton
          label={isCameraMode ? "Turn the camera off" : "Use the camera"}
          icon={isCameraMode ? "videocam-off-outline" : "videocam-outline"}
          isFloating
          onPress={onToggleCamera}
        />
        <Pill
          label="Open now"
          role="checkbox"
          isFloating
          isSelected={filters.isOpenNow}
          onPress={() => onFiltersChange({ isOpenNow: !filters.isOpenNow })}
        />
        {isCameraMode ? (
          <IconButton
            label={
              isAligned ? "Line up the labels, adjusted" : "Line up the labels"
            }
            icon="swap-horizontal"
            isFloating
            style={isAligned && styles.aligned}
            onPress={onAlign}
          />
        ) : (
          <IconButton
            label="Move to…"
            icon="location-outline"
            isFloating
            onPress={onMoveTo}
          />
        )}
      </View>
      <OptionSheet
        isVisible={openSheet === "category"}
        title="Category"
        options={CATEGORY_OPTIONS}
        value={filters.category}
        onChange={(category) => onFiltersChange({ category })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === "range"}
        title="Range"
        options={AR_RANGES_METERS.map((value) => ({
          value,
          label: `Within ${formatDistance(value, units)}`,
        }))}
        value={filters.rangeMeters}
        onChange={(rangeMeters) => onFiltersChange({ rangeMeters })}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  aligned: { backgroundColor: palette.highlight },
  toolbar: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    gap: 6,
    pointerEvents: "box-none",
  },
  row: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    pointerEvents: "box-none",
  },
});
