// Paseo's tokens in the theme formats of React Native Paper and React Navigation.

import { DefaultTheme as NavigationDefaults } from "@react-navigation/native";
import {
  configureFonts,
  DefaultTheme as PaperDefaults,
} from "react-native-paper";

import { palette } from "./palette.js";
import { fonts } from "./tokens.js";

export const paperTheme = {
  ...PaperDefaults,
  fonts: configureFonts({
    config: {
      fontFamily: fonts.regular,
      fontWeight: "normal",
      letterSpacing: 0,
    },
  }),
  colors: {
    ...PaperDefaults.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: palette.accentTint,
    onPrimaryContainer: palette.accent,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: palette.bar,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    outline: palette.inputBorder,
    outlineVariant: palette.border,
    error: palette.danger,
  },
};

export const navigationTheme = {
  ...NavigationDefaults,
  colors: {
    ...NavigationDefaults.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.bar,
    text: palette.text,
    border: palette.border,
  },
};
