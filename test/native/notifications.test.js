// Event reminders and deal notifications through expo-notifications.

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { HOUR_MS } from "../../constants/time.js";
import { resetCache, syncGuide } from "../../stores/guideStore.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import {
  createDeal,
  createEvent,
  createListing,
} from "../support/guideEntries.js";
import { mockApi } from "../support/mockApi.js";
import { renderApp } from "../support/renderApp.js";

function getEventTimes(hoursAhead) {
  const startMs = Date.now() + hoursAhead * HOUR_MS;
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + HOUR_MS).toISOString(),
  };
}

function getReminderDate({ startsAt }) {
  return new Date(Date.parse(startsAt) - 2 * HOUR_MS);
}

function createResponse(identifier) {
  return { notification: { request: { identifier } } };
}

const cafe = createListing({ name: "Marea Coffee" });
const concert = createEvent({
  title: "Sunset Jazz",
  description: "A quartet plays.",
  ...getEventTimes(5),
});
const oldDeal = createDeal({
  listingId: cafe.id,
  title: "Free refill",
  terms: "Drip coffee only.",
});
const newDeal = createDeal({ listingId: cafe.id, title: "Free pastry" });

// What the operating system holds: pending requests by identifier, and those already shown.
let pendingRequests;
let shownRequests;
let guide;

function pollGuide(changes) {
  Object.assign(guide, changes);
  return act(() => syncGuide({ isFullSync: true }));
}

function saveSettings(changes) {
  return act(() => useSettingsStore.save(changes));
}

function toggleHeart() {
  return act(async () =>
    fireEvent.press(screen.getByRole("checkbox", { name: "Save Sunset Jazz" })),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  pendingRequests = new Map();
  shownRequests = [];
  guide = { listings: [cafe], events: [concert], deals: [oldDeal] };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    request.trigger.date
      ? pendingRequests.set(request.identifier, request)
      : shownRequests.push(request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(
    async (identifier) => pendingRequests.delete(identifier),
  );
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(
    async () => [...pendingRequests.values()],
  );
});

describe("a saved event's reminder", () => {
  beforeEach(async () => {
    await renderApp({ path: `event/${concert.id}`, guide });
    await saveSettings({ notifyEvents: true });
    await toggleHeart();
    await waitFor(() => expect(pendingRequests.size).toBe(1));
  });

  it("has a date trigger two hours before the start", () => {
    expect(pendingRequests.get(`event/${concert.id}`)).toMatchObject({
      content: {
        title: "Event reminder",
        body: expect.stringMatching(/^Sunset Jazz starts at/),
      },
      trigger: {
        type: "date",
        date: getReminderDate(concert),
        channelId: "reminders",
      },
    });
  });

  it("moves with the event", async () => {
    const movedConcert = { ...concert, ...getEventTimes(30) };
    await pollGuide({ events: [movedConcert] });
    expect(
      [...pendingRequests.values()].map(({ trigger }) => trigger.date),
    ).toEqual([getReminderDate(movedConcert)]);
  });

  it.each([
    ["the bookmark is removed", toggleHeart],
    ["reminders are turned off", () => saveSettings({ notifyEvents: false })],
    ["the event leaves the guide", () => pollGuide({ events: [] })],
    [
      "the event moves to within two hours",
      () => pollGuide({ events: [{ ...concert, ...getEventTimes(1) }] }),
    ],
    ["the event left while the app was closed", () => renderApp({ guide: {} })],
  ])("is canceled when %s", async (_, applyChange) => {
    await applyChange();
    await waitFor(() => expect(pendingRequests.size).toBe(0));
  });

  it("survives a cache reset while offline", async () => {
    mockApi({});
    await act(resetCache);
    expect(pendingRequests.size).toBe(1);
  });
});

describe("deal notifications", () => {
  it("announce nothing on the first sync", async () => {
    await renderApp({ guide: null });
    await saveSettings({ notifyDeals: true });
    await renderApp({ guide });
    expect(shownRequests).toEqual([]);
  });

  it("announce a new deal once, through hiding, a cache reset and a restart", async () => {
    await renderApp({ guide });
    await saveSettings({ notifyDeals: true });
    await pollGuide({ deals: [oldDeal, newDeal] });
    await pollGuide({ deals: [] });
    await pollGuide({ deals: [oldDeal, newDeal] });
    await act(resetCache);
    await renderApp({ guide });

    expect(shownRequests).toMatchObject([
      {
        content: { title: "New deal", body: "Free pastry at Marea Coffee" },
        trigger: { channelId: "deals" },
      },
    ]);
  });

  it("skip a deal that arrived while they were off", async () => {
    await renderApp({ guide });
    await pollGuide({ deals: [oldDeal, newDeal] });
    await saveSettings({ notifyDeals: true });
    await pollGuide({ deals: [newDeal] });
    expect(shownRequests).toEqual([]);
  });
});

describe("tapping a notification", () => {
  it("opens the event when it launches the app", async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      createResponse(`event/${concert.id}`),
    );
    await renderApp({ guide });
    expect(await screen.findByText("A quartet plays.")).toBeOnTheScreen();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("opens the deal while the app runs", async () => {
    await renderApp({ guide });
    const [handleResponse] =
      Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => handleResponse(createResponse(`deal/${oldDeal.id}`)));
    expect(await screen.findByText("Drip coffee only.")).toBeOnTheScreen();
  });
});

describe("permission", () => {
  const getSwitch = () =>
    screen.getByRole("switch", { name: "Event reminders" });

  async function turnSwitchOn({ granted }) {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
    await act(async () => fireEvent.press(getSwitch()));
  }

  beforeEach(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    await renderApp({ path: "settings", guide });
  });

  it("is not requested for a choice that came from the account", async () => {
    await saveSettings({ notifyEvents: true });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(getSwitch()).not.toBeChecked();
  });

  it("turns the switch on when granted", async () => {
    await turnSwitchOn({ granted: true });
    expect(getSwitch()).toBeChecked();
  });

  it("leaves the switch off and offers the system settings when refused", async () => {
    await turnSwitchOn({ granted: false });
    expect(getSwitch()).not.toBeChecked();
    expect(
      screen.getByRole("button", { name: "Open settings" }),
    ).toBeOnTheScreen();
  });

  it("is requested after Android's two channels exist", async () => {
    await turnSwitchOn({ granted: true });
    const [requestOrder] =
      Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    const channelOrders =
      Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrders.filter((order) => order < requestOrder)).toHaveLength(
      Platform.select({ android: 2, ios: 0 }),
    );
  });
});
