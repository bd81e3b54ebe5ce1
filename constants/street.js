// Distances that the server and the app share for street imagery.

export const STREET_SEARCH_RADIUS_METERS = 100;
export const MAX_STEP_METERS = 30;
