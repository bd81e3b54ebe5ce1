// A listing's weekly opening hours, or none.

import { WEEKDAY_KEYS, WEEKDAY_NAMES } from "../../constants/content.js";
import { useFormField } from "../../hooks/useFormField.js";
import { showSnackbar } from "../../stores/snackbarStore.js";
import { addSpan, buildWeek } from "../../utils/editor/typedHours.js";
import FieldError from "../common/FieldError.js";
import Pill from "../common/Pill.js";
import RowGroup from "../common/RowGroup.js";
import DayHours from "./DayHours.js";
import FieldFrame from "./FieldFrame.js";
import Hint from "./Hint.js";
import PillGroup from "./PillGroup.js";

const CLOSED_WEEK = buildWeek(() => []);
const ALWAYS_OPEN_WEEK = buildWeek(() => [{ open: "12 AM", close: "12 AM" }]);

export default function HoursField() {
  const { value: week, error, onChange, viewRef } = useFormField("hours");

  function replaceWeek(newWeek, message) {
    onChange(newWeek);
    showSnackbar(message, { label: "Undo", onPress: () => onChange(week) });
  }

  if (!week) {
    return (
      <FieldFrame ref={viewRef} error={error}>
        <Hint>Visitors see “Hours not listed”.</Hint>
        <PillGroup>
          <Pill
            label="Add hours"
            icon="add"
            onPress={() => onChange(addSpan(CLOSED_WEEK, "mon"))}
          />
          <Pill
            label="Open 24 hours"
            icon="time-outline"
            onPress={() => onChange(ALWAYS_OPEN_WEEK)}
          />
        </PillGroup>
      </FieldFrame>
    );
  }

  return (
    <FieldFrame ref={viewRef}>
      <FieldError message={error} />
      <RowGroup>
        {WEEKDAY_KEYS.map((weekday, weekdayIndex) => (
          <DayHours
            key={weekday}
            dayName={WEEKDAY_NAMES[weekdayIndex]}
            spans={week[weekday]}
            showsErrors={Boolean(error)}
            onChange={(spans) => onChange({ ...week, [weekday]: spans })}
            onAddSpan={() => onChange(addSpan(week, weekday))}
            onCopyToAllDays={() =>
              replaceWeek(
                buildWeek(() => week[weekday]),
                "Hours copied to all days.",
              )
            }
          />
        ))}
      </RowGroup>
      <PillGroup>
        <Pill
          label="Remove all hours"
          icon="close"
          onPress={() => replaceWeek(null, "Hours removed.")}
        />
      </PillGroup>
    </FieldFrame>
  );
}
