// Sign-in parameters and account defaults that the app and the server share.

export const OAUTH_CLIENT_ID = "paseo";
export const SIGN_IN_PATH = "sign-in";
export const NATIVE_REDIRECT_URI = `app.paseo.guide://${SIGN_IN_PATH}`;

export const TOKEN_STORAGE_KEY = "paseo.token";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;
export const MAX_SIGN_IN_CODES_PER_HOUR = 5;
export const SESSION_LIFETIME_DAYS = 90;

export const DEFAULT_PREFERENCES = {
  units: "F",
  notifyDeals: false,
  notifyEvents: false,
};
