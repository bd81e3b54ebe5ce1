// Renders the whole app as a phone would run it, opened by a link.

import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  cleanupAsync,
  render,
  screen,
} from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../../App.js";
import { CITY_CENTER } from "../../constants/city.js";
import { CONTENT_KINDS } from "../../constants/content.js";
import { releaseServices } from "../../services/releaseServices.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { usePositionStore } from "../../stores/positionStore.js";
import { queryClient } from "../../stores/queryClient.js";
import { useSnackbarStore } from "../../stores/snackbarStore.js";
import { localRoutingService } from "./localRoutingService.js";
import { mockApi } from "./mockApi.js";
import { mockLocation } from "./mockLocation.js";

// The whole app updates on its own timers and promises, which no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  await AsyncStorage.clear();
});

function createGuideHandlers(guide) {
  return Object.fromEntries(
    CONTENT_KINDS.map((kind) => [
      `GET /${kind}`,
      () => ({
        data: {
          items: guide[kind] ?? [],
          removedIds: [],
          syncedAt: new Date().toISOString(),
        },
      }),
    ]),
  );
}

/**
 * `guide` is `{ listings?, events?, deals? }`, or null for a server that cannot be reached.
 * `api` adds mockApi handlers. Calling it again in one test restarts the app on the same storage.
 * Returns `{ requests }`.
 */
export async function renderApp({
  path = "",
  guide = {},
  api = {},
  services = {},
  position = CITY_CENTER,
  locationPermission = "granted",
} = {}) {
  await cleanupAsync();
  [useConnectionStore, usePositionStore, useSnackbarStore].forEach((store) =>
    store.setState(store.getInitialState()),
  );
  const requests = mockApi({
    ...(guide && {
      ...createGuideHandlers(guide),
      // Home requests the weather, and an unanswered request would mark the app offline.
      "GET /weather": () => ({ status: 502, data: {} }),
    }),
    ...api,
  });
  mockLocation({ position, permission: locationPermission });
  jest
    .spyOn(Linking, "getInitialURL")
    .mockResolvedValue(`app.paseo.guide://${path}`);

  render(
    <App
      services={{
        ...releaseServices,
        routing: localRoutingService,
        ...services,
      }}
    />,
  );
  await screen.findAllByRole("button");
  await act(async () => {});
  return { requests };
}
