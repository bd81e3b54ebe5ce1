// The city that the guide covers. No other module hard-codes these values.

export const CITY_NAME = "Santa Barbara";
export const CITY_TIME_ZONE = "America/Los_Angeles";
export const CITY_REGION = { countryCode: "us", state: "California" };
export const CITY_STATE_CODE = "CA";
export const CITY_CENTER = { lat: 34.42083, lng: -119.69819 };
export const CITY_BOUNDS = {
  south: 34.385,
  north: 34.47,
  west: -119.87,
  east: -119.62,
};
