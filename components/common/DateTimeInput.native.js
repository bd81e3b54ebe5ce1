// A button that opens the system date or time picker: a dialog on Android, a sheet on iOS.

import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { CITY_TIME_ZONE } from "../../constants/city.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import {
  getCityDate,
  parseCityDateTime,
  toCityDateTime,
} from "../../utils/cityTime.js";
import ActionButton from "./ActionButton.js";
import Icon from "./Icon.js";
import Sheet from "./Sheet.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

// The pickers exchange instants. A date is paired with noon, and a time with a day that has no DST change.
const REFERENCE_TIME = "12:00";
const REFERENCE_DATE = "2001-01-01";

const MODES = {
  date: {
    icon: "calendar-outline",
    iosDisplay: "inline",
    valueFormat: "yyyy-MM-dd",
    displayFormat: "MMM d, yyyy",
    toDateTime: (date) =>
      parseCityDateTime(`${date ?? getCityDate(Date.now())}T${REFERENCE_TIME}`),
  },
  time: {
    icon: "time-outline",
    iosDisplay: "spinner",
    valueFormat: "HH:mm",
    displayFormat: "h:mm a",
    toDateTime: (time) =>
      parseCityDateTime(`${REFERENCE_DATE}T${time ?? REFERENCE_TIME}`),
  },
};

export default function DateTimeInput({ mode, label, value, style, onChange }) {
  const { icon, iosDisplay, valueFormat, displayFormat, toDateTime } =
    MODES[mode];
  // The unconfirmed selection of the iOS sheet, or null while it is closed.
  const [pendingInstant, setPendingInstant] = useState(null);
  const text = value ? toDateTime(value).toFormat(displayFormat) : "Choose";

  function commitInstant(instant) {
    setPendingInstant(null);
    onChange(instant && toCityDateTime(instant).toFormat(valueFormat));
  }

  function handleOpen() {
    Keyboard.dismiss();
    const instant = toDateTime(value).toJSDate();
    if (Platform.OS === "ios") {
      setPendingInstant(instant);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: instant,
      timeZoneName: CITY_TIME_ZONE,
      neutralButton: value ? { label: "Clear" } : undefined,
      onValueChange: (_event, pickedInstant) => commitInstant(pickedInstant),
      onNeutralButtonPress: () => commitInstant(null),
    });
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={text}
        style={[styles.button, style]}
        onPress={handleOpen}
      >
        <Typography
          color={value ? palette.text : palette.muted}
          style={styles.text}
        >
          {text}
        </Typography>
        <Icon name={icon} color={palette.accent} />
      </Touchable>
      {pendingInstant && (
        <Sheet isVisible title={label} onClose={() => setPendingInstant(null)}>
          <DateTimePicker
            mode={mode}
            display={iosDisplay}
            value={pendingInstant}
            timeZoneName={CITY_TIME_ZONE}
            themeVariant="light"
            accentColor={palette.accent}
            style={styles.picker}
            onValueChange={(_event, instant) => setPendingInstant(instant)}
          />
          <ActionButton
            label="Done"
            onPress={() => commitInstant(pendingInstant)}
          />
          {Boolean(value) && (
            <ActionButton
              label="Clear"
              variant="secondary"
              onPress={() => commitInstant(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
  picker: { alignSelf: "center" },
});
