// The screens for browsing and mapping listings.

import { CATEGORIES } from "../../constants/categories.js";
import HomeScreen from "../../screens/home/HomeScreen.js";
import NotFoundScreen from "../../screens/home/NotFoundScreen.js";
import CategoryScreen from "../../screens/listings/CategoryScreen.js";
import ListingScreen from "../../screens/listings/ListingScreen.js";
import CityMapScreen from "../../screens/map/CityMapScreen.js";
import DirectionsScreen from "../../screens/map/DirectionsScreen.js";
import MoveToScreen from "../../screens/origin/MoveToScreen.js";

export const GUIDE_TAB_ROUTES = [
  { name: "Home", path: "", component: HomeScreen, icon: "home" },
  { name: "Map", path: "map", component: CityMapScreen, icon: "map" },
];

export const GUIDE_ROUTES = [
  {
    name: "Category",
    path: "category/:category",
    component: CategoryScreen,
    options: ({ route }) => ({
      title: CATEGORIES[route.params.category]?.label,
    }),
  },
  {
    name: "CategoryMap",
    path: "category-map/:category?",
    component: CityMapScreen,
    options: { title: "Map" },
  },
  { name: "Listing", path: "listing/:id", component: ListingScreen },
  {
    name: "MoveTo",
    path: "move-to",
    component: MoveToScreen,
    options: { title: "Move to" },
  },
  {
    name: "Directions",
    path: "directions/:targetType/:id",
    component: DirectionsScreen,
    options: { title: "Directions" },
  },
  { name: "NotFound", path: "*", component: NotFoundScreen },
];
