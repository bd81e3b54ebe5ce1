// The opening spans of one weekday. A day without spans is closed. Leaving a closing time shows how the text was parsed.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { MAX_SPANS_PER_DAY } from "../../utils/contentFieldSchemas.js";
import { parseSpans, resolveSpans } from "../../utils/editor/typedHours.js";
import IconButton from "../common/IconButton.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";
import Hint from "./Hint.js";
import SpanInputs from "./SpanInputs.js";

export default function DayHours({
  dayName,
  spans,
  showsErrors,
  onChange,
  onAddSpan,
  onCopyToAllDays,
}) {
  const parsedSpans = parseSpans(spans);
  const replaceSpan = (spanIndex, newSpan) =>
    onChange(
      spans.map((span, index) => (index === spanIndex ? newSpan : span)),
    );
  const removeSpan = (spanIndex) =>
    onChange(spans.filter((_span, index) => index !== spanIndex));

  return (
    <View style={styles.day}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <Typography variant="bodyStrong">{dayName}</Typography>
          {spans.length === 0 ? (
            <Hint>Closed</Hint>
          ) : (
            <TextButton
              label="Copy to all days"
              aria-label={`Copy to all days from ${dayName}`}
              onPress={onCopyToAllDays}
            />
          )}
        </View>
        <IconButton
          label={`Add hours on ${dayName}`}
          icon="add-circle-outline"
          color={palette.accent}
          isDisabled={spans.length >= MAX_SPANS_PER_DAY}
          onPress={onAddSpan}
        />
      </View>
      {spans.map((span, spanIndex) => (
        <SpanInputs
          key={spanIndex}
          label={spanIndex === 0 ? dayName : `${dayName} (${spanIndex + 1})`}
          span={span}
          parsedSpan={parsedSpans[spanIndex]}
          showsErrors={showsErrors}
          onCloseBlur={() => onChange(resolveSpans(spans))}
          onChange={(newSpan) => replaceSpan(spanIndex, newSpan)}
          onRemove={() => removeSpan(spanIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingLeft: spacing.md, paddingRight: 2, paddingVertical: 2 },
  row: { flexDirection: "row", alignItems: "center" },
  heading: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingRight: spacing.sm,
  },
});
