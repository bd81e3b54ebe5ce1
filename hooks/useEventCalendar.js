// The Events Calendar's filters, month and selected day, and the events that they leave.

import { useMemo, useState } from "react";

import { useClockStore } from "../stores/clockStore.js";
import { buildCalendar, sortEventSpans } from "../utils/eventCalendar.js";
import { useEvents } from "./useGuide.js";

const PAGE_ROW_COUNT = 40;
const INITIAL_SELECTION = {
  from: null,
  to: null,
  subcategories: [],
  month: null,
  selectedDate: null,
};

export function useEventCalendar() {
  const events = useEvents();
  const today = useClockStore((state) => state.cityDate);
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);
  const spans = useMemo(() => sortEventSpans(events), [events]);
  const calendar = useMemo(
    () => buildCalendar(spans, selection, { today, maxRowCount }),
    [spans, selection, today, maxRowCount],
  );

  function changeSelection(changes) {
    setSelection((current) => ({ ...current, ...changes }));
    setMaxRowCount(PAGE_ROW_COUNT);
  }

  function showMoreDays() {
    if (calendar.hasMoreDays) {
      setMaxRowCount(calendar.rowCount + PAGE_ROW_COUNT);
    }
  }

  return {
    ...calendar,
    events,
    today,
    selection,
    showMoreDays,
    changeFilters: (filters) =>
      changeSelection({ ...filters, month: null, selectedDate: null }),
    selectMonth: (month) => changeSelection({ month, selectedDate: null }),
    selectDate: (selectedDate) =>
      changeSelection({ month: calendar.month, selectedDate }),
    clearFilters: () => changeSelection(INITIAL_SELECTION),
  };
}
