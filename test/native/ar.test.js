// The AR screen on a phone, driven by each platform's sensor events.

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { Animated, Linking, StyleSheet } from "react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { MINUTE_MS } from "../../constants/time.js";
import { setVirtualOrigin } from "../../stores/originStore.js";
import { getDestinationPoint } from "../../utils/geo.js";
import {
  convertToScreen,
  getAngleError,
  unprojectPoint,
} from "../support/cameraOracle.js";
import { createListing } from "../support/guideEntries.js";
import {
  countSensorListeners,
  emitPose,
  emitReading,
  mockAppState,
  mockCameraPermission,
  mockSensors,
  SCREEN_SIZE,
  startArView,
} from "../support/mockArDevice.js";
import { emitPosition } from "../support/mockLocation.js";
import { renderApp } from "../support/renderApp.js";

const northCafe = createListing({
  name: "North Cafe",
  ...getDestinationPoint(CITY_CENTER, 0, 300),
});
const eastCafe = createListing({
  name: "East Cafe",
  ...getDestinationPoint(CITY_CENTER, 90, 100),
});

function renderAr(options) {
  return renderApp({
    path: "ar",
    guide: { listings: [northCafe, eastCafe] },
    ...options,
  });
}

async function openArView(options) {
  await renderAr(options);
  await startArView();
}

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

const findNorthLabel = () => screen.findByLabelText("North Cafe · 0.2 mi");
let emitAppState;

beforeEach(() => {
  mockSensors();
  mockCameraPermission("granted");
  emitAppState = mockAppState();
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

describe("AR accuracy", () => {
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

  it("warns of a poor compass", async () => {
    await openArView();
    const [onHeading] = Location.watchHeadingAsync.mock.lastCall;
    await act(async () => onHeading({ accuracy: 1 }));
    expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
  });

  it("asks the visitor to raise a phone that points at the ground", async () => {
    await openArView();
    await emitPose({ heading: 0, pitch: -80 });
    expect(
      await screen.findByText("Hold your phone upright"),
    ).toBeOnTheScreen();
  });
});

describe("AR camera and sensors", () => {
  it("stops them when a label opens its listing", async () => {
    await openArView();
    fireEvent.press(await findNorthLabel());
    await screen.findByRole("heading", { name: "North Cafe" });
    expect(countSensorListeners()).toBe(0);
    expect(
      screen.queryByTestId("camera-feed", { includeHiddenElements: true }),
    ).toBeNull();
  });

  it("stops them while the app is in the background", async () => {
    await openArView();
    await emitAppState("background");
    expect(countSensorListeners()).toBe(0);
    expect(screen.queryByTestId("camera-feed")).toBeNull();
    await emitAppState("active");
    expect(countSensorListeners()).toBe(1);
    expect(screen.getByTestId("camera-feed")).toBeOnTheScreen();
  });

  it("prompts for the camera once, although the prompt pauses the app", async () => {
    mockCameraPermission("undetermined");
    Camera.requestCameraPermissionsAsync.mockReturnValue(new Promise(() => {}));
    await renderAr();
    await emitPose({ heading: 0 });
    await emitAppState("background");
    await emitAppState("active");
    await emitPose({ heading: 0 });
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("links to the settings when the camera is denied, and recovers on return", async () => {
    mockCameraPermission("denied");
    await renderAr();
    fireEvent.press(await screen.findByLabelText("Open Settings"));
    expect(Linking.openSettings).toHaveBeenCalled();
    await emitAppState("background");
    mockCameraPermission("granted");
    await emitAppState("active");
    await startArView();
    expect(await findNorthLabel()).toBeOnTheScreen();
  });

  it("offers a retry when the camera fails to start", async () => {
    await openArView();
    fireEvent(screen.getByTestId("camera-feed"), "mountError");
    fireEvent.press(await screen.findByLabelText("Try again"));
    expect(await screen.findByTestId("camera-feed")).toBeOnTheScreen();
  });

  it("looks around without prompting for the camera on a phone with no compass", async () => {
    mockSensors({ hasCompass: false });
    mockCameraPermission("undetermined");
    await renderAr();
    await screen.findByText("No compass on this device");
    fireEvent.press(screen.getByLabelText("Look around without the camera"));
    expect(await screen.findByLabelText(/^Turn left/)).toBeOnTheScreen();
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});
