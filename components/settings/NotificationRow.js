// The switch for one kind of notification.

import { Switch } from "react-native-paper";

import { useNotificationToggle } from "../../hooks/useNotificationToggle.js";
import { spacing } from "../../theme/tokens.js";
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
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        // The native Switch does not read aria-label.
        <Switch
          accessibilityLabel={title}
          hitSlop={spacing.md}
          value={isEnabled}
          onValueChange={setEnabled}
        />
      }
    />
  );
}
