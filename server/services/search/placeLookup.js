// Ranks listings, places, streets and addresses for one place query.

import { getDistanceMeters, hasCoordinates } from "../../../utils/geo.js";
import { getAddressId, parseAddress, removeStreetType } from "./addressText.js";
import { NAME_AND_KEYWORD_FIELDS } from "./searchIndex.js";
import { joinTerms } from "./searchTerms.js";

const MAX_PLACE_COUNT = 10;
// Leaves enough candidates once those that name the same place are merged.
const MAX_CANDIDATE_COUNT = 3 * MAX_PLACE_COUNT;
// Between the costs of a prefix match and a fuzzy match.
const OTHER_STREET_TYPE_COST = 5;
// Keeps prefix matches beside an exact match, and drops fuzzy matches beside either.
const MAX_COST_ABOVE_BEST = 3;
const SAME_PLACE_RADIUS_METERS = 50;
const APPROXIMATE_RADIUS_METERS = 1500;

function toListingPlace({ name, address, lat, lng, osmRef }) {
  return {
    kind: "listing",
    name,
    address,
    lat,
    lng,
    osmRef,
    isApproximate: false,
  };
}

/** Also matches without the street type, which visitors guess: "Cabrillo St" is Cabrillo Boulevard, not Carrillo Street. */
function findStreetHits(gazetteerIndex, streetText) {
  const hits = gazetteerIndex.findStreetHits(streetText);
  if (hits[0]?.cost <= OTHER_STREET_TYPE_COST) {
    return hits;
  }
  const otherTypeHits = gazetteerIndex
    .findStreetHits(removeStreetType(streetText))
    .filter(({ cost }) => cost <= 0)
    .map((hit) => ({ ...hit, cost: OTHER_STREET_TYPE_COST }));
  return [...otherTypeHits, ...hits];
}

function findNameHits({ listingIndex, gazetteerIndex }, text) {
  const listingHits = listingIndex
    .findHits(text, { fields: NAME_AND_KEYWORD_FIELDS })
    .filter(({ entry }) => hasCoordinates(entry))
    .slice(0, MAX_PLACE_COUNT)
    .map((hit) => ({ ...hit, entry: toListingPlace(hit.entry) }));
  return [
    ...listingHits,
    ...findStreetHits(gazetteerIndex, text),
    ...gazetteerIndex.findPlaceHits(text),
  ];
}

/** For each matching street: the address and the listings at it, or else the street itself. */
function findAddressHits(
  { listingIndex, gazetteerIndex },
  { houseNumber, streetText },
) {
  const sameNumberListings = listingIndex
    .listEntries()
    .filter(
      (listing) =>
        listing.address?.startsWith(`${houseNumber} `) &&
        hasCoordinates(listing),
    )
    .map((listing) => ({
      listing,
      addressId: getAddressId(
        parseAddress(listing.address).streetText,
        houseNumber,
      ),
    }));

  const addressHits = [];
  const streetHits = [];
  for (const { entry: street, cost } of findStreetHits(
    gazetteerIndex,
    streetText,
  )) {
    const streetAddressId = getAddressId(street.name, houseNumber);
    const entries = [
      gazetteerIndex.locateAddress(street, houseNumber),
      ...sameNumberListings
        .filter(({ addressId }) => addressId === streetAddressId)
        .map(({ listing }) => toListingPlace(listing)),
    ].filter(Boolean);
    addressHits.push(
      ...entries.map((entry) => ({ entry, cost, nameTermCount: 0 })),
    );
    if (entries.length === 0) {
      streetHits.push({
        entry: { ...street, isApproximate: true },
        cost,
        nameTermCount: 0,
      });
    }
  }
  return [...addressHits, ...streetHits];
}

/** Orders hits by cost, then by the shorter name, then exact before approximate. */
function compareHits(first, second) {
  return (
    first.cost - second.cost ||
    first.nameTermCount - second.nameTermCount ||
    first.entry.isApproximate - second.entry.isApproximate
  );
}

function listNameKeys({ name, aliases = [] }) {
  return [name, ...aliases].map(joinTerms);
}

function isSamePlace(first, second) {
  if (first.osmRef && first.osmRef === second.osmRef) {
    return true;
  }
  const radiusMeters =
    first.isApproximate || second.isApproximate
      ? APPROXIMATE_RADIUS_METERS
      : SAME_PLACE_RADIUS_METERS;
  return (
    getDistanceMeters(first, second) <= radiusMeters &&
    listNameKeys(first).some((nameKey) =>
      listNameKeys(second).includes(nameKey),
    )
  );
}

/** Keeps one entry per place at its best rank: a listing over an imported entry, and either over a bundled one. */
function mergeSamePlaces(entries) {
  const places = [];
  for (const entry of entries) {
    const index = places.findIndex((place) => isSamePlace(place, entry));
    if (index < 0) {
      places.push(entry);
    } else if (
      entry.kind === "listing" ||
      (places[index].isApproximate && !entry.isApproximate)
    ) {
      places[index] = entry;
    }
  }
  return places;
}

function toPlaceItem({ name, kind, lat, lng, isApproximate, osmRef, address }) {
  return {
    label: name,
    kind,
    lat,
    lng,
    isApproximate,
    ...(osmRef && { osmRef }),
    ...(address && { address }),
  };
}

/** `indexes` is `{ listingIndex, gazetteerIndex }`. Returns the items of `GET /places`, best first. */
export function lookUpPlaces(indexes, query) {
  const address = parseAddress(query);
  let hits = findNameHits(indexes, query);
  if (address.houseNumber) {
    hits = [...findAddressHits(indexes, address), ...hits];
  } else if (hits.length === 0) {
    hits = findNameHits(indexes, address.streetText);
  }
  hits.sort(compareHits);
  const entries = hits
    .filter(({ cost }) => cost - hits[0].cost <= MAX_COST_ABOVE_BEST)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ entry }) => entry);
  return mergeSamePlaces(entries).slice(0, MAX_PLACE_COUNT).map(toPlaceItem);
}
