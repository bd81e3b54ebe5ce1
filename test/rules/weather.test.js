// How a weather snapshot reads.

import { expect } from "chai";

import { MINUTE_MS } from "../../constants/time.js";
import {
  formatDegrees,
  formatForecastDay,
  formatUpdatedTime,
  formatWindSpeed,
  getCondition,
  isSnapshotStale,
} from "../../utils/weather.js";

const OPEN_METEO_CODES = [
  0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77,
  80, 81, 82, 85, 86, 95, 96, 99,
];
// 11:05 PM on Tuesday, January 12 in the city.
const FETCHED_AT = "2027-01-13T07:05:00.000Z";

describe("weather text", () => {
  it("names every code that Open-Meteo sends", () => {
    expect(
      OPEN_METEO_CODES.filter((code) => !getCondition({ code }).label),
    ).to.deep.equal([]);
  });

  it("makes no claim about the sky for an unknown code", () => {
    expect(getCondition({ code: 42 })).to.deep.equal({
      label: "",
      icon: "thermometer",
    });
  });

  it("shows the moon on a clear night", () => {
    expect(getCondition({ code: 0, isDay: false }).icon).to.equal("moon");
  });

  it("converts before rounding", () => {
    expect(formatDegrees(20.4, "F")).to.equal("69°");
    expect(formatDegrees(20.4, "C")).to.equal("20°");
  });

  it("never shows negative zero", () => {
    expect(formatDegrees(-0.3, "C")).to.equal("0°");
  });

  it("gives wind in the units that go with the temperature", () => {
    expect(formatWindSpeed(16.1, "F")).to.equal("10 mph");
    expect(formatWindSpeed(16.1, "C")).to.equal("16 km/h");
  });

  it("names an old forecast's days relative to today", () => {
    const dates = ["2027-01-12", "2027-01-13", "2027-01-14", "2027-01-15"];

    expect(
      dates.map((date) => formatForecastDay(date, "2027-01-13")),
    ).to.deep.equal(["Yesterday", "Today", "Tomorrow", "Friday"]);
  });

  it("dates a forecast day from an earlier week", () => {
    expect(formatForecastDay("2027-01-08", "2027-01-13")).to.equal(
      "Fri, Jan 8",
    );
  });

  it("adds the day to the update time only when it is not today", () => {
    expect(formatUpdatedTime(FETCHED_AT, "2027-01-12")).to.match(
      /^Updated 11:05\sPM/,
    );
    expect(formatUpdatedTime(FETCHED_AT, "2027-01-13")).to.match(
      /^Updated Tue, Jan 12, 11:05\sPM/,
    );
  });

  it("treats a snapshot as stale after 30 minutes", () => {
    const snapshot = { fetchedAt: FETCHED_AT };
    const limitMs = Date.parse(FETCHED_AT) + 30 * MINUTE_MS;

    expect(isSnapshotStale(snapshot, limitMs)).to.equal(false);
    expect(isSnapshotStale(snapshot, limitMs + 1)).to.equal(true);
  });
});
