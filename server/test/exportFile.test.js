// Reading export files: encodings, damage and the size limit.

import { rejects } from "node:assert/strict";
import { appendFile, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect } from "chai";

import { MAX_IMPORT_FILE_BYTES } from "../../constants/limits.js";
import { readExportFile } from "../services/osm/exportFile.js";
import { buildFeature, buildGeoJson } from "./support/osmFixtures.js";

const FEATURES = [buildFeature("node/1", { name: "Café Piñon" })];
const GEOJSON_TEXT = JSON.stringify(buildGeoJson(FEATURES), null, 2);

describe("readExportFile", () => {
  let filePath;

  before(async () => {
    filePath = path.join(
      await mkdtemp(path.join(tmpdir(), "paseo-export-")),
      "export.json",
    );
  });
  after(() => rm(path.dirname(filePath), { recursive: true }));

  for (const [variant, content] of [
    [
      "a byte order mark and CRLF",
      `\ufeff${GEOJSON_TEXT.replaceAll("\n", "\r\n")}`,
    ],
    [
      "UTF-16, as PowerShell redirects it",
      Buffer.from(`\ufeff${GEOJSON_TEXT}`, "utf16le"),
    ],
    [
      "Overpass JSON",
      JSON.stringify({
        elements: [{ type: "node", id: 1, tags: FEATURES[0].tags }],
      }),
    ],
  ]) {
    it(`reads a file with ${variant}`, async () => {
      await writeFile(filePath, content);
      expect((await readExportFile(filePath))[0].tags.name).to.equal(
        "Café Piñon",
      );
    });
  }

  for (const [problem, content, expectedMessage] of [
    ["an empty file", "", /not complete JSON/],
    ["a truncated file", GEOJSON_TEXT.slice(0, -20), /not complete JSON/],
    ["OSM XML", "<osm></osm>", /GeoJSON or Overpass JSON/],
    ["Latin-1 text", Buffer.from(GEOJSON_TEXT, "latin1"), /UTF-8/],
    ["other JSON", "null", /not a GeoJSON FeatureCollection/],
    ["a malformed feature", '{"features":[{},5]}', /features\.1/],
    [
      "a timed-out export",
      '{"elements":[],"remark":"Query timed out"}',
      /incomplete.*Query timed out/,
    ],
  ]) {
    it(`rejects ${problem}`, async () => {
      await writeFile(filePath, content);
      await rejects(readExportFile(filePath), expectedMessage);
    });
  }

  it("reads a file of exactly 100 MB and rejects one more byte", async () => {
    const bytes = Buffer.alloc(MAX_IMPORT_FILE_BYTES, " ");
    bytes.write(GEOJSON_TEXT);
    await writeFile(filePath, bytes);
    expect(await readExportFile(filePath)).to.have.length(1);

    await appendFile(filePath, " ");
    await rejects(readExportFile(filePath), /limit of 100 MB/);
  });
});
