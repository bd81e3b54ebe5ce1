// Explains why AR needs the camera and compass, how to allow them, and how to go on without them.

import { openSettings } from "expo-linking";
import { Platform, StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import ActionButton from "../common/ActionButton.js";
import Banner from "../common/Banner.js";
import ScrollBody from "../common/ScrollBody.js";
import StatusView from "../common/StatusView.js";

const COMPASS_REASON =
  "Paseo uses the compass to tell which way you're facing, so that each label sits on its place.";
const ALTERNATIVE =
  "You can still turn a drawn horizon and see what lies in each direction.";
const STARTING = {
  isLoading: true,
  message: "Starting the camera and compass…",
};
const PROBLEMS = {
  cameraDenied: {
    icon: "camera-outline",
    title: "AR needs your camera",
    message:
      "Paseo shows the street through your camera and labels the places in it. Nothing is recorded or sent anywhere.",
    browserHelp:
      "Open the site settings beside your browser's address bar and allow Camera.",
  },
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
  compassPrompt: {
    icon: "compass-outline",
    title: "AR needs your compass",
    message: COMPASS_REASON,
    retryLabel: "Use the compass",
  },
  compassDenied: {
    icon: "compass-outline",
    title: "AR needs your compass",
    message: COMPASS_REASON,
    browserHelp:
      "Open the site settings beside your browser's address bar and allow Motion sensors. On an iPhone, quit and reopen the browser to be asked again.",
  },
  compassUnavailable: {
    icon: "compass-outline",
    title: "No compass on this device",
    message: ALTERNATIVE,
  },
};

/** Without a `problem`, the camera and compass are still starting. */
export default function AccessProblem({ problem, onRetry, onSkipCamera }) {
  const { browserHelp, retryLabel, ...status } = PROBLEMS[problem] ?? STARTING;
  const isDenied = Boolean(browserHelp);
  const isOnlyOption = Boolean(problem) && !isDenied && !retryLabel;
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <StatusView {...status}>
        <View style={styles.actions}>
          {isDenied && Platform.OS === "web" && (
            <>
              <Banner tone="accent" message={browserHelp} />
              <ActionButton label="Try again" onPress={onRetry} />
            </>
          )}
          {isDenied && Platform.OS !== "web" && (
            <ActionButton
              label="Open Settings"
              onPress={() => openSettings()}
            />
          )}
          {retryLabel && <ActionButton label={retryLabel} onPress={onRetry} />}
          <ActionButton
            label="Look around without the camera"
            variant={isOnlyOption ? "primary" : "secondary"}
            onPress={onSkipCamera}
          />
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
