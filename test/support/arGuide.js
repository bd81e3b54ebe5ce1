// A guide with one listing to the north and one to the east, for the AR screen tests.

import { screen } from "@testing-library/react-native";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { createListing } from "./guideEntries.js";
import { startArView } from "./mockArDevice.js";
import { renderApp } from "./renderApp.js";

const northCafe = createListing({
  name: "North Cafe",
  ...getDestinationPoint(CITY_CENTER, 0, 300),
});
export const eastCafe = createListing({
  name: "East Cafe",
  ...getDestinationPoint(CITY_CENTER, 90, 100),
});

export function renderAr(options) {
  return renderApp({
    path: "ar",
    guide: { listings: [northCafe, eastCafe] },
    ...options,
  });
}

export async function openArView(options) {
  await renderAr(options);
  await startArView();
}

export function findNorthLabel() {
  return screen.findByLabelText("North Cafe · 0.2 mi");
}
