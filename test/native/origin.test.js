// Location permission and the origin on a phone.

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";

import { returnToDeviceOrigin } from "../../stores/originStore.js";
import {
  requestPosition,
  startPositionTracking,
  usePositionStore,
} from "../../stores/positionStore.js";
import { mockLocation } from "../support/mockLocation.js";
import { renderApp } from "../support/renderApp.js";

const LONDON = { lat: 51.5, lng: -0.12 };

describe("a permission that is denied but can be requested again", () => {
  /** Requests the position during one stay in the foreground. */
  async function requestInForeground() {
    const stopTracking = startPositionTracking();
    await requestPosition();
    await waitFor(() =>
      expect(usePositionStore.getState().failure).toBe("denied"),
    );
    stopTracking();
  }

  beforeEach(() => {
    usePositionStore.setState(usePositionStore.getInitialState());
    mockLocation({ permission: "denied" });
    Location.requestForegroundPermissionsAsync.mockClear();
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: true,
    });
  });

  it("is requested", async () => {
    await requestInForeground();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("is not requested again after a refusal", async () => {
    await requestInForeground();
    await requestInForeground();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

it("offers the city center to a distant visitor who chose their own location", async () => {
  await renderApp({ path: "map", position: LONDON });
  await returnToDeviceOrigin();
  fireEvent.press(await screen.findByText("Use city center"));
  expect(await screen.findByText("Virtual · City center")).toBeOnTheScreen();
});
