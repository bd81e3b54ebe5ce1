// How the editor's screens name each kind of entry and each status, and what its form suggests.

export const EDITOR_KINDS = {
  listings: {
    label: "Listings",
    noun: "listing",
    summary: "A place to stay, play, dine or shop",
    icon: "storefront",
  },
  events: {
    label: "Events",
    noun: "event",
    summary: "Something for the calendar",
    icon: "calendar",
    tone: "event",
  },
  deals: {
    label: "Deals",
    noun: "deal",
    summary: "An offer from one of the listings",
    icon: "pricetag",
    tone: "deal",
  },
  "street-images": {
    label: "Street images",
    noun: "street image",
    summary: "A panorama or photo for Street View",
    icon: "eye",
    tone: "accent",
  },
};

export const EDITOR_KIND_KEYS = Object.keys(EDITOR_KINDS);

export const STATUS_STYLES = {
  draft: { label: "Draft", tone: "warning" },
  published: { label: "Published", tone: "success" },
  archived: { label: "Archived", tone: "neutral" },
};

// Suggested after the values in use, so that an empty guide has suggestions too.
export const STARTER_SUBCATEGORIES = {
  stay: ["hotel", "motel", "resort", "hostel"],
  play: ["attraction", "tour", "museum", "beach", "park"],
  dine: ["restaurant", "cafe", "bar", "bakery"],
  shop: ["gifts", "clothing", "books", "market"],
  events: ["music", "festival", "market", "family"],
};
export const STARTER_AMENITIES = [
  "Wi-Fi",
  "Parking",
  "Outdoor seating",
  "Wheelchair accessible",
];
