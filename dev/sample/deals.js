// The sample guide's invented, model-written deals, dated relative to a given day.

import { addDays } from "../../utils/cityTime.js";
import { getSampleListing } from "./listings.js";
import { getSampleId } from "./sampleIds.js";

// `dayOffsets` are the first and last valid days. A deal's id derives from its index, so only append.
const DEAL_DEFINITIONS = [
  {
    title: "Second coffee on us",
    listingName: "Marea Coffee",
    code: "MAREA2",
    dayOffsets: [-4, 2],
    maxPerDevice: 1,
    terms:
      "Buy any coffee and get a second of equal or lower price free. Show the code when you order.",
  },
  {
    title: "20% off kayak tours",
    listingName: "Kelp Line Kayaks",
    code: "PADDLE20",
    dayOffsets: [-10, 9],
    maxPerDevice: 1,
    terms: "For up to four people on a guided tour. Not valid on rentals.",
  },
  {
    title: "Free extra scoop",
    listingName: "Nube Creamery",
    code: "SCOOP",
    dayOffsets: [-2, 0],
    maxPerDevice: 3,
    terms: "With any cone or cup. One free scoop a visit.",
  },
  {
    title: "Two tastings for the price of one",
    listingName: "Fogline Cellars",
    code: "FOG241",
    dayOffsets: [-1, 13],
    maxPerDevice: 1,
    terms: "Classic flight only. Guests must be 21 or older.",
  },
  {
    title: "Third night free",
    listingName: "The Sanderling Inn",
    code: "STAY3",
    dayOffsets: [-20, 45],
    maxPerDevice: 1,
    terms:
      "Book directly and show the code at check-in. Subject to availability; taxes apply.",
  },
  {
    title: "$10 off a $50 purchase",
    listingName: "Tile & Twine",
    code: "TWINE10",
    dayOffsets: [0, 21],
    maxPerDevice: 1,
    terms: "In the shop only. Excludes gift cards and shipping.",
  },
  {
    title: "Oysters on the house",
    listingName: "Salt & Sage",
    code: "BRINY",
    dayOffsets: [-6, 5],
    maxPerDevice: 1,
    terms:
      "Half a dozen oysters with any two dinner entrées. One offer a table.",
  },
  {
    title: "An extra hour on any bike",
    listingName: "Sundowner Cycles",
    code: "RIDE60",
    dayOffsets: [-3, 30],
    maxPerDevice: 2,
    terms: "With a rental of two hours or more. Helmet and lock included.",
  },
  // Visitors see neither of these two: one has expired and the other has not started.
  {
    title: "Free churros",
    listingName: "Taquería El Zorzal",
    code: "CHURRO",
    dayOffsets: [-14, -1],
    maxPerDevice: 1,
    terms: "With any order of three tacos.",
  },
  {
    title: "Kids sail free",
    listingName: "Blue Fluke Whale Watch",
    code: "CALF",
    dayOffsets: [7, 37],
    maxPerDevice: 1,
    terms: "One child under 12 for each paying adult.",
  },
];

/** `getDates(baseDate)` returns the fields that depend on the day of loading. */
export const SAMPLE_DEALS = DEAL_DEFINITIONS.map(
  (
    { listingName, dayOffsets: [firstOffset, lastOffset], ...fields },
    index,
  ) => ({
    id: getSampleId("deals", index),
    listingId: getSampleListing(listingName).id,
    status: "published",
    getDates: (baseDate) => ({
      validFrom: addDays(baseDate, firstOffset),
      validTo: addDays(baseDate, lastOffset),
    }),
    ...fields,
  }),
);
