// Street View, which loads on demand.

import { createLazyScreen } from "../createLazyScreen.js";

export const STREET_ROUTES = [
  {
    name: "Street",
    path: "street/:listingId",
    component: createLazyScreen(
      () => import("../../screens/street/StreetScreen.js"),
    ),
    // From iOS 26, a drag to the right anywhere on a screen goes back by default.
    options: { title: "Street View", fullScreenGestureEnabled: false },
  },
];
