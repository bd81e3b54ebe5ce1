// Finds the Ionicons that the app's source names.

import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { SUBCATEGORY_ICONS } from "../../constants/subcategoryIcons.js";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const SOURCE_DIRECTORIES = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "utils",
  "constants",
];
const allGlyphs = createRequire(import.meta.url)(
  "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json",
);

function readStringLiterals(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(directory, fileName), "utf8").match(
          /(?<=")[a-z-]+(?=")/g,
        ) ?? [],
    );
}

/** Returns the code point of every icon that a string literal or a subcategory names, and of its outline variant. */
export function findUsedGlyphs() {
  const literals = SOURCE_DIRECTORIES.flatMap((directory) =>
    readStringLiterals(path.join(ROOT_DIRECTORY, directory)),
  );
  const usedNames = new Set([...literals, ...SUBCATEGORY_ICONS.values()]);
  return Object.fromEntries(
    Object.entries(allGlyphs).filter(
      ([name]) =>
        usedNames.has(name) || usedNames.has(name.replace(/-outline$/, "")),
    ),
  );
}
