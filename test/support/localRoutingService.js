// RoutingService on the device, with no server.

import { estimateRoute } from "../../utils/straightLineRoute.js";

export const localRoutingService = {
  getRoute: async (request) => estimateRoute(request),
};
