// The pages that data credits link to.

export const OSM_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";
export const FORECAST_PROVIDER_URL = "https://open-meteo.com/";
export const FORECAST_LICENSE_URL =
  "https://creativecommons.org/licenses/by/4.0/";
