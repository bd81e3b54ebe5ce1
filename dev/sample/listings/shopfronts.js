// Invented businesses around one downtown junction. The sample panoramas show their signs.

import { getGridPoint } from "../../../server/data/downtownGrid.js";
import { getDestinationPoint } from "../../../utils/geo.js";
import { buildBusiness, buildHours, CLOSED } from "./builders.js";

// State Street at De la Guerra Street.
export const SAMPLE_JUNCTION = getGridPoint(8, 0);

const NORTHWEST_BEARING_DEGREES = 312;
const NORTHEAST_BEARING_DEGREES = 42;

/** `northwestMeters` runs along State Street and `northeastMeters` along De la Guerra Street. */
function getOffsetCoordinates(northwestMeters, northeastMeters) {
  const centerLinePoint = getDestinationPoint(
    SAMPLE_JUNCTION,
    NORTHWEST_BEARING_DEGREES,
    northwestMeters,
  );
  const { lat, lng } = getDestinationPoint(
    centerLinePoint,
    NORTHEAST_BEARING_DEGREES,
    northeastMeters,
  );
  return [Number(lat.toFixed(6)), Number(lng.toFixed(6))];
}

export const SHOPFRONT_LISTINGS = [
  {
    serialNumber: 1,
    name: "Marea Coffee",
    category: "dine",
    subcategory: "cafe",
    description:
      "Small-batch roasts and warm pan dulce in a tiled courtyard just off State Street.",
    coordinates: getOffsetCoordinates(20, 12),
    address: "806 State St",
    hours: buildHours("07:00-18:00"),
    priceLevel: 1,
    amenities: ["Wi-Fi", "Outdoor seating", "Dog friendly", "Takeout"],
    illustrations: [
      "coffee/morning",
      "terrace/noon",
      "bakery/sunset",
      "storefront/morning",
    ],
  },
  {
    serialNumber: 2,
    name: "Tile & Twine",
    category: "shop",
    subcategory: "gifts",
    description:
      "Painted tile, stoneware and woven baskets from a dozen Central Coast studios. They pack and ship anything that won’t fit in a suitcase.",
    coordinates: getOffsetCoordinates(24, -12),
    address: "809 State St",
    hours: buildHours("10:00-18:00", { sun: "11:00-17:00" }),
    priceLevel: 2,
    amenities: ["Gift wrapping", "Shipping", "Wheelchair accessible"],
    illustrations: ["pottery/noon", "storefront/sunset"],
  },
  {
    serialNumber: 3,
    name: "Salt & Sage",
    category: "dine",
    subcategory: "restaurant",
    description:
      "The morning’s catch and market vegetables, cooked over red oak. The menu changes daily; the sage brown-butter rockfish never leaves it.",
    coordinates: getOffsetCoordinates(-24, 12),
    address: "734 State St",
    hours: buildHours("11:00-14:00, 17:00-22:00", { mon: CLOSED }),
    priceLevel: 3,
    amenities: ["Reservations", "Outdoor seating", "Vegetarian options"],
    illustrations: ["seafood/noon", "terrace/night", "wine/sunset"],
  },
  {
    serialNumber: 4,
    name: "Pelican Page Books",
    category: "shop",
    subcategory: "books",
    description:
      "Two floors of new and used books, with a wall of California history and a window seat that is hard to leave.",
    coordinates: getOffsetCoordinates(44, 12),
    address: "818 State St",
    hours: buildHours("09:30-20:00", { sun: "10:00-18:00" }),
    priceLevel: 1,
    amenities: ["Wheelchair accessible", "Good for kids"],
    illustrations: ["books/morning", "storefront/night"],
  },
  {
    serialNumber: 5,
    name: "The Low Tide",
    category: "dine",
    subcategory: "bar",
    description:
      "A narrow, lamplit bar that mixes its drinks with backyard citrus and plays records until closing.",
    coordinates: getOffsetCoordinates(-22, -12),
    address: "735 State St",
    hours: buildHours("16:00-24:00", {
      fri: "16:00-02:00",
      sat: "12:00-02:00",
    }),
    priceLevel: 2,
    amenities: ["Live music", "Happy hour"],
    illustrations: ["cocktails/night", "records/sunset"],
  },
  {
    serialNumber: 6,
    name: "Nube Creamery",
    category: "dine",
    subcategory: "ice cream",
    description:
      "Twelve flavors churned each morning. Try the Meyer lemon or the avocado and lime.",
    coordinates: getOffsetCoordinates(-11, 36),
    address: "10 E De la Guerra St",
    hours: buildHours("12:00-21:00", {
      fri: "12:00-22:30",
      sat: "12:00-22:30",
    }),
    priceLevel: 1,
    amenities: ["Vegan options", "Good for kids", "Takeout"],
    illustrations: ["iceCream/sunset"],
  },
  {
    serialNumber: 7,
    name: "Linen & Lark",
    category: "shop",
    subcategory: "clothing",
    description:
      "Loose linen shirts, sundresses and straw hats, cut and sewn in the workroom upstairs.",
    coordinates: getOffsetCoordinates(11, 42),
    address: "9 E De la Guerra St",
    hours: buildHours("10:00-19:00", { tue: CLOSED }),
    priceLevel: 3,
    amenities: ["Alterations", "Gift wrapping"],
    illustrations: ["clothing/morning"],
  },
].map(buildBusiness);
