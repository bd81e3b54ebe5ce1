// A forecast feed that returns fixed values, dated from today, and can be set to fail.

import { addDays, getCityDate } from "../../utils/cityTime.js";

const CURRENT_CONDITIONS = {
  tempC: 20,
  feelsC: 19,
  windKph: 13,
  code: 0,
  isDay: true,
};
const DAILY_CONDITIONS = [
  { highC: 22, lowC: 11, code: 0, precipPct: 0 },
  { highC: 21, lowC: 12, code: 2, precipPct: 5 },
  { highC: 18, lowC: 12, code: 45, precipPct: 15 },
  { highC: 16, lowC: 9, code: 80, precipPct: 70 },
  { highC: 24, lowC: 13, code: 1, precipPct: 0 },
];

export function createLocalForecastFeed() {
  let isFailing = false;

  return {
    setFailing(shouldFail) {
      isFailing = shouldFail;
    },

    async fetchSnapshot() {
      if (isFailing) {
        throw new Error("The local forecast feed is set to fail");
      }
      const fetchedAt = new Date().toISOString();
      return {
        fetchedAt,
        current: CURRENT_CONDITIONS,
        daily: DAILY_CONDITIONS.map((conditions, dayOffset) => ({
          date: addDays(getCityDate(fetchedAt), dayOffset),
          ...conditions,
        })),
      };
    },
  };
}
