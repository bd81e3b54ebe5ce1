// The category list and listing page on a phone.

import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking, RefreshControl, ScrollView, Share } from "react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { createListing } from "../support/guideEntries.js";
import { emitPosition } from "../support/mockLocation.js";
import { renderApp } from "../support/renderApp.js";

const northCafe = createListing({
  name: "North Cafe",
  priceLevel: 1,
  phone: "(805) 555-0142",
  ...getDestinationPoint(CITY_CENTER, 0, 100),
});
const southCafe = createListing({
  name: "South Cafe",
  priceLevel: 2,
  ...getDestinationPoint(CITY_CENTER, 180, 110),
});
const guide = { listings: [southCafe, northCafe] };

function getListedNames() {
  return screen
    .getAllByTestId("listing-name")
    .map((element) => element.props.children);
}

describe("category list", () => {
  it("lists the nearest place first", async () => {
    await renderApp({ path: "category/dine", guide });
    expect(getListedNames()).toEqual(["North Cafe", "South Cafe"]);
  });

  it("keeps a price filter after a restart", async () => {
    await renderApp({ path: "category/dine", guide });
    fireEvent.press(screen.getByRole("button", { name: "Price" }));
    await act(async () =>
      fireEvent.press(screen.getByText("$$ · Moderate (1)")),
    );

    await renderApp({ path: "category/dine", guide });
    expect(getListedNames()).toEqual(["South Cafe"]);
  });

  it("shows a new listing on pull-to-refresh", async () => {
    const changingGuide = { listings: [northCafe] };
    await renderApp({ path: "category/dine", guide: changingGuide });
    changingGuide.listings = [northCafe, southCafe];

    await act(() =>
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
    );
    expect(screen.getByText("South Cafe")).toBeOnTheScreen();
  });

  it("ignores GPS drift under 50 m", async () => {
    await renderApp({
      path: "category/dine",
      guide: { listings: [northCafe] },
    });
    await emitPosition(getDestinationPoint(CITY_CENTER, 180, 40));
    expect(screen.getByText("$ · 0.06 mi")).toBeOnTheScreen();
  });

  it("updates distances after real movement", async () => {
    await renderApp({
      path: "category/dine",
      guide: { listings: [northCafe] },
    });
    await emitPosition(getDestinationPoint(CITY_CENTER, 180, 220));
    expect(screen.getByText("$ · 0.2 mi")).toBeOnTheScreen();
  });
});

describe("category list's scroll position", () => {
  // The height that the FlashList mock measures for every row.
  const ROW_HEIGHT = 120;
  const SCROLL_OFFSET = 10.5 * ROW_HEIGHT;
  const listings = Array.from({ length: 40 }, (_, index) =>
    createListing(
      getDestinationPoint(CITY_CENTER, index < 20 ? 0 : 180, 200 + 10 * index),
    ),
  );
  let changingGuide;

  async function openListAt(offset) {
    changingGuide = { listings };
    await renderApp({ path: "category/dine", guide: changingGuide });
    await act(async () =>
      fireEvent.scroll(screen.getAllByTestId("listing-card")[0], {
        nativeEvent: { contentOffset: { x: 0, y: offset } },
      }),
    );
    ScrollView.prototype.scrollTo.mockClear();
  }

  function refreshListings(nextListings) {
    changingGuide.listings = nextListings;
    return act(() =>
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
    );
  }

  function getRequestedOffsets() {
    return ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);
  }

  it("follows the visible cards when a listing is added above them", async () => {
    await openListAt(SCROLL_OFFSET);
    await refreshListings([northCafe, ...listings]);
    expect(getRequestedOffsets()).toEqual([SCROLL_OFFSET + ROW_HEIGHT]);
  });

  it("follows the visible cards when a listing is removed above them", async () => {
    await openListAt(SCROLL_OFFSET);
    await refreshListings(listings.slice(1));
    expect(getRequestedOffsets()).toEqual([SCROLL_OFFSET - ROW_HEIGHT]);
  });

  it("follows the other cards when the first visible one moves to the end", async () => {
    await openListAt(SCROLL_OFFSET);
    await refreshListings(
      listings.with(10, { ...listings[10], lat: null, lng: null }),
    );
    expect(getRequestedOffsets()).toEqual([SCROLL_OFFSET - ROW_HEIGHT]);
  });

  it("stays at the top when a new first listing arrives", async () => {
    await openListAt(0);
    await refreshListings([northCafe, ...listings]);
    expect(getRequestedOffsets()).toEqual([]);
  });

  it("keeps its offset when movement sorts the visible cards far down", async () => {
    await openListAt(SCROLL_OFFSET);
    await emitPosition(getDestinationPoint(CITY_CENTER, 180, 1000));
    expect(getRequestedOffsets()).toEqual([]);
  });

  it("returns to the top when a filter changes", async () => {
    await openListAt(SCROLL_OFFSET);
    await act(async () =>
      fireEvent.press(screen.getByRole("checkbox", { name: "Has deal" })),
    );
    expect(getRequestedOffsets()).toEqual([0]);
  });
});

describe("location permission", () => {
  it("is not requested on Home", async () => {
    await renderApp({ guide, locationPermission: "undetermined" });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("is requested once when a list opens", async () => {
    await renderApp({
      path: "category/dine",
      guide,
      locationPermission: "undetermined",
    });
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("offers the system settings after a refusal", async () => {
    await renderApp({
      path: "category/dine",
      guide,
      locationPermission: "denied",
    });
    fireEvent.press(screen.getByRole("button", { name: "Turn on" }));
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("listing page", () => {
  const path = `listing/${northCafe.id}`;

  it("opens from the cache after an offline restart", async () => {
    await renderApp({ guide });
    await renderApp({ path, guide: null });
    expect(screen.getByText(northCafe.description)).toBeOnTheScreen();
  });

  it("dials the phone number", async () => {
    await renderApp({ path, guide });
    fireEvent.press(screen.getByRole("link", { name: "Call (805) 555-0142" }));
    expect(Linking.openURL).toHaveBeenCalledWith("tel:8055550142");
  });

  it("shares the name, address and web link", async () => {
    jest.spyOn(Share, "share").mockResolvedValue({});
    await renderApp({ path, guide });
    fireEvent.press(screen.getByRole("button", { name: "Share" }));
    expect(Share.share).toHaveBeenCalledWith({
      title: "North Cafe",
      message: `North Cafe\n800 State St, Santa Barbara, CA\nhttps://paseo.example/${path}`,
    });
  });
});
