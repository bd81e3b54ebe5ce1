// The current time, updated on each minute boundary and when the app resumes.

import { create } from "zustand";

import { MINUTE_MS } from "../constants/time.js";
import { runWhileForeground } from "../services/appLifecycle.js";
import { getCityDate } from "../utils/cityTime.js";
import { getWeekMinute } from "../utils/hours.js";

function readClock() {
  const nowMs = Date.now();
  return {
    nowMs,
    cityDate: getCityDate(nowMs),
    weekMinute: getWeekMinute(nowMs),
  };
}

export const useClockStore = create(readClock);

export function startClock() {
  return runWhileForeground(() => {
    let timer;
    function updateClock() {
      useClockStore.setState(readClock());
      timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS) + 1);
    }
    updateClock();
    return () => clearTimeout(timer);
  });
}
