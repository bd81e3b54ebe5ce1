// A row with an icon, a title, an optional subtitle and a trailing element. With `onPress` it is a control.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

export default function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  color,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} color={color ?? palette.accent} />}
      <View style={styles.text}>
        <Typography color={color}>{title}</Typography>
        {Boolean(subtitle) && (
          <Typography variant="small" color={palette.muted}>
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
