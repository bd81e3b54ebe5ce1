// The AR view, loaded on demand.

import { createLazyScreen } from "../createLazyScreen.js";

export const AR_ROUTES = [
  {
    name: "Ar",
    path: "ar",
    component: createLazyScreen(() => import("../../screens/ar/ArScreen.js")),
    // A sideways drag turns the view, so iOS's back gesture starts only at the screen's edge.
    options: { title: "Look around", fullScreenGestureEnabled: false },
  },
];
