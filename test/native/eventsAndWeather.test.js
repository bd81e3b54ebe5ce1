// The event and weather screens on a phone, and the system calendar dialog.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import { createLocalForecastFeed } from "../../dev/standIns/localForecastFeed.js";
import { createEvent, createListing } from "../support/guideEntries.js";
import { renderApp } from "../support/renderApp.js";

const venue = createListing({
  name: "Teatro Paloma",
  address: "18 E Victoria St",
});
const concert = createEvent({
  title: "Guitar Night",
  subcategory: "music",
  description: "Doors open at 7.",
  priceText: "$28",
  venueListingId: venue.id,
});
const market = createEvent({ title: "Makers’ Market", subcategory: "market" });
const guide = { listings: [venue], events: [concert, market] };

describe("Add to calendar", () => {
  async function pressAddToCalendar({ systemVersion = "17.0" } = {}) {
    await renderApp({ path: `event/${concert.id}`, guide });
    const versionSpy = jest
      .spyOn(Platform, "Version", "get")
      .mockReturnValue(systemVersion);
    await act(async () =>
      fireEvent.press(screen.getByRole("button", { name: "Add to calendar" })),
    );
    versionSpy.mockRestore();
  }

  beforeEach(() => {
    jest.clearAllMocks();
    createEventInCalendarAsync.mockResolvedValue({ action: "saved" });
  });

  it("opens the system dialog with the event, without asking for permission", async () => {
    await pressAddToCalendar();

    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: "Guitar Night",
      startDate: new Date(concert.startsAt),
      endDate: new Date(concert.endsAt),
      location: "Teatro Paloma, 18 E Victoria St, Santa Barbara, CA",
      notes: "Doors open at 7.\n\n$28",
      timeZone: "America/Los_Angeles",
    });
  });

  it.each([
    ["saved", 1],
    ["canceled", 0],
    ["done", 0],
  ])('confirms only a known save: "%s"', async (action, confirmationCount) => {
    createEventInCalendarAsync.mockResolvedValue({ action });
    await pressAddToCalendar();
    expect(screen.queryAllByText("Added to your calendar.")).toHaveLength(
      confirmationCount,
    );
  });

  it("needs permission on iOS 16 only", async () => {
    requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
    await pressAddToCalendar({
      systemVersion: Platform.select({ ios: "16.7", android: 24 }),
    });
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });

  it("says so when the phone has no calendar app", async () => {
    createEventInCalendarAsync.mockRejectedValue(
      new Error("ActivityNotFoundException"),
    );
    await pressAddToCalendar();
    expect(
      screen.getByText("This event couldn't be added to your calendar."),
    ).toBeOnTheScreen();
  });
});

describe("events calendar", () => {
  it("shows an event's later days as compact rows", async () => {
    const festival = createEvent({
      startsAt: "2090-06-10T17:00:00Z",
      endsAt: "2090-06-12T17:00:00Z",
    });
    await renderApp({ path: "events", guide: { events: [festival] } });

    expect(screen.getAllByTestId("event-card")).toHaveLength(1);
    expect(
      screen.getAllByText("Continues until Jun 12, 2090, 10 AM"),
    ).toHaveLength(2);
  });

  it("filters by type", async () => {
    await renderApp({ path: "events", guide });
    fireEvent.press(screen.getByRole("button", { name: "Type" }));
    fireEvent.press(screen.getByText("Market (1)"));
    fireEvent.press(screen.getByRole("button", { name: "Show 1 event" }));

    expect(screen.queryAllByText("Makers’ Market")).not.toHaveLength(0);
    expect(screen.queryAllByText("Guitar Night")).toHaveLength(0);
  });
});

describe("weather", () => {
  const api = {
    "GET /weather": async () => ({
      data: await createLocalForecastFeed().fetchSnapshot(),
    }),
  };

  it("shows the stored forecast after an offline restart", async () => {
    await renderApp({ path: "weather", api });
    await renderApp({ path: "weather", guide: null });
    expect(screen.getAllByTestId("forecast-day")).toHaveLength(5);
  });

  it("replaces a corrupt stored snapshot", async () => {
    await AsyncStorage.setItem(
      "paseo.cache.weather",
      '{"version":1,"state":{"snapshot":{"daily":7}}}',
    );
    await renderApp({ path: "weather", api });
    expect(screen.getAllByTestId("forecast-day")).toHaveLength(5);
  });
});
