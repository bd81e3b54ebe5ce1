// Distances and step sizes for street imagery.

export const STREET_SEARCH_RADIUS_METERS = 100;
export const MAX_STEP_METERS = 30;

// What one button press or key press moves the view by, as a fraction of its size.
export const PAN_OFFSETS = {
  left: { right: -0.4, up: 0 },
  right: { right: 0.4, up: 0 },
  up: { right: 0, up: 0.2 },
  down: { right: 0, up: -0.2 },
};
