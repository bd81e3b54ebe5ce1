// Invented tour operators and venues.

import { buildBusiness, buildHours, CLOSED } from "./builders.js";

export const ACTIVITY_LISTINGS = [
  {
    serialNumber: 30,
    name: "Kelp Line Kayaks",
    subcategory: "tour",
    description:
      "Two-hour guided paddles under the wharf and out to the sea lions’ buoy. Beginners are welcome, and wetsuits are included.",
    coordinates: [34.4073, -119.6918],
    address: "305 W Cabrillo Blvd",
    hours: buildHours("08:00-17:00"),
    hoursNote: "Trips depend on the wind",
    priceLevel: 2,
    amenities: ["Equipment rental", "Lockers", "Good for kids"],
    illustrations: ["kayak/morning", "wharf/noon"],
  },
  {
    serialNumber: 31,
    name: "Blue Fluke Whale Watch",
    subcategory: "tour",
    description:
      "Half-day catamaran trips into the Channel with a naturalist on board. Gray whales pass in winter; humpbacks and blues feed here in summer.",
    coordinates: [34.4052, -119.6935],
    address: "125 Harbor Way",
    hours: buildHours("08:30-16:00"),
    priceLevel: 3,
    amenities: ["Reservations", "Restrooms", "Snack bar"],
    illustrations: ["whale/noon", "sailing/sunset"],
  },
  {
    serialNumber: 32,
    name: "Sundowner Cycles",
    subcategory: "tour",
    description:
      "Beach cruisers and e-bikes by the hour, and a guided ride along the waterfront every afternoon.",
    coordinates: [34.4131, -119.6899],
    address: "22 E Mason St",
    hours: buildHours("09:00-18:30"),
    priceLevel: 1,
    amenities: ["Equipment rental", "Good for kids"],
    illustrations: ["bicycle/morning"],
  },
  {
    serialNumber: 33,
    name: "Lantern Walking Tours",
    subcategory: "tour",
    description:
      "Evening walks through the old paseos. The meeting point changes with the route and comes with your booking.",
    hours: buildHours(CLOSED, {
      thu: "18:00-21:00",
      fri: "18:00-21:00",
      sat: "17:00-21:00",
    }),
    priceLevel: 2,
    amenities: ["Reservations"],
    illustrations: ["adobe/night"],
  },
  {
    serialNumber: 34,
    name: "Teatro Paloma",
    subcategory: "theater",
    description:
      "A 300-seat playhouse with a painted ceiling. Films on weeknights, and music or comedy on weekends.",
    coordinates: [34.4248, -119.7052],
    address: "18 E Victoria St",
    hours: buildHours("17:00-23:00", { mon: CLOSED }),
    priceLevel: 2,
    amenities: ["Wheelchair accessible", "Live music"],
    illustrations: ["stage/night"],
  },
].map((definition) => buildBusiness({ category: "play", ...definition }));
