// When the AR screen runs the camera and sensors on a phone, and what it does without them.

import { fireEvent, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Linking } from "react-native";

import { findNorthLabel, openArView, renderAr } from "../support/arGuide.js";
import {
  countSensorListeners,
  emitPose,
  mockAppState,
  mockCameraPermission,
  mockSensors,
  startArView,
} from "../support/mockArDevice.js";

let emitAppState;

beforeEach(() => {
  mockSensors();
  mockCameraPermission("granted");
  emitAppState = mockAppState();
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

  it("keeps the filters through a camera failure", async () => {
    await openArView();
    fireEvent.press(screen.getByRole("checkbox", { name: "Open now" }));
    fireEvent(screen.getByTestId("camera-feed"), "mountError");
    fireEvent.press(await screen.findByLabelText("Try again"));
    expect(
      await screen.findByRole("checkbox", { name: "Open now" }),
    ).toBeChecked();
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
