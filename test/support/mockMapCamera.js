// Lays out the full-screen map on a phone, and drives and reads its mocked native camera.

import { MapView } from "@rnmapbox/maps";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules, View } from "react-native";

import { fromLngLat, toLngLat } from "../../utils/mapFeatures.js";
import { renderApp } from "./renderApp.js";

export const MAP_SIZE = { width: 390, height: 700 };
const HEADER_HEIGHT = 120;

/** Sets where the gap between the header and the card ends, measured from the top of the map. */
export function setGapBottom(gapBottom) {
  const gap = screen
    .UNSAFE_getAllByType(View)
    .find((view) => view.props.testID === "map-gap");
  Object.assign(gap.instance, {
    offsetTop: HEADER_HEIGHT,
    offsetWidth: MAP_SIZE.width,
    offsetHeight: gapBottom - HEADER_HEIGHT,
  });
}

export async function renderMap(options) {
  // Camera commands need a node handle, which the test renderer does not have.
  jest
    .spyOn(jest.requireActual("react-native"), "findNodeHandle", "get")
    .mockReturnValue(() => 1);
  await renderApp({ path: "map", ...options });
  const layoutEvent = { nativeEvent: { layout: MAP_SIZE } };
  const mapView = await screen.findByTestId("map-view");
  // MapView renders its camera and sources only after its first layout.
  await act(async () => fireEvent(mapView, "layout", layoutEvent));
  setGapBottom(MAP_SIZE.height);
  await act(async () =>
    fireEvent(screen.getByTestId("map-gap"), "layout", layoutEvent),
  );
}

export function emitCameraChange({ center, zoom, isGestureActive = true }) {
  screen.UNSAFE_getByType(MapView).props.onCameraChanged({
    properties: { center: toLngLat(center), zoom },
    gestures: { isGestureActive },
  });
}

/** Returns the stops sent to the native camera, each with its `center` as `{ lat, lng }`. */
export function getCameraStops() {
  return NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls.map(
    ([, stop]) => ({
      ...stop,
      center: fromLngLat(
        JSON.parse(stop.centerCoordinate).geometry.coordinates,
      ),
    }),
  );
}

export function clearCameraStops() {
  NativeModules.RNMBXCameraModule.updateCameraStop.mockClear();
}
