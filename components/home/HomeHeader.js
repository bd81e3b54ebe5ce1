// The city's name over the skyline. `children` sit under the name.

import { StyleSheet, View } from "react-native";

import { CITY_NAME } from "../../constants/city.js";
import { artworkColors, palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import Typography from "../common/Typography.js";
import Skyline from "./Skyline.js";

export default function HomeHeader({ children }) {
  return (
    <View style={styles.header}>
      <Skyline />
      <Typography variant="overline" color={palette.accent}>
        Paseo
      </Typography>
      <Typography
        variant="display"
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {CITY_NAME}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 204,
    alignItems: "flex-start",
    padding: spacing.lg,
    paddingTop: spacing.xl - 4,
    paddingBottom: spacing.xl,
    overflow: "hidden",
    backgroundColor: artworkColors.sky,
  },
  title: { marginBottom: spacing.xs },
});
