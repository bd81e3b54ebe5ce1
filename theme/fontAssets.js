// The bundled font files, by family name. Each weight has its own import so that no other is bundled.

import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";

import { Ionicons } from "./iconSet.js";

export const fontAssets = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Fraunces_600SemiBold,
  ...Ionicons.font,
};
