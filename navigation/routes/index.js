// Every screen, with its name and URL path.

import { ACCOUNT_ROUTES, ACCOUNT_TAB_ROUTES } from "./accountRoutes.js";
import { AR_ROUTES } from "./arRoutes.js";
import { EDITOR_ROUTES } from "./editorRoutes.js";
import { EVENT_ROUTES } from "./eventRoutes.js";
import { GUIDE_ROUTES, GUIDE_TAB_ROUTES } from "./guideRoutes.js";
import { SEARCH_ROUTES } from "./searchRoutes.js";
import { STREET_ROUTES } from "./streetRoutes.js";

export const TAB_ROUTES = [...GUIDE_TAB_ROUTES, ...ACCOUNT_TAB_ROUTES];

export const STACK_ROUTES = [
  ...GUIDE_ROUTES,
  ...AR_ROUTES,
  ...STREET_ROUTES,
  ...EVENT_ROUTES,
  ...SEARCH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...EDITOR_ROUTES,
];
