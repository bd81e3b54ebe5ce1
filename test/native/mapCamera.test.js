// When the full-screen map's camera moves on a phone, and where to.

import { MapView } from "@rnmapbox/maps";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { DISTRICT_ZOOM } from "../../constants/mapLayers.js";
import { updateFilters } from "../../stores/filtersStore.js";
import { syncGuide } from "../../stores/guideStore.js";
import { returnToDeviceOrigin } from "../../stores/originStore.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { getPixelOffset } from "../../utils/mapCamera.js";
import { createPinCollection, toLngLat } from "../../utils/mapFeatures.js";
import { createListing } from "../support/guideEntries.js";
import { emitPosition } from "../support/mockLocation.js";
import {
  clearCameraStops,
  emitCameraChange,
  getCameraStops,
  MAP_SIZE,
  renderMap,
  setGapBottom,
} from "../support/mockMapCamera.js";

const CARD_TOP = 480;
const NORTH_POINT = getDestinationPoint(CITY_CENTER, 0, 300);
const cafe = createListing(NORTH_POINT);
const southCafe = createListing(getDestinationPoint(CITY_CENTER, 180, 550));
const zoo = createListing({
  category: "play",
  subcategory: "zoo",
  ...getDestinationPoint(CITY_CENTER, 90, 3000),
});
const park = createListing({ category: "play", subcategory: "park" });

async function openMap({ listings = [cafe, southCafe, zoo], ...options } = {}) {
  await renderMap({ guide: { listings }, ...options });
  clearCameraStops();
}

function pressControl(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function pressPin(listing) {
  setGapBottom(CARD_TOP);
  return act(() =>
    screen.UNSAFE_getByProps({ id: "pins" }).props.onPress({
      features: createPinCollection([listing]).features,
      coordinates: { latitude: listing.lat, longitude: listing.lng },
    }),
  );
}

function longPressMap(point) {
  return act(async () =>
    screen
      .UNSAFE_getByType(MapView)
      .props.onLongPress({ geometry: { coordinates: toLngLat(point) } }),
  );
}

function expectInView(point) {
  const { x, y } = getPixelOffset(getCameraStops().at(-1), point);
  expect(Math.abs(x)).toBeLessThan(MAP_SIZE.width / 2);
  expect(Math.abs(y)).toBeLessThan(MAP_SIZE.height / 2);
}

describe("camera and a route", () => {
  it("fits the origin and the destination", async () => {
    await openMap();
    await pressPin(zoo);
    await pressControl("button", "Directions");
    expectInView(CITY_CENTER);
    expectInView(zoo);
  });

  it("centers with zero padding after a route", async () => {
    await openMap();
    await pressPin(cafe);
    await pressControl("button", "Directions");
    await pressControl("button", "Close preview");
    await pressControl("button", "Recenter");
    expect(getCameraStops().at(-1)).toMatchObject({
      center: CITY_CENTER,
      paddingTop: 0,
      paddingRight: 0,
      paddingBottom: 0,
      paddingLeft: 0,
    });
  });
});

describe("camera and the origin", () => {
  it("keeps the zoom on a long press", async () => {
    await openMap();
    emitCameraChange({ center: CITY_CENTER, zoom: 17 });
    await longPressMap(NORTH_POINT);
    expect(getCameraStops()).toMatchObject([{ center: NORTH_POINT, zoom: 17 }]);
  });

  it("centers on a late first position", async () => {
    await openMap({ position: null });
    await emitPosition(NORTH_POINT);
    expect(getCameraStops()).toMatchObject([{ center: NORTH_POINT }]);
  });

  it.each([
    ["a pan", { center: zoo, zoom: DISTRICT_ZOOM }],
    [
      "a zoom that reports no gesture",
      { center: CITY_CENTER, zoom: 15, isGestureActive: false },
    ],
  ])("ignores a late first position after %s", async (_name, cameraChange) => {
    await openMap({ position: null });
    emitCameraChange(cameraChange);
    await emitPosition(NORTH_POINT);
    expect(getCameraStops()).toEqual([]);
  });

  it("ignores a late first position after a pan when the device origin is a stored choice", async () => {
    await openMap();
    await act(returnToDeviceOrigin);
    await openMap({ position: null });
    emitCameraChange({ center: zoo, zoom: DISTRICT_ZOOM });
    await emitPosition(NORTH_POINT);
    expect(getCameraStops()).toEqual([]);
  });

  it("centers on Return to my location after a pan", async () => {
    await openMap();
    await longPressMap(NORTH_POINT);
    emitCameraChange({ center: zoo, zoom: 10 });
    await pressControl("button", "Return to my location");
    expect(getCameraStops().at(-1)).toMatchObject({
      center: CITY_CENTER,
      zoom: DISTRICT_ZOOM,
    });
  });
});

describe("camera and the selected pin", () => {
  it("pans a covered pin above the card at the same zoom", async () => {
    await openMap();
    emitCameraChange({ center: CITY_CENTER, zoom: 15 });
    await pressPin(southCafe);
    const [stop] = getCameraStops();
    expect(stop.zoom).toBe(15);
    expect(
      MAP_SIZE.height / 2 + getPixelOffset(stop, southCafe).y,
    ).toBeLessThan(CARD_TOP);
  });

  it("does not move for an uncovered pin", async () => {
    await openMap();
    await pressPin(cafe);
    expect(getCameraStops()).toEqual([]);
  });
});

describe("camera and filters", () => {
  it("fits the origin and the nearest match when a category's map opens", async () => {
    await renderMap({ path: "map?category=play", guide: { listings: [zoo] } });
    expectInView(CITY_CENTER);
    expectInView(zoo);
  });

  it("shows the nearest match of a new category", async () => {
    await openMap();
    await pressControl("radio", "Play");
    expectInView(zoo);
  });

  it("shows the nearest match of a new filter", async () => {
    await openMap({ path: "map?category=play", listings: [park, zoo] });
    await act(() => updateFilters("play", { subcategories: ["zoo"] }));
    expectInView(zoo);
  });

  it("keeps the nearest match in view after a late first position", async () => {
    await openMap({ path: "map?category=play", position: null });
    await emitPosition(NORTH_POINT);
    expectInView(zoo);
  });

  it("does not move when the visitor has panned to a match", async () => {
    await openMap();
    emitCameraChange({ center: zoo, zoom: 16 });
    await pressControl("radio", "Play");
    expect(getCameraStops()).toEqual([]);
  });

  it("does not move when a poll adds the first match", async () => {
    const listings = [cafe];
    await openMap({ path: "map?category=play", listings });
    listings.push(zoo);
    await act(() => syncGuide({ isFullSync: false }));
    expect(screen.getByText("1 place")).toBeOnTheScreen();
    expect(getCameraStops()).toEqual([]);
  });

  it("does not move with the device", async () => {
    await openMap({ path: "map?category=play" });
    await emitPosition(NORTH_POINT);
    expect(getCameraStops()).toEqual([]);
  });

  it("centers a chosen origin that has no match nearby", async () => {
    await openMap({ path: "map?category=play" });
    await longPressMap(NORTH_POINT);
    expect(getCameraStops()).toMatchObject([{ center: NORTH_POINT }]);
  });
});
