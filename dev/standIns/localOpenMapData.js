// Stands in for the Overpass client with three invented places.

const ELEMENTS = [
  {
    type: "node",
    id: 1001,
    lat: 34.41432,
    lon: -119.69061,
    tags: {
      name: "Harbor Light Bakery",
      shop: "bakery",
      "addr:housenumber": "120",
      "addr:street": "East Yanonali Street",
      phone: "+1 805-555-0117",
      website: "https://harborlight.example",
      opening_hours: "Mo-Fr 07:00-15:00; Sa-Su 08:00-14:00",
      outdoor_seating: "yes",
      takeaway: "yes",
    },
  },
  {
    type: "way",
    id: 2002,
    center: { lat: 34.42655, lon: -119.69712 },
    tags: {
      name: "Sycamore Pocket Park",
      leisure: "park",
      opening_hours: "sunrise-sunset",
      dog: "leashed",
    },
  },
  {
    type: "relation",
    id: 3003,
    center: { lat: 34.40985, lon: -119.69318 },
    tags: {
      name: "Museum of the Channel",
      tourism: "museum",
      opening_hours: "Tu-Su 11:00-17:00; Th[1] 11:00-20:00; Dec 25 off",
      wheelchair: "yes",
    },
  },
];

export function createLocalOpenMapData() {
  return {
    async fetchElement(osmRef) {
      return (
        ELEMENTS.find(({ type, id }) => `${type}/${id}` === osmRef) ?? null
      );
    },
  };
}
