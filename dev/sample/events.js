// The sample guide's invented, model-written events, dated relative to a given day.

import { addDays, parseCityDateTime } from "../../utils/cityTime.js";
import { getSampleListing } from "./listings.js";
import { getSampleId } from "./sampleIds.js";

// `start` and `end` are a day offset and a city time. An event's id derives from its index, so only append.
const EVENT_DEFINITIONS = [
  {
    title: "Makers’ Market",
    subcategory: "market",
    venueName: "Mercado del Sol",
    start: [0, "09:00"],
    end: [0, "15:00"],
    priceText: "Free",
    description:
      "Forty local potters, printers and beekeepers set up between the fruit stalls.",
    illustrations: ["market/noon"],
  },
  {
    title: "Sunset Jazz on the Wharf",
    subcategory: "music",
    venueName: "Stearns Wharf",
    start: [0, "17:00"],
    end: [0, "19:30"],
    priceText: "Free",
    description:
      "A quartet plays at the end of the wharf while the sun goes down. Bring a jacket: it cools quickly over the water.",
    illustrations: ["wharf/sunset"],
  },
  {
    title: "Vinyl Night",
    subcategory: "music",
    venueName: "The Low Tide",
    start: [0, "20:00"],
    end: [1, "00:00"],
    priceText: "No cover, 21 and over",
    description: "Bring a record, and the bar plays one side of it.",
    illustrations: ["records/sunset"],
  },
  {
    title: "Sunrise Paddle",
    subcategory: "outdoors",
    venueName: "Kelp Line Kayaks",
    start: [1, "06:45"],
    end: [1, "08:30"],
    priceText: "$45, gear included",
    description:
      "Flat water, an empty harbor and coffee on the sand afterward. No experience needed.",
    illustrations: ["kayak/morning"],
  },
  {
    title: "Spanish Guitar by Candlelight",
    subcategory: "music",
    venueName: "Teatro Paloma",
    start: [1, "19:30"],
    end: [1, "21:30"],
    priceText: "$28 to $40",
    description:
      "Albéniz, Tárrega and songs of early California, with one intermission. Doors open at 7.",
    illustrations: ["stage/night"],
  },
  {
    title: "Tide Pool Walk",
    subcategory: "family",
    venueName: "Arroyo Burro Beach",
    start: [2, "14:00"],
    end: [2, "15:30"],
    priceText: "Free",
    description:
      "Look for anemones, sea hares and octopuses with a naturalist. Wear shoes that can get wet.",
    illustrations: ["bluffs/noon"],
  },
  {
    title: "Citrus Days Festival",
    subcategory: "festival",
    venueName: "County Courthouse",
    start: [4, "10:00"],
    end: [6, "18:00"],
    priceText: "Free",
    description:
      "Three days of tastings, marmalade contests and folklórico dancing in the sunken garden.",
    illustrations: ["courthouse/sunset", "market/sunset"],
  },
  {
    title: "Pinot and Cheese Pairing",
    subcategory: "food and drink",
    venueName: "Fogline Cellars",
    start: [5, "17:30"],
    end: [5, "19:00"],
    priceText: "$55",
    description:
      "Five vineyards and five cheeses, introduced by the winemaker.",
    illustrations: ["wine/sunset"],
  },
  {
    title: "Poets in the Window",
    subcategory: "arts",
    venueName: "Pelican Page Books",
    start: [8, "18:30"],
    end: [8, "20:00"],
    description: "Two featured readers, then an open mic.",
  },
  {
    title: "Throw Your First Bowl",
    subcategory: "arts",
    venueName: "Red Kiln Studio",
    start: [12, "10:00"],
    end: [12, "12:30"],
    priceText: "$70, shipping included",
    description:
      "A morning at the wheel. The studio glazes your bowl and mails it home.",
    illustrations: ["pottery/sunset"],
  },
  {
    title: "Dockside Cook-Off",
    subcategory: "food and drink",
    venueName: "Santa Barbara Harbor",
    start: [20, "11:00"],
    end: [20, "16:00"],
    priceText: "$20 for six tastings",
    description:
      "Fishing crews and chefs compete for the year’s best chowder, and you get a vote.",
    illustrations: ["seafood/morning"],
  },
  {
    title: "Native Plant Walk",
    subcategory: "outdoors",
    venueName: "Santa Barbara Botanic Garden",
    start: [34, "10:30"],
    end: [34, "12:00"],
    priceText: "Included with admission",
    description: "An easy mile through whatever is in bloom.",
    illustrations: ["meadow/morning"],
  },
  {
    title: "Harbor Lantern Parade",
    subcategory: "festival",
    venueName: "Stearns Wharf",
    start: [55, "19:00"],
    end: [55, "21:00"],
    priceText: "Free",
    description:
      "Thirty lit boats sail from the breakwater to the wharf and back.",
    illustrations: ["wharf/night"],
  },
];

function getInstant(baseDate, [dayOffset, time]) {
  return parseCityDateTime(`${addDays(baseDate, dayOffset)}T${time}`)
    .toJSDate()
    .toISOString();
}

/** `getDates(baseDate)` returns the fields that depend on the day of loading. */
export const SAMPLE_EVENTS = EVENT_DEFINITIONS.map(
  ({ venueName, start, end, ...fields }, index) => {
    const { id: venueListingId, lat, lng } = getSampleListing(venueName);
    return {
      id: getSampleId("events", index),
      venueListingId,
      lat,
      lng,
      illustrations: [],
      status: "published",
      getDates: (baseDate) => ({
        startsAt: getInstant(baseDate, start),
        endsAt: getInstant(baseDate, end),
      }),
      ...fields,
    };
  },
);
