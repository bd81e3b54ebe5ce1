// Invented places to stay.

import { ALWAYS_OPEN, buildBusiness, buildHours } from "./builders.js";

export const LODGING_LISTINGS = [
  {
    serialNumber: 40,
    name: "Hotel Las Golondrinas",
    subcategory: "hotel",
    description:
      "Sixty rooms around a fountain courtyard, with a rooftop pool that faces the mountains. State Street is a block away.",
    coordinates: [34.4214, -119.7042],
    address: "1110 Chapala St",
    hours: ALWAYS_OPEN,
    priceLevel: 3,
    amenities: ["Pool", "Wi-Fi", "Valet parking", "Wheelchair accessible"],
    illustrations: ["hotel/morning", "bedroom/noon", "pool/sunset"],
  },
  {
    serialNumber: 41,
    name: "Mar Serena Resort & Spa",
    subcategory: "resort",
    description:
      "Low white villas on six acres of gardens across from East Beach, with two pools and a saltwater spa.",
    coordinates: [34.4177, -119.6745],
    address: "950 E Cabrillo Blvd",
    hours: ALWAYS_OPEN,
    priceLevel: 4,
    amenities: [
      "Pool",
      "Spa",
      "Ocean view",
      "Restaurant",
      "Wi-Fi",
      "Dog friendly",
    ],
    illustrations: [
      "pool/noon",
      "bedroom/sunset",
      "hotel/night",
      "beach/morning",
    ],
  },
  {
    serialNumber: 42,
    name: "Jacaranda House",
    subcategory: "bed and breakfast",
    description:
      "An 1890s cottage with seven rooms, a deep porch and lemon-ricotta pancakes at nine.",
    coordinates: [34.4262, -119.7127],
    address: "1615 De la Vina St",
    hours: buildHours("08:00-20:00"),
    hoursNote: "Front desk hours; call ahead for a late arrival",
    priceLevel: 2,
    amenities: ["Breakfast included", "Wi-Fi", "Parking"],
    illustrations: ["cottage/noon", "pancakes/morning", "bedroom/morning"],
  },
  {
    serialNumber: 43,
    name: "The Sanderling Inn",
    subcategory: "inn",
    description:
      "A small inn two streets back from West Beach. Bicycles and beach chairs are free to borrow.",
    coordinates: [34.4104, -119.6946],
    address: "120 Bath St",
    hours: ALWAYS_OPEN,
    priceLevel: 3,
    amenities: ["Breakfast included", "Bicycles", "Wi-Fi"],
    illustrations: ["bedroom/morning", "hotel/noon"],
  },
  {
    serialNumber: 44,
    name: "Driftwood Bunkhouse",
    subcategory: "hostel",
    description:
      "Bunks and a few private rooms near the train station, with a shared kitchen and a rack for surfboards.",
    coordinates: [34.4142, -119.6958],
    address: "315 De la Vina St",
    hours: buildHours("07:00-23:00"),
    priceLevel: 1,
    amenities: ["Shared kitchen", "Lockers", "Laundry", "Wi-Fi"],
    illustrations: ["surfboards/sunset"],
  },
  {
    serialNumber: 45,
    name: "Quail Ridge Cottages",
    subcategory: "inn",
    description:
      "Nine hillside cottages with fireplaces and private patios, ten minutes’ walk above the Mission.",
    coordinates: [34.4385, -119.7052],
    address: "1950 Alameda Padre Serra",
    hours: buildHours("07:00-22:00"),
    priceLevel: 4,
    amenities: ["Ocean view", "Parking", "Dog friendly"],
    illustrations: ["cottage/sunset", "meadow/morning", "bedroom/night"],
  },
  {
    serialNumber: 46,
    name: "Starlite Motor Lodge",
    subcategory: "motel",
    description:
      "A tidy 1958 motel on upper State Street, where you park at your door.",
    coordinates: [34.4404, -119.7352],
    address: "3240 State St",
    hours: ALWAYS_OPEN,
    priceLevel: 1,
    amenities: ["Pool", "Parking", "Wi-Fi"],
  },
  {
    serialNumber: 47,
    name: "Casa Almendra",
    subcategory: "hotel",
    description:
      "Twenty-two rooms in a former lemon-packing house, among the Funk Zone’s tasting rooms.",
    coordinates: [34.4156, -119.6894],
    address: "135 Santa Barbara St",
    hours: ALWAYS_OPEN,
    priceLevel: 2,
    amenities: ["Wi-Fi", "Rooftop terrace", "Wheelchair accessible"],
    illustrations: ["hotel/sunset", "bedroom/noon"],
  },
].map((definition) => buildBusiness({ category: "stay", ...definition }));
