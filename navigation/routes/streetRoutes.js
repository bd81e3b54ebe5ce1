// Street View, which loads on demand.

import { createLazyScreen } from "../createLazyScreen.js";

export const STREET_ROUTES = [
  {
    name: "Street",
    path: "street/:listingId",
    component: createLazyScreen(
      () => import("../../screens/street/StreetScreen.js"),
    ),
    options: { title: "Street View" },
  },
];
