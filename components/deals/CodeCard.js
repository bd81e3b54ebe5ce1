// A redeemed deal's code with its countdown, or a notice once the time is over.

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

const MAX_LARGE_CODE_LENGTH = 8;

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
        <Typography
          selectable
          maxFontSizeMultiplier={1.3}
          style={[
            styles.text,
            styles.code,
            code.length <= MAX_LARGE_CODE_LENGTH && styles.largeCode,
          ]}
        >
          {code}
        </Typography>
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
  code: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 34,
    letterSpacing: 1,
  },
  largeCode: { fontSize: 40, lineHeight: 50 },
  countdown: { fontVariant: ["tabular-nums"] },
  track: { borderRadius: radii.pill, backgroundColor: palette.accentTint },
  progress: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
});
