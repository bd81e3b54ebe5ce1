// The category list and listing page on a phone.

import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking, RefreshControl, Share } from "react-native";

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
