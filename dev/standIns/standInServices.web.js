// The services that the dev entry point replaces in a browser.

import { mapService } from "../../services/mapService";
import { localPushService } from "./localPushService.js";

const localMapService = {
  isAvailable: true,
  loadEngine: async () =>
    (await import("./map/localMapEngine.js")).localMapEngine,
};

export const standInServices = {
  map: mapService.isAvailable ? mapService : localMapService,
  push: localPushService,
};
