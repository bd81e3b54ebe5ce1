// The Ionicons that the app uses. `npm run build:icons` updates both files.

import createIconSet from "@expo/vector-icons/createIconSet";

import glyphs from "../assets/icons/glyphs.json";

export const Ionicons = createIconSet(
  glyphs,
  "ionicons",
  require("../assets/icons/ionicons.ttf"),
);
