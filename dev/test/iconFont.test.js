// The bundled icon font.

import { readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "chai";

import { findUsedGlyphs, ROOT_DIRECTORY } from "../icons/usedGlyphs.js";

describe("the icon font", () => {
  it("holds every icon that the source names", () => {
    const bundledGlyphs = JSON.parse(
      readFileSync(path.join(ROOT_DIRECTORY, "assets/icons/glyphs.json")),
    );
    expect(bundledGlyphs, "run `npm run build:icons`").to.include(
      findUsedGlyphs(),
    );
  });
});
