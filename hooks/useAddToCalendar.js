// Hands an event to the device's calendar and reports the outcome.

import { useMutation } from "@tanstack/react-query";
import { openSettings } from "expo-linking";

import { addCalendarEntry } from "../services/calendarService";
import { showSnackbar } from "../stores/snackbarStore.js";
import { buildCalendarEntry } from "../utils/calendarEntry.js";

function reportOutcome(outcome) {
  if (outcome === "saved") {
    showSnackbar("Added to your calendar.");
  } else if (outcome === "downloaded") {
    showSnackbar("Open the downloaded file to add it to your calendar.");
  } else if (outcome === "denied") {
    showSnackbar("Paseo needs calendar access to add this event.", {
      label: "Open settings",
      onPress: openSettings,
    });
  }
}

export function useAddToCalendar(event, venue) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => addCalendarEntry(buildCalendarEntry(event, venue)),
    onSuccess: reportOutcome,
    onError: () =>
      showSnackbar("This event couldn't be added to your calendar."),
    gcTime: 0,
  });
  return { addToCalendar: () => mutate(), isAdding: isPending };
}
