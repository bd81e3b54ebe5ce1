// Real public landmarks. Positions, hours and prices are model-written and approximate.

import { ALWAYS_OPEN, buildHours, buildListing, CLOSED } from "./builders.js";

const PARK_HOURS = buildHours("06:00-22:00");

export const LANDMARK_LISTINGS = [
  {
    serialNumber: 10,
    name: "Old Mission Santa Barbara",
    subcategory: "landmark",
    description:
      "Founded in 1786 on Chumash land and built by Chumash workers, the twin-towered sandstone church looks over the city to the sea. The tour takes in the garden, the cemetery and the museum rooms.",
    coordinates: [34.4383, -119.7137],
    address: "2201 Laguna St",
    hours: buildHours("09:30-16:30"),
    hoursNote: "Holiday hours may differ",
    priceLevel: 2,
    amenities: ["Guided tours", "Parking", "Gift shop"],
    illustrations: ["mission/morning", "garden/noon", "mission/night"],
  },
  {
    serialNumber: 11,
    name: "County Courthouse",
    subcategory: "landmark",
    description:
      "A working courthouse from 1929, with a mural room and a sunken garden. The clock tower has the best free view in town: red roofs, mountains and ocean.",
    coordinates: [34.4242, -119.7022],
    address: "1100 Anacapa St",
    hours: buildHours("08:00-17:00", {
      sat: "10:00-17:00",
      sun: "10:00-17:00",
    }),
    amenities: ["Free entry", "Guided tours", "Restrooms"],
    illustrations: ["courthouse/noon", "courthouse/sunset"],
  },
  {
    serialNumber: 12,
    name: "Stearns Wharf",
    subcategory: "landmark",
    description:
      "A wooden wharf from 1872 at the foot of State Street. Walk to the end for pelicans, anglers and a view of the whole waterfront.",
    coordinates: [34.41, -119.6856],
    address: "217 Stearns Wharf",
    hours: buildHours("07:00-22:00"),
    amenities: ["Free entry", "Parking", "Restrooms"],
    illustrations: ["wharf/sunset", "wharf/noon", "sailing/morning"],
  },
  {
    serialNumber: 13,
    name: "El Presidio",
    subcategory: "landmark",
    description:
      "The Spanish fort where the town began in 1782. Two original adobes stand beside the rebuilt chapel and soldiers’ quarters.",
    coordinates: [34.4228, -119.6984],
    address: "123 E Canon Perdido St",
    hours: buildHours("10:30-16:30"),
    priceLevel: 1,
    amenities: ["Guided tours", "Gift shop"],
    illustrations: ["adobe/morning"],
  },
  {
    serialNumber: 14,
    name: "East Beach",
    subcategory: "beach",
    description:
      "A wide, palm-lined beach with volleyball courts, calm water and a bike path all the way to the harbor.",
    coordinates: [34.4165, -119.671],
    address: "1400 E Cabrillo Blvd",
    hours: PARK_HOURS,
    amenities: ["Restrooms", "Showers", "Parking", "Good for kids"],
    illustrations: ["beach/noon", "bicycle/sunset"],
  },
  {
    serialNumber: 15,
    name: "Leadbetter Beach",
    subcategory: "beach",
    description:
      "Sheltered by the point, with small, steady waves that suit first-time surfers.",
    coordinates: [34.4023, -119.6985],
    address: "801 Shoreline Dr",
    hours: PARK_HOURS,
    amenities: ["Picnic tables", "Showers", "Parking"],
    illustrations: ["surfboards/morning", "beach/sunset"],
  },
  {
    serialNumber: 16,
    name: "Arroyo Burro Beach",
    subcategory: "beach",
    description:
      "Locals call it Hendry’s. Tide pools lie under the cliffs, and dogs run off leash east of the creek.",
    coordinates: [34.403, -119.7434],
    address: "2981 Cliff Dr",
    hours: buildHours("08:00-19:00"),
    hoursNote: "Closes at sunset",
    amenities: ["Dog friendly", "Restrooms", "Parking"],
    illustrations: ["bluffs/sunset", "beach/morning"],
  },
  {
    serialNumber: 17,
    name: "Santa Barbara Botanic Garden",
    subcategory: "garden",
    description:
      "Miles of paths through California’s native plants, from a wildflower meadow to a redwood grove on Mission Creek.",
    coordinates: [34.4566, -119.7097],
    address: "1212 Mission Canyon Rd",
    hours: buildHours("10:00-17:00"),
    priceLevel: 2,
    amenities: ["Dog friendly", "Parking", "Gift shop"],
    illustrations: ["meadow/noon", "garden/morning"],
  },
  {
    serialNumber: 18,
    name: "Alice Keck Park Memorial Garden",
    subcategory: "garden",
    description:
      "One city block of winding paths and flowering trees around a pond of koi and turtles.",
    coordinates: [34.4296, -119.7061],
    address: "1500 Santa Barbara St",
    hours: PARK_HOURS,
    amenities: ["Free entry", "Wheelchair accessible"],
    illustrations: ["garden/morning"],
  },
  {
    serialNumber: 19,
    name: "Santa Barbara Museum of Art",
    subcategory: "museum",
    description:
      "Classical sculpture, Asian art, photography and French Impressionists in the former post office.",
    coordinates: [34.4231, -119.7037],
    address: "1130 State St",
    hours: buildHours("11:00-17:00", { mon: CLOSED, thu: "11:00-20:00" }),
    priceLevel: 2,
    amenities: ["Wheelchair accessible", "Gift shop"],
    illustrations: ["gallery/morning"],
  },
  {
    serialNumber: 20,
    name: "Museum of Natural History",
    subcategory: "museum",
    description:
      "A blue whale skeleton, a planetarium and halls on Chumash life, among the oaks behind the Mission.",
    coordinates: [34.4412, -119.7148],
    address: "2559 Puesta del Sol",
    hours: buildHours("10:00-17:00", { tue: CLOSED }),
    priceLevel: 2,
    amenities: ["Good for kids", "Parking", "Picnic tables"],
  },
  {
    serialNumber: 21,
    name: "Santa Barbara Harbor",
    subcategory: "attraction",
    description:
      "Fishing boats unload beside the yachts. The breakwater makes a half-mile walk with the mountains behind the masts.",
    coordinates: [34.4043, -119.6928],
    address: "132 Harbor Way",
    hours: ALWAYS_OPEN,
    amenities: ["Free entry", "Parking", "Restrooms"],
    illustrations: ["sailing/noon", "wharf/night"],
  },
  {
    serialNumber: 22,
    name: "Santa Barbara Zoo",
    subcategory: "attraction",
    description:
      "A small hilltop zoo where the giraffes have an ocean view. Allow half a day.",
    coordinates: [34.4203, -119.6662],
    address: "500 Niños Dr",
    hours: buildHours("09:30-17:00"),
    priceLevel: 3,
    amenities: ["Good for kids", "Wheelchair accessible", "Parking"],
    illustrations: ["zoo/morning"],
  },
  {
    serialNumber: 23,
    name: "Shoreline Park",
    subcategory: "park",
    description:
      "Lawns along the top of the bluffs, facing the Channel Islands. Watch for gray whales in late winter.",
    coordinates: [34.3967, -119.7068],
    address: "1237 Shoreline Dr",
    hours: PARK_HOURS,
    amenities: ["Playground", "Picnic tables", "Dog friendly"],
    illustrations: ["bluffs/noon", "whale/sunset"],
  },
  {
    serialNumber: 24,
    name: "Moreton Bay Fig Tree",
    subcategory: "landmark",
    description:
      "Planted in the 1870s beside what is now the train station, and thought to be the largest of its kind in the country.",
    coordinates: [34.4137, -119.694],
    address: "Chapala St at Montecito St",
    hours: ALWAYS_OPEN,
    amenities: ["Free entry"],
  },
  {
    serialNumber: 25,
    name: "Franceschi Park",
    subcategory: "park",
    description:
      "A quiet terrace high on the Riviera, with the city and the harbor laid out below.",
    coordinates: [34.4398, -119.6931],
    address: "1510 Mission Ridge Rd",
    amenities: ["Free entry", "Picnic tables"],
    illustrations: ["meadow/sunset"],
  },
].map((definition) => buildListing({ category: "play", ...definition }));
