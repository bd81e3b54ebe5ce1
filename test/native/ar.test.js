// The AR screen on a phone, driven by each platform's sensor events.

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { Animated, StyleSheet } from "react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { MINUTE_MS } from "../../constants/time.js";
import { setVirtualOrigin } from "../../stores/originStore.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { eastCafe, findNorthLabel, openArView } from "../support/arGuide.js";
import {
  convertToScreen,
  getAngleError,
  unprojectPoint,
} from "../support/cameraOracle.js";
import {
  emitPose,
  emitReading,
  mockCameraPermission,
  mockSensors,
  SCREEN_SIZE,
} from "../support/mockArDevice.js";
import { emitPosition } from "../support/mockLocation.js";

function readTransform(testId) {
  return Object.assign(
    {},
    ...StyleSheet.flatten(screen.getByTestId(testId).props.style).transform,
  );
}

function expectEastAnchor(pose) {
  const view = {
    centerX: SCREEN_SIZE.width / 2,
    centerY: SCREEN_SIZE.height / 2,
  };
  return waitFor(() => {
    const { translateX: x, translateY: y } = readTransform(
      `ar-anchor-${eastCafe.id}`,
    );
    const layerDegrees = parseFloat(readTransform("ar-layer").rotate);
    const ray = unprojectPoint(
      convertToScreen({ x, y }, -layerDegrees, view),
      pose,
      SCREEN_SIZE,
    );
    expect(
      Math.hypot(getAngleError(ray.bearing, 90), ray.elevation),
    ).toBeLessThan(1);
  });
}

beforeEach(() => {
  mockSensors();
  mockCameraPermission("granted");
});

describe("AR labels", () => {
  // Native-driven values never reach the test renderer's props, so drive them from JavaScript.
  beforeEach(() => {
    const AnimatedValue = Animated.Value;
    jest
      .spyOn(Animated, "Value")
      .mockImplementation((initialValue) => new AnimatedValue(initialValue));
  });
  afterEach(() => Animated.Value.mockRestore());

  it.each([
    ["device motion", true],
    ["gravity and the magnetometer", false],
  ])(
    "anchors a label on its true bearing from %s",
    async (_source, hasGyroscope) => {
      const pose = { heading: 80, pitch: -15, roll: 25 };
      mockSensors({ hasGyroscope });
      await openArView();
      await emitPose(pose);
      await expectEastAnchor(pose);
    },
  );

  it("moves labels without rendering the scene", async () => {
    await openArView();
    await findNorthLabel();
    const sceneProps = screen.getByTestId("ar-scene").props;
    await emitPose({ heading: 95 });
    await expectEastAnchor({ heading: 95 });
    expect(screen.getByTestId("ar-scene").props === sceneProps).toBe(true);
  });

  it("ignores events with a missing or NaN rotation", async () => {
    await openArView();
    await emitPose({ heading: 95 });
    await emitReading(DeviceMotion, { orientation: 0 });
    await emitReading(DeviceMotion, {
      rotation: { alpha: 0, beta: NaN, gamma: 0 },
      orientation: 0,
    });
    await expectEastAnchor({ heading: 95 });
  });

  it("places labels from a virtual origin until the visitor returns", async () => {
    await openArView();
    await act(() =>
      setVirtualOrigin({
        ...getDestinationPoint(CITY_CENTER, 180, 500),
        label: "Train station",
      }),
    );
    await screen.findByLabelText("North Cafe · 0.5 mi");
    expect(screen.getByText("Virtual · Train station")).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText("Return to my location"));
    expect(await findNorthLabel()).toBeOnTheScreen();
  });
});

describe("AR opened from a listing", () => {
  const path = `ar?listingId=${eastCafe.id}`;

  it("says which way to turn", async () => {
    await openArView({ path });
    expect(
      await screen.findByText("Turn right for East Cafe"),
    ).toBeOnTheScreen();
  });

  it("marks the listing although the category filter excludes it", async () => {
    await openArView({ path: `${path}&category=shop` });
    await emitPose({ heading: 90 });
    expect(screen.getByLabelText("Category: Shop")).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(/East Cafe.*Your destination/),
    ).toBeOnTheScreen();
  });

  it("counts the distance down", async () => {
    await openArView({ path });
    await screen.findByText("0.06 mi · 2 min walk");
    await emitPosition(getDestinationPoint(CITY_CENTER, 90, 35));
    expect(screen.getByText("0.04 mi · 1 min walk")).toBeOnTheScreen();
  });

  it("announces arrival within the fix's error", async () => {
    await openArView({ path });
    await emitPosition({
      ...getDestinationPoint(CITY_CENTER, 90, 85),
      accuracyMeters: 20,
    });
    expect(screen.getByText("East Cafe is right here")).toBeOnTheScreen();
  });
});

describe("AR accuracy", () => {
  it("keeps waiting when no first fix can be had", async () => {
    await openArView({ position: null });
    const [, , onError] = Location.watchPositionAsync.mock.lastCall;
    await act(async () => onError());
    expect(await screen.findByText("Finding your location")).toBeOnTheScreen();
  });

  it("asks for precise location when the fix is coarse", async () => {
    await openArView({ position: { ...CITY_CENTER, accuracyMeters: 1500 } });
    expect(
      await screen.findByText("AR needs your precise location"),
    ).toBeOnTheScreen();
  });

  it("waits for a new fix instead of using an old one", async () => {
    await openArView({ position: null });
    const [, onPosition] = Location.watchPositionAsync.mock.lastCall;
    await act(async () =>
      onPosition({
        coords: {
          latitude: CITY_CENTER.lat,
          longitude: CITY_CENTER.lng,
          accuracy: 5,
        },
        timestamp: Date.now() - MINUTE_MS,
      }),
    );
    expect(await screen.findByText("Finding your location")).toBeOnTheScreen();
    await emitPosition(CITY_CENTER);
    expect(await findNorthLabel()).toBeOnTheScreen();
  });

  it("warns of a poor fix", async () => {
    await openArView({ position: { ...CITY_CENTER, accuracyMeters: 65 } });
    expect(
      await screen.findByText(/Your location is approximate/),
    ).toBeOnTheScreen();
  });

  it.each(["granted", "undetermined"])(
    "warns of a poor compass when location permission starts %s",
    async (locationPermission) => {
      Location.watchHeadingAsync.mockClear();
      await openArView({ locationPermission });
      await waitFor(() =>
        expect(Location.watchHeadingAsync).toHaveBeenCalled(),
      );
      const [onHeading] = Location.watchHeadingAsync.mock.lastCall;
      await act(async () => onHeading({ accuracy: 1 }));
      expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
    },
  );

  it("asks the visitor to raise a phone that points at the ground", async () => {
    await openArView();
    await emitPose({ heading: 0, pitch: -80 });
    expect(
      await screen.findByText("Hold your phone upright"),
    ).toBeOnTheScreen();
  });
});
