// Shortcuts for tests that place and read listings.

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";

export function getPointNorth(meters) {
  return getDestinationPoint(CITY_CENTER, 0, meters);
}

export function locateNames(page) {
  return page.getByTestId("listing-name").filter({ visible: true });
}

export function locateCard(page, name) {
  return page
    .getByTestId("listing-card")
    .filter({ visible: true, hasText: name });
}

export function locateText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** FlashList recycles its rows, so their order on screen can differ from their order in the DOM. */
export function readNamesInOrder(page) {
  return locateNames(page).evaluateAll((elements) =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent),
  );
}
