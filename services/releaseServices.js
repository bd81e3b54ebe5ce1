// The replaceable services, as a release provides them.

import { mapService } from "./mapService";
import { routingService } from "./routingService.js";

export const releaseServices = { map: mapService, routing: routingService };
