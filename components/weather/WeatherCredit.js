// The links that Open-Meteo's license requires beside its data.

import { StyleSheet, View } from "react-native";

import {
  FORECAST_LICENSE_URL,
  FORECAST_PROVIDER_URL,
} from "../../constants/credits.js";
import { openLink } from "../../stores/linkActions.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

function CreditLink({ label, url }) {
  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(url)}>
      <Typography
        variant="caption"
        color={palette.muted}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

export default function WeatherCredit({ isCompact = false }) {
  if (isCompact) {
    return (
      <CreditLink label="Weather by Open-Meteo" url={FORECAST_PROVIDER_URL} />
    );
  }
  return (
    <View style={styles.row}>
      <CreditLink
        label="Weather data by Open-Meteo.com"
        url={FORECAST_PROVIDER_URL}
      />
      <CreditLink label="CC BY 4.0" url={FORECAST_LICENSE_URL} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
  },
  link: { justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
