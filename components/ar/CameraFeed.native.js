// The rear camera's preview, cropped to fill the screen. The camera runs while this is mounted.

import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../theme/palette.js";

export default function CameraFeed({ onFailure }) {
  // The visitor holds the phone up without touching it, which would otherwise lock it.
  useKeepAwake();
  const insets = useSafeAreaInsets();
  return (
    <>
      <CameraView
        testID="camera-feed"
        facing="back"
        style={StyleSheet.absoluteFill}
        onMountError={onFailure}
      />
      <StatusBar style="light" />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
    </>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { backgroundColor: palette.scrim },
});
