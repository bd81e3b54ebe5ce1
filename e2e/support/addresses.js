// The origins that test builds use. Chromium maps them to each worker's own ports.

export const APP_ORIGIN = "http://app.paseo.localhost";
export const API_ORIGIN = "http://api.paseo.localhost";
