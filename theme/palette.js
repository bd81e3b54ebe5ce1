// Paseo's colors. Pure data, so that the server's sign-in pages can import it.

export const palette = {
  page: "#FAF6EE",
  card: "#FFFFFF",
  bar: "#F1EADC",
  border: "#E2DACB",
  inputBorder: "#8C8577",
  text: "#1E1B16",
  muted: "#5A554D",
  accent: "#0E4A5A",
  accentTint: "#E0ECEE",
  onAccent: "#FFFFFF",
  highlight: "#F4B544",
  devicePosition: "#1A73E8",
  success: "#25693F",
  warning: "#7D5200",
  danger: "#A53F22",
  scrim: "rgba(30, 27, 22, 0.45)",
};

// Each tone is a foreground `color` that has a contrast of 4.5 or more on its `tint`.
export const tones = {
  stay: { color: "#2A569B", tint: "#E3EBF8" },
  play: { color: "#25693F", tint: "#E1F0E4" },
  dine: { color: "#A53F22", tint: "#F9E6DE" },
  shop: { color: "#6F4093", tint: "#EFE6F6" },
  event: { color: palette.warning, tint: "#FBEECF" },
  deal: { color: palette.warning, tint: "#FBEECF" },
  accent: { color: palette.accent, tint: palette.accentTint },
  neutral: { color: palette.muted, tint: palette.bar },
  success: { color: palette.success, tint: "#E1F0E4" },
  warning: { color: palette.warning, tint: "#FBEECF" },
  danger: { color: palette.danger, tint: "#F9E6DE" },
};

export const artworkColors = {
  sky: "#FAE3B8",
  mountain: "#C9A79A",
  hill: "#8FA58A",
  stucco: "#FFFCF5",
  tile: "#B84E2D",
  shade: "#35565F",
  palm: "#1F4A3C",
  sea: "#2A7B8F",
};
