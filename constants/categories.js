// The four listing categories, with their labels and Ionicons names.

export const CATEGORIES = {
  stay: { label: "Stay", icon: "bed" },
  play: { label: "Play", icon: "sunny" },
  dine: { label: "Dine", icon: "restaurant" },
  shop: { label: "Shop", icon: "bag-handle" },
};

export const CATEGORY_KEYS = Object.keys(CATEGORIES);
