// Other words that visitors type for a category or subcategory. Model-written.

export const TYPE_SYNONYMS = new Map([
  ["stay", "lodging accommodation sleep"],
  ["play", "things to do activity sightseeing"],
  ["dine", "food eat dining"],
  ["shop", "shopping store"],
  ["books", "bookstore"],
  ["brewery", "beer"],
  ["cafe", "coffee shop"],
  ["clothing", "clothes"],
  ["drugstore", "pharmacy"],
  ["gifts", "souvenir"],
  ["groceries", "grocery supermarket"],
  ["ice cream", "icecream dessert"],
  ["movie theater", "cinema"],
  ["wine tasting", "winery"],
]);
