// A loading, empty or error state: what happened and a way on.

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import ActionButton from "./ActionButton.js";
import Icon from "./Icon.js";
import Typography from "./Typography.js";

/** `action` holds ActionButton props. `children` adds further controls below it. */
export default function StatusView({
  isLoading = false,
  icon,
  title,
  message,
  action,
  children,
}) {
  return (
    <View style={styles.container} aria-live="polite">
      {isLoading ? (
        <ActivityIndicator
          size="large"
          color={palette.accent}
          aria-label="Loading"
        />
      ) : (
        <View style={styles.iconDisc}>
          <Icon name={icon} size={30} color={palette.accent} />
        </View>
      )}
      {Boolean(title) && (
        <Typography variant="heading" style={styles.text}>
          {title}
        </Typography>
      )}
      {Boolean(message) && (
        <Typography color={palette.muted} style={styles.text}>
          {message}
        </Typography>
      )}
      {action && <ActionButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconDisc: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.accentTint,
  },
  text: { width: "100%", maxWidth: 360, textAlign: "center" },
  action: { marginTop: spacing.sm },
});
