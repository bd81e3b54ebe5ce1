// A redeemed deal's code with its countdown, or a notice once the time is over.

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SECOND_MS } from "../../constants/time.js";
import { palette, tones } from "../../theme/palette.js";
import { fonts, radii, spacing } from "../../theme/tokens.js";
import {
  CODE_DISPLAY_MINUTES,
  CODE_DISPLAY_MS,
  formatCountdown,
} from "../../utils/deals.js";
import Card from "../common/Card.js";
import StatusView from "../common/StatusView.js";
import Typography from "../common/Typography.js";

const MAX_FONT_SIZE_PT = 40;
const MIN_WIDTH_PT = 230;
// Slightly above the average width of the bold font's capitals. A wider code wraps and is never cut off.
const CHARACTER_WIDTH_EM = 0.74;

function FittedCode({ code }) {
  const [width, setWidth] = useState(MIN_WIDTH_PT);
  const fontSize = Math.min(
    MAX_FONT_SIZE_PT,
    width / (code.length * CHARACTER_WIDTH_EM),
  );
  return (
    <Typography
      selectable
      maxFontSizeMultiplier={1.3}
      style={[styles.text, styles.code, { fontSize }]}
      onLayout={({ nativeEvent }) =>
        setWidth(Math.max(MIN_WIDTH_PT, nativeEvent.layout.width))
      }
    >
      {code}
    </Typography>
  );
}

export default function CodeCard({ code, remainingSeconds }) {
  if (remainingSeconds === 0) {
    return (
      <Card>
        <StatusView
          icon="time-outline"
          title="This code has expired"
          message={`A code shows for ${CODE_DISPLAY_MINUTES} minutes after you redeem it.`}
        />
      </Card>
    );
  }

  const remainingPercent =
    (100 * remainingSeconds * SECOND_MS) / CODE_DISPLAY_MS;
  return (
    <Card style={styles.card}>
      <Typography color={palette.muted} style={styles.text}>
        Show this code to the staff
      </Typography>
      <View style={styles.codeFrame}>
        <FittedCode code={code} />
      </View>
      <Typography
        role="timer"
        variant="subheading"
        style={[styles.text, styles.countdown]}
      >
        Expires in {formatCountdown(remainingSeconds)}
      </Typography>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${remainingPercent}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { textAlign: "center" },
  codeFrame: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.button,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: palette.highlight,
    backgroundColor: tones.deal.tint,
  },
  code: { fontFamily: fonts.bold, lineHeight: 50 },
  countdown: { fontVariant: ["tabular-nums"] },
  track: { borderRadius: radii.pill, backgroundColor: palette.accentTint },
  progress: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
});
