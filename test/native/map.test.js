// The Mapbox map on a phone.

import { Camera, MapView, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, NativeModules, Platform } from "react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { createListing } from "../support/guideEntries.js";
import { renderApp } from "../support/renderApp.js";

const cafe = createListing({
  name: "Marea Coffee",
  ...getDestinationPoint(CITY_CENTER, 0, 800),
});
const hotel = createListing({ name: "Casa Azul", category: "stay" });
const tour = createListing({ name: "Roaming Tour", lat: null, lng: null });

async function openMap(options) {
  await renderApp({
    path: "map",
    guide: { listings: [cafe, hotel, tour] },
    ...options,
  });
  // MapView renders its sources only after its first layout.
  fireEvent(await screen.findByTestId("map-view"), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

function findSource(id) {
  return screen
    .UNSAFE_getAllByType(ShapeSource)
    .find((source) => source.props.id === id);
}

function findPinFeature(listing) {
  return findSource("pins").props.shape.features.find(
    (feature) => feature.properties.id === listing.id,
  );
}

function pressFeature(feature) {
  const [longitude, latitude] = feature.geometry.coordinates;
  return act(() =>
    findSource("pins").props.onPress({
      features: [feature],
      coordinates: { latitude, longitude },
    }),
  );
}

function pressCluster({ expansionZoom }) {
  const leaves = [findPinFeature(cafe), findPinFeature(hotel)];
  jest
    .spyOn(ShapeSource.prototype, "getClusterExpansionZoom")
    .mockResolvedValue(expansionZoom);
  jest
    .spyOn(ShapeSource.prototype, "getClusterLeaves")
    .mockImplementation(async (_feature, limit) => ({
      features: leaves.slice(0, limit),
    }));
  return pressFeature({
    ...leaves[0],
    properties: { cluster: true, cluster_id: 1, point_count: leaves.length },
  });
}

async function openDirections() {
  await openMap();
  await pressFeature(findPinFeature(cafe));
  fireEvent.press(screen.getByRole("button", { name: "Directions" }));
  await screen.findByLabelText(/min walk/);
}

describe("map", () => {
  it("turns telemetry off after setting the token", async () => {
    await openMap();
    const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
      setTelemetryEnabled.mock.invocationCallOrder[0],
    );
  });

  it("starts on the city center when location is denied", async () => {
    await openMap({ locationPermission: "denied" });
    expect(
      screen.UNSAFE_getByType(Camera.type).props.defaultSettings
        .centerCoordinate,
    ).toEqual([CITY_CENTER.lng, CITY_CENTER.lat]);
  });

  it("has a pin for each listing with coordinates", async () => {
    await openMap();
    expect(
      findSource("pins").props.shape.features.map(
        (feature) => feature.properties,
      ),
    ).toEqual([
      { id: hotel.id, category: "stay" },
      { id: cafe.id, category: "dine" },
    ]);
  });

  it("passes the shared layers in the native style format", async () => {
    await openMap();
    const pinLayer = screen
      .UNSAFE_getAllByType(SymbolLayer)
      .find((layer) => layer.props.id === "pin");
    expect(pinLayer.props.style).toMatchObject({
      iconImage: ["concat", "pin-", ["get", "category"]],
      iconAllowOverlap: true,
    });
  });

  it("lists every pin of a cluster that no zoom separates", async () => {
    await openMap();
    await pressCluster({ expansionZoom: 20 });
    expect(screen.getByText("2 places here")).toBeOnTheScreen();
  });

  it("opens no sheet for a cluster that zooming separates", async () => {
    await openMap();
    await pressCluster({ expansionZoom: 16 });
    expect(screen.queryByText("2 places here")).toBeNull();
  });

  it("sets a virtual origin on a long press", async () => {
    await openMap();
    await act(async () =>
      screen
        .UNSAFE_getByType(MapView)
        .props.onLongPress({ geometry: { coordinates: [-119.7, 34.43] } }),
    );
    expect(screen.getByText("Virtual · Dropped pin")).toBeOnTheScreen();
  });

  it("draws the route from the origin to the selected pin", async () => {
    await openDirections();
    const line = findSource("route").props.shape.features.find(
      (feature) => feature.properties.role === "line",
    );
    expect(line.geometry.coordinates).toEqual([
      [CITY_CENTER.lng, CITY_CENTER.lat],
      [cafe.lng, cafe.lat],
    ]);
  });

  it("hands the route to the platform's maps app", async () => {
    await openDirections();
    fireEvent.press(screen.getByRole("link", { name: "Open in Maps" }));
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: `https://maps.apple.com/?daddr=${cafe.lat},${cafe.lng}&dirflg=w`,
        android: `https://www.google.com/maps/dir/?api=1&destination=${cafe.lat},${cafe.lng}&travelmode=walking`,
      }),
    );
  });

  it("says that the map is unavailable when its style fails to load", async () => {
    await openMap();
    act(() => screen.UNSAFE_getByType(MapView).props.onMapLoadingError());
    expect(screen.getByText("The map is unavailable")).toBeOnTheScreen();
  });

  it("mounts no map view without a token", async () => {
    await renderApp({
      path: "map",
      services: { map: { isAvailable: false, loadEngine: jest.fn() } },
    });
    expect(screen.getByText("The map is unavailable")).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });
});
