// The account, units, notifications and stored data.

import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import AccountSettings from "../../components/settings/AccountSettings.js";
import ConfirmedActionRow from "../../components/settings/ConfirmedActionRow.js";
import NavigationRow from "../../components/settings/NavigationRow.js";
import NotificationRow from "../../components/settings/NotificationRow.js";
import SettingsGroup from "../../components/settings/SettingsGroup.js";
import UnitsRow from "../../components/settings/UnitsRow.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { resetCache } from "../../stores/guideStore.js";

const RESET_MESSAGE =
  "This clears the downloaded guide and weather. Your bookmarks, redeemed deals and settings stay.";
const OFFLINE_RESET_MESSAGE = `${RESET_MESSAGE} You're offline, so the guide will be empty until you reconnect.`;

export default function SettingsScreen({ navigation }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  return (
    <Screen title="Settings">
      <ScrollBody>
        <AccountSettings
          onSignIn={() => navigation.navigate("SignIn")}
          onOpenEditor={() => navigation.navigate("EditorContent")}
        />
        <SettingsGroup title="Units">
          <UnitsRow units="F" title="°F and miles" />
          <UnitsRow units="C" title="°C and kilometers" />
        </SettingsGroup>
        <SettingsGroup title="Notifications">
          <NotificationRow
            settingName="notifyDeals"
            icon="pricetag-outline"
            title="New deals"
            subtitle="When Paseo finds a new offer"
          />
          <NotificationRow
            settingName="notifyEvents"
            icon="alarm-outline"
            title="Event reminders"
            subtitle="Two hours before a saved event"
          />
        </SettingsGroup>
        <SettingsGroup title="Data">
          <ConfirmedActionRow
            icon="refresh-outline"
            title="Reset cache"
            subtitle="Download the guide and weather again"
            confirmation={{
              title: "Reset the cache?",
              message: isOffline ? OFFLINE_RESET_MESSAGE : RESET_MESSAGE,
              confirmLabel: "Reset",
              isDestructive: isOffline,
            }}
            action={resetCache}
            successMessage="The cache has been reset."
          />
          <NavigationRow
            icon="shield-checkmark-outline"
            title="Privacy and data credits"
            onPress={() => navigation.navigate("Privacy")}
          />
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}
