// Reading features from GeoJSON and Overpass JSON as different tools write them.

import { expect } from "chai";

import {
  readGeoJsonFeatures,
  readOverpassFeatures,
} from "../services/osm/osmFeatures.js";

const CENTER = { lat: 34.42, lng: -119.7 };
const CORNERS = [
  { lat: 34.41, lon: -119.71 },
  { lat: 34.41, lon: -119.69 },
  { lat: 34.43, lon: -119.69 },
];
const COORDINATES = CORNERS.map(({ lat, lon }) => [lon, lat]);

describe("readGeoJsonFeatures", () => {
  const readFeature = (feature) => readGeoJsonFeatures([feature])[0];

  for (const [source, feature, expected = "way/7"] of [
    ["overpass-turbo", { properties: { "@id": "way/7" } }],
    ["osmtogeojson", { id: "way/7" }],
    ["QGIS", { id: 1, properties: { id: "way/7" } }],
    ["osmium", { id: "w7" }],
    ["an osmium area made from a way", { id: "a14" }],
    ["an osmium area made from a relation", { id: "a15" }, "relation/7"],
    ["osmium attributes", { properties: { "@type": "way", "@id": 7 } }],
    ["QuickOSM", { properties: { osm_type: "way", osm_id: "7" } }],
    ["a row number", { id: 7 }, null],
  ]) {
    it(`reads the id of ${source} as ${expected}`, () => {
      expect(readFeature(feature).osmRef).to.equal(expected);
    });
  }

  it("reads nested tags", () => {
    expect(
      readFeature({ properties: { tags: { name: "Pier" } } }).tags,
    ).to.deep.equal({ name: "Pier" });
  });

  it("converts numbers to text and drops empty tags", () => {
    const properties = { "addr:housenumber": 12, shop: null, name: " " };
    expect(readFeature({ properties }).tags).to.deep.equal({
      "addr:housenumber": "12",
    });
  });

  it("replaces characters that PostgreSQL cannot store", () => {
    expect(
      readFeature({ properties: { name: "A\0B\ud800" } }).tags.name,
    ).to.equal("A B\ufffd");
  });

  it("reads coordinates written as text", () => {
    const geometry = { type: "Point", coordinates: ["-119.7", "34.42"] };
    expect(readFeature({ geometry }).point).to.deep.equal(CENTER);
  });

  it("locates a polygon at the center of its bounding box", () => {
    expect(
      readFeature({ geometry: { type: "Polygon", coordinates: [COORDINATES] } })
        .point,
    ).to.deep.equal(CENTER);
  });

  it("locates a line at one of its vertices", () => {
    expect(
      readFeature({
        geometry: { type: "LineString", coordinates: COORDINATES },
      }).point,
    ).to.deep.equal({ lat: 34.41, lng: -119.69 });
  });

  for (const [problem, coordinates] of [
    ["projected", [-13324741, 4085436]],
    ["swapped", [34.42, -119.7]],
    ["null", [null, null]],
    ["missing", undefined],
  ]) {
    it(`gives no point for ${problem} coordinates`, () => {
      expect(
        readFeature({ geometry: { type: "Point", coordinates } }).point,
      ).to.equal(null);
    });
  }
});

describe("readOverpassFeatures", () => {
  const way = { type: "way", id: 7, nodes: [1, 2, 3] };
  const nodes = CORNERS.map((corner, index) => ({
    type: "node",
    id: index + 1,
    ...corner,
  }));
  const bounds = {
    minlat: 34.41,
    minlon: -119.71,
    maxlat: 34.43,
    maxlon: -119.69,
  };

  for (const [source, elements] of [
    ["a node", [{ type: "node", id: 7, lat: 34.42, lon: -119.7 }]],
    ["`out center`", [{ ...way, center: { lat: 34.42, lon: -119.7 } }]],
    ["`out geom`", [{ ...way, geometry: [...CORNERS, null] }]],
    ["`out bb`", [{ ...way, bounds }]],
    ["a recursed way", [way, ...nodes]],
    [
      "a recursed relation",
      [
        {
          type: "relation",
          id: 9,
          members: [
            { type: "way", ref: 7 },
            { type: "relation", ref: 9 },
          ],
        },
        way,
        ...nodes,
      ],
    ],
  ]) {
    it(`reads the point of ${source}`, () => {
      expect(readOverpassFeatures(elements)[0].point).to.deep.equal(CENTER);
    });
  }
});
