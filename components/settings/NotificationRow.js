// The switch for one kind of notification. The whole row is the control.

import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { useNotificationToggle } from "../../hooks/useNotificationToggle.js";
import ListRow from "../common/ListRow.js";

export default function NotificationRow({
  settingName,
  icon,
  title,
  subtitle,
}) {
  const { isAvailable, isEnabled, setEnabled } =
    useNotificationToggle(settingName);
  if (!isAvailable) {
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle="These notifications need the phone app"
      />
    );
  }
  return (
    <ListRow
      role="switch"
      label={title}
      aria-checked={isEnabled}
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch value={isEnabled} />
        </View>
      }
      onPress={() => setEnabled(!isEnabled)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
