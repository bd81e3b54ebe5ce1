// Explains why AR needs the camera and compass, how to allow them, and how to go on without them.

import { Platform, StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import ActionButton from "../common/ActionButton.js";
import Banner from "../common/Banner.js";
import ScrollBody from "../common/ScrollBody.js";
import StatusView from "../common/StatusView.js";
import { SETTINGS_ACTION } from "./settingsAction.js";

const ALTERNATIVE =
  "You can still turn a drawn horizon and see what lies in each direction.";
const STARTING = {
  isLoading: true,
  message: "Starting the camera and compass…",
};
const CAMERA_REQUEST = {
  icon: "camera-outline",
  title: "AR needs your camera",
  message:
    "Paseo shows the street through your camera and labels the places in it. Nothing is recorded or sent anywhere.",
  browserHelp:
    "Open the site settings beside your browser's address bar and allow Camera.",
};
const COMPASS_REQUEST = {
  icon: "compass-outline",
  title: "AR needs your compass",
  message:
    "Paseo uses the compass to tell which way you're facing, so that each label sits on its place.",
};
const PROBLEMS = {
  cameraRefused: {
    ...CAMERA_REQUEST,
    hasSettingsLink: true,
    retryLabel: "Allow the camera",
  },
  cameraDenied: { ...CAMERA_REQUEST, hasSettingsLink: true },
  cameraFailed: {
    icon: "camera-outline",
    title: "The camera didn't start",
    message: "Another app may be using it. Close that app, then try again.",
    retryLabel: "Try again",
  },
  cameraUnavailable: {
    icon: "camera-outline",
    title: "No camera on this device",
    message: ALTERNATIVE,
  },
  compassPrompt: { ...COMPASS_REQUEST, retryLabel: "Use the compass" },
  compassDenied: {
    ...COMPASS_REQUEST,
    browserHelp:
      "Open the site settings beside your browser's address bar and allow Motion sensors. On an iPhone, quit and reopen the browser to be asked again.",
    retryLabel: "Try again",
  },
  compassUnavailable: {
    icon: "compass-outline",
    title: "No compass on this device",
    message: ALTERNATIVE,
  },
};

/** Without a `problem`, the camera and compass are still starting. */
export default function AccessProblem({ problem, onRetry, onSkipCamera }) {
  const { browserHelp, hasSettingsLink, retryLabel, ...status } =
    PROBLEMS[problem] ?? STARTING;
  const actions = [
    retryLabel && { label: retryLabel, onPress: onRetry },
    hasSettingsLink && SETTINGS_ACTION,
    { label: "Look around without the camera", onPress: onSkipCamera },
  ].filter(Boolean);
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <StatusView {...status}>
        <View style={styles.actions}>
          {browserHelp && Platform.OS === "web" && (
            <Banner tone="accent" message={browserHelp} />
          )}
          {actions.map((action, index) => (
            <ActionButton
              key={action.label}
              variant={problem && index === 0 ? "primary" : "secondary"}
              {...action}
            />
          ))}
        </View>
      </StatusView>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { padding: 0 },
  actions: {
    width: "100%",
    maxWidth: 360,
    gap: spacing.md,
    marginTop: spacing.md,
  },
});
