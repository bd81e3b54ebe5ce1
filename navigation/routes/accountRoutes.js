// The screens for deals, bookmarks, settings and sign-in.

import { SIGN_IN_PATH } from "../../constants/account.js";
import SignInScreen from "../../screens/account/SignInScreen.js";
import BookmarksScreen from "../../screens/bookmarks/BookmarksScreen.js";
import DealCodeScreen from "../../screens/deals/DealCodeScreen.js";
import DealScreen from "../../screens/deals/DealScreen.js";
import DealsScreen from "../../screens/deals/DealsScreen.js";
import PrivacyScreen from "../../screens/settings/PrivacyScreen.js";
import SettingsScreen from "../../screens/settings/SettingsScreen.js";

export const ACCOUNT_TAB_ROUTES = [
  { name: "Deals", path: "deals", component: DealsScreen, icon: "pricetag" },
  {
    name: "Bookmarks",
    path: "bookmarks",
    component: BookmarksScreen,
    icon: "heart",
  },
  {
    name: "Settings",
    path: "settings",
    component: SettingsScreen,
    icon: "settings",
  },
];

export const ACCOUNT_ROUTES = [
  { name: "Deal", path: "deal/:id", component: DealScreen },
  {
    name: "DealCode",
    path: "deal/:id/code",
    component: DealCodeScreen,
    options: { title: "Deal code", animation: "slide_from_bottom" },
  },
  {
    name: "Privacy",
    path: "privacy",
    component: PrivacyScreen,
    options: { title: "Privacy and credits" },
  },
  {
    name: "SignIn",
    path: SIGN_IN_PATH,
    component: SignInScreen,
    options: { title: "Sign in" },
  },
];
