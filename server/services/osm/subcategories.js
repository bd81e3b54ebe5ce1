// Decides which OpenStreetMap features interest a visitor, and their category and subcategory.

// The first subcategory with a matching tag wins, so a hotel with a bar is a hotel.
const TAGS_BY_SUBCATEGORY = {
  stay: {
    hotel: { tourism: ["hotel"] },
    motel: { tourism: ["motel"] },
    inn: { tourism: ["guest_house"] },
    hostel: { tourism: ["hostel"] },
    resort: { leisure: ["resort"] },
    "vacation rental": { tourism: ["apartment", "chalet"] },
    campground: { tourism: ["camp_site"] },
    "rv park": { tourism: ["caravan_site"] },
  },
  dine: {
    restaurant: { amenity: ["restaurant"] },
    "wine tasting": { craft: ["winery"], tourism: ["wine_cellar"] },
    brewery: { craft: ["brewery"] },
    distillery: { craft: ["distillery"] },
    "ice cream": { amenity: ["ice_cream"], shop: ["ice_cream"] },
    cafe: { amenity: ["cafe"] },
    bakery: { shop: ["bakery", "pastry"] },
    "fast food": { amenity: ["fast_food"] },
    "food hall": { amenity: ["food_court"] },
    bar: { amenity: ["bar"] },
    pub: { amenity: ["pub", "biergarten"] },
    deli: { shop: ["deli"] },
  },
  play: {
    museum: { tourism: ["museum"], amenity: ["planetarium"] },
    gallery: { tourism: ["gallery"] },
    zoo: { tourism: ["zoo"] },
    aquarium: { tourism: ["aquarium"] },
    theater: { amenity: ["theatre"] },
    "movie theater": { amenity: ["cinema"] },
    "arts center": { amenity: ["arts_centre"] },
    "live music": { amenity: ["music_venue"] },
    nightclub: { amenity: ["nightclub"] },
    beach: { natural: ["beach"], leisure: ["beach_resort"] },
    park: { leisure: ["park"] },
    garden: { leisure: ["garden"] },
    "nature preserve": { leisure: ["nature_reserve"] },
    marina: { leisure: ["marina"] },
    golf: { leisure: ["golf_course", "miniature_golf"] },
    bowling: { leisure: ["bowling_alley"] },
    arcade: { leisure: ["amusement_arcade"] },
    "escape room": { leisure: ["escape_game"] },
    spa: { leisure: ["spa", "sauna"], shop: ["massage"], beauty: ["spa"] },
    "bike rental": {
      amenity: ["bicycle_rental"],
      rental: ["bicycle", "ebike"],
    },
    "boat rental": { amenity: ["boat_rental"], rental: ["boat", "kayak"] },
    tour: { tourism: ["tours"], office: ["guide"] },
    "visitor center": { information: ["office", "visitor_centre"] },
    viewpoint: { tourism: ["viewpoint"] },
    "picnic area": { tourism: ["picnic_site"] },
    "public art": { tourism: ["artwork"] },
    "historic site": {
      historic: [
        "archaeological_site",
        "building",
        "church",
        "fort",
        "house",
        "monument",
        "ruins",
      ],
    },
    attraction: {
      tourism: ["attraction", "theme_park"],
      leisure: ["water_park"],
    },
  },
  shop: {
    clothing: { shop: ["clothes", "boutique"] },
    shoes: { shop: ["shoes"] },
    accessories: { shop: ["bag", "fashion_accessories", "leather"] },
    jewelry: { shop: ["jewelry", "watches"] },
    gifts: {
      shop: ["gift", "candles", "party", "stationery", "variety_store"],
    },
    books: { shop: ["books", "newsagent"] },
    music: { shop: ["music", "musical_instrument"] },
    "arts and crafts": { shop: ["art", "craft", "pottery"] },
    antiques: { shop: ["antiques", "collector"] },
    "thrift and vintage": { shop: ["charity", "second_hand"] },
    "toys and games": { shop: ["toys", "games", "video_games"] },
    "home decor": {
      shop: [
        "furniture",
        "household_linen",
        "houseware",
        "interior_decoration",
      ],
    },
    "flowers and plants": { shop: ["florist", "garden_centre", "plants"] },
    beauty: { shop: ["cosmetics", "perfumery"] },
    "sports and outdoors": {
      shop: ["fishing", "outdoor", "scuba_diving", "skate", "sports", "surf"],
    },
    bikes: { shop: ["bicycle"] },
    electronics: { shop: ["camera", "electronics", "mobile_phone"] },
    "wine and spirits": { shop: ["wine", "alcohol"] },
    "coffee and tea": { shop: ["coffee", "tea"] },
    sweets: { shop: ["chocolate", "confectionery"] },
    "specialty food": {
      shop: ["butcher", "cheese", "olive_oil", "seafood", "spices"],
    },
    market: { amenity: ["marketplace"], shop: ["farm"] },
    groceries: { shop: ["supermarket", "greengrocer", "health_food"] },
    "convenience store": { shop: ["convenience"] },
    drugstore: { shop: ["chemist"], amenity: ["pharmacy"] },
    "department store": { shop: ["department_store"] },
    "shopping center": { shop: ["mall"] },
  },
};

const CLASSIFICATION_RULES = Object.entries(TAGS_BY_SUBCATEGORY).flatMap(
  ([category, subcategories]) =>
    Object.entries(subcategories).flatMap(([subcategory, valuesByKey]) =>
      Object.entries(valuesByKey).map(([key, values]) => ({
        category,
        subcategory,
        key,
        values,
      })),
    ),
);

/** Splits a tag that holds several values, as "pizza;italian" does. */
export function splitTagValues(value = "") {
  return value
    .split(";")
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Returns `{ category, subcategory }`. Both are null if the feature is of no interest. */
export function classifyTags(tags) {
  const rule = CLASSIFICATION_RULES.find(
    ({ key, values }) =>
      key in tags &&
      splitTagValues(tags[key]).some((value) => values.includes(value)),
  );
  // Each enclosure of a zoo is mapped as an attraction of its own.
  if (!rule || tags.attraction === "animal") {
    return { category: null, subcategory: null };
  }
  return { category: rule.category, subcategory: rule.subcategory };
}
