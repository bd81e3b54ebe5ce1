// Adds an event to the phone's calendar through the system's own dialog.

// The package's root export of this dialog throws.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import { CITY_TIME_ZONE } from "../constants/city.js";

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === "ios" &&
    Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

/** Resolves to "denied" or the dialog's action. Android always reports "done", whether or not the event was saved. */
export async function addCalendarEntry({
  title,
  startDate,
  endDate,
  location,
  notes,
}) {
  if (isPermissionRequired()) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) {
      return "denied";
    }
  }
  const { action } = await createEventInCalendarAsync({
    title,
    startDate,
    endDate,
    location,
    notes,
    timeZone: CITY_TIME_ZONE,
  });
  return action;
}
