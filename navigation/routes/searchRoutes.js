// The search screen.

import SearchScreen from "../../screens/search/SearchScreen.js";

export const SEARCH_ROUTES = [
  {
    name: "Search",
    path: "search",
    component: SearchScreen,
    options: { title: "Search" },
  },
];
