// Spacing, shape and type tokens. Colors are in palette.js.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { photo: 12, button: 14, card: 18, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 680;
export const TAB_BAR_HEIGHT = 58;

/** Centers content in a readable column on wide screens. */
export const columnStyle = {
  width: "100%",
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: "center",
};
/** Separates a control from a map, photo or camera feed behind it. */
export const floatingStyle = { boxShadow: "0 2px 8px rgba(30, 27, 22, 0.16)" };

export const fonts = {
  title: "Fraunces_600SemiBold",
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
};

export const textVariants = {
  display: { fontFamily: fonts.title, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.title, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: fonts.title, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
};
