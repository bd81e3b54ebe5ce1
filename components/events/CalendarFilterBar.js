// The calendar's date and type filters, in one scrolling row.

import { useState } from "react";

import { formatDateRange } from "../../utils/dateText.js";
import { formatCount } from "../../utils/text.js";
import Pill from "../common/Pill.js";
import PillRow from "../common/PillRow.js";
import SubcategoryPill from "../common/SubcategoryPill.js";
import SubcategorySheet from "../common/SubcategorySheet.js";
import TextButton from "../common/TextButton.js";
import DateRangeSheet from "./DateRangeSheet.js";

export default function CalendarFilterBar({ calendar }) {
  const { selection, today, changeFilters } = calendar;
  const { subcategories } = selection;
  const [openSheet, setOpenSheet] = useState(null);
  const rangeText = formatDateRange(selection, today);
  const isFiltered = Boolean(
    rangeText || subcategories.length > 0 || selection.selectedDate,
  );
  const sheetProps = {
    isVisible: true,
    doneLabel: `Show ${formatCount(calendar.matchCount, "event")}`,
    onClose: () => setOpenSheet(null),
  };

  return (
    <>
      <PillRow>
        <Pill
          label={rangeText ?? "Dates"}
          icon="calendar-outline"
          hasMenu
          isSelected={rangeText !== null}
          onPress={() => setOpenSheet("dates")}
        />
        <SubcategoryPill
          subcategories={subcategories}
          onPress={() => setOpenSheet("type")}
        />
        {isFiltered && (
          <TextButton label="Clear" onPress={calendar.clearFilters} />
        )}
      </PillRow>
      {openSheet === "dates" && (
        <DateRangeSheet
          range={selection}
          today={today}
          onChange={changeFilters}
          {...sheetProps}
        />
      )}
      {openSheet === "type" && (
        <SubcategorySheet
          entries={calendar.eventsInRange}
          value={subcategories}
          onChange={(value) => changeFilters({ subcategories: value })}
          {...sheetProps}
        />
      )}
    </>
  );
}
