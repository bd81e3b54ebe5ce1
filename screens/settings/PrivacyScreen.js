// What Paseo does with a visitor's data, and whose data it shows.

import Icon from "../../components/common/Icon.js";
import ListRow from "../../components/common/ListRow.js";
import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import SettingsGroup from "../../components/settings/SettingsGroup.js";
import {
  FORECAST_LICENSE_URL,
  FORECAST_PROVIDER_URL,
  OSM_COPYRIGHT_URL,
} from "../../constants/credits.js";
import { openLink } from "../../stores/linkActions.js";
import { palette } from "../../theme/palette.js";

const PRIVACY_STATEMENTS = [
  {
    icon: "eye-off-outline",
    title: "No ads or tracking",
    subtitle:
      "Paseo has no advertising or analytics. Maps load from Mapbox, which sees your internet address and the areas you view.",
  },
  {
    icon: "navigate-outline",
    title: "Your location",
    subtitle:
      "Distances are worked out on your device. Only Directions sends us your starting point, and we don't keep it.",
  },
  {
    icon: "search-outline",
    title: "Your searches",
    subtitle:
      "What you type in Search and Move To is sent to us to find matches. We don't store it with your account.",
  },
  {
    icon: "camera-outline",
    title: "Your camera",
    subtitle:
      "AR shows the camera on your screen. Nothing is recorded or sent.",
  },
  {
    icon: "pricetag-outline",
    title: "Deals",
    subtitle:
      "Redeeming sends us the deal, the time and a random number that stands for this device. They are never stored with your account.",
  },
  {
    icon: "person-outline",
    title: "Your account",
    subtitle:
      "An account is optional. It holds your email address, bookmarks and settings until you delete it in Settings.",
  },
];

const CREDITS = [
  {
    title: "© OpenStreetMap contributors",
    subtitle: "Place and street data, under the Open Database License",
    url: OSM_COPYRIGHT_URL,
  },
  {
    title: "© Mapbox",
    subtitle: "Maps",
    url: "https://www.mapbox.com/about/maps/",
  },
  {
    title: "Open-Meteo.com",
    subtitle: "Weather data",
    url: FORECAST_PROVIDER_URL,
  },
  {
    title: "CC BY 4.0",
    subtitle: "The license of the weather data",
    url: FORECAST_LICENSE_URL,
  },
];

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy and credits">
      <ScrollBody>
        <SettingsGroup title="Your privacy">
          {PRIVACY_STATEMENTS.map((statement) => (
            <ListRow key={statement.title} {...statement} />
          ))}
        </SettingsGroup>
        <SettingsGroup title="Data credits">
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow
              key={url}
              role="link"
              trailing={
                <Icon name="open-outline" size={18} color={palette.muted} />
              }
              onPress={() => openLink(url)}
              {...credit}
            />
          ))}
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}
