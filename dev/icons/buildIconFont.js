// Writes the subset of Ionicons that the app uses. The whole font would be a quarter of the browser's first load.

import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import subsetFont from "subset-font";

import { findUsedGlyphs, ROOT_DIRECTORY } from "./usedGlyphs.js";

const outputDirectory = path.join(ROOT_DIRECTORY, "assets/icons");
const glyphs = findUsedGlyphs();
const fullFont = await readFile(
  new URL(
    import.meta
      .resolve("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"),
  ),
);

await writeFile(
  path.join(outputDirectory, "ionicons.ttf"),
  await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphs))),
);
await writeFile(
  path.join(outputDirectory, "glyphs.json"),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
