// The date filter: shortcuts, and fields for the first and last day.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import { listRangePresets } from "../../utils/eventCalendar.js";
import ActionButton from "../common/ActionButton.js";
import DateField from "../common/DateField.js";
import Pill from "../common/Pill.js";
import Sheet from "../common/Sheet.js";

const ANY_DATES = { label: "Any dates", from: null, to: null };

function isRangeReversed({ from, to }) {
  return from !== null && to !== null && to < from;
}

export default function DateRangeSheet({
  range,
  today,
  doneLabel,
  onChange,
  onClose,
  ...sheetProps
}) {
  const presets = [ANY_DATES, ...listRangePresets(today)];
  const activePreset = presets.find(
    ({ from, to }) => from === range.from && to === range.to,
  );
  const isReversed = isRangeReversed(range);

  function handleFirstDayChange(from) {
    onChange({
      from,
      to: isRangeReversed({ ...range, from }) ? null : range.to,
    });
  }

  // The last day is kept while it is being typed, when its year is still too small.
  function handleClose() {
    if (isReversed) {
      onChange({ to: null });
    }
    onClose();
  }

  return (
    <Sheet
      title="Dates"
      footer={
        <ActionButton
          label={doneLabel}
          isDisabled={isReversed}
          onPress={onClose}
        />
      }
      onClose={handleClose}
      {...sheetProps}
    >
      <View
        role="radiogroup"
        aria-label="Date shortcuts"
        style={styles.presets}
      >
        {presets.map(({ label, from, to }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            isSelected={label === activePreset?.label}
            onPress={() => onChange({ from, to })}
          />
        ))}
      </View>
      <DateField
        label="First day"
        value={range.from}
        onChange={(from) => handleFirstDayChange(from || null)}
      />
      <DateField
        label="Last day"
        value={range.to}
        error={
          isReversed ? "The last day can't be before the first day." : null
        }
        onChange={(to) => onChange({ to: to || null })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
