// The replaceable services, as a release provides them.

import { mapService } from "./mapService";
import { pushService } from "./pushService";
import { routingService } from "./routingService.js";
import { streetImageryService } from "./streetImageryService.js";

export const releaseServices = {
  map: mapService,
  push: pushService,
  routing: routingService,
  streetImagery: streetImageryService,
};
