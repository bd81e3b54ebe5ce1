// Maps each screen to its URL path, for the browser's address bar and for links that open the app.

import { createURL } from "expo-linking";

import { appSettings } from "../services/appSettings.js";
import { STACK_ROUTES, TAB_ROUTES } from "./routes/index.js";

function getPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const linkOptions = {
  prefixes: [createURL("/"), appSettings.webUrl].filter(Boolean),
  config: {
    // Puts the tabs under a linked screen, so that Back always has a destination.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: getPathsByName(TAB_ROUTES) },
      ...getPathsByName(STACK_ROUTES),
    },
  },
};
