// Shown for a link that matches no screen.

import Screen from "../../components/common/Screen.js";
import StatusView from "../../components/common/StatusView.js";

export default function NotFoundScreen({ navigation }) {
  return (
    <Screen>
      <StatusView
        icon="trail-sign-outline"
        title="We can't find that page"
        message="The link may be incomplete or out of date."
        action={{
          label: "Explore the guide",
          onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
        }}
      />
    </Screen>
  );
}
