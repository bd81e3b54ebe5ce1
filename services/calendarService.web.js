// Downloads an event as an iCalendar file, which any calendar app can open.

import { MINUTE_MS } from "../constants/time.js";
import { foldText } from "../utils/text.js";

function downloadFile(fileName, blob) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the visitor confirms the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** Resolves to "downloaded". */
export async function addCalendarEntry({
  id,
  title,
  startDate,
  endDate,
  location,
  notes,
}) {
  const { ICalCalendar } = await import("ical-generator");
  const calendar = new ICalCalendar({
    prodId: { company: "Paseo", product: "Paseo" },
    events: [
      {
        id,
        summary: title,
        start: startDate,
        end: endDate,
        location,
        description: notes,
      },
    ],
  });
  const fileNameWords = foldText(title).match(/[a-z0-9]+/g) ?? ["event"];
  downloadFile(
    `${fileNameWords.join("-")}.ics`,
    new Blob([calendar.toString()], { type: "text/calendar;charset=utf-8" }),
  );
  return "downloaded";
}
