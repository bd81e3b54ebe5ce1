// The screens for deals, bookmarks, settings and sign-in.

import { SIGN_IN_PATH } from "../../constants/account.js";
import SignInScreen from "../../screens/account/SignInScreen.js";

export const ACCOUNT_TAB_ROUTES = [];

export const ACCOUNT_ROUTES = [
  {
    name: "SignIn",
    path: SIGN_IN_PATH,
    component: SignInScreen,
    options: { title: "Sign in" },
  },
];
