// Hides an inactive tab. A browser would otherwise keep its controls in the keyboard focus order.

import { useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";

export default function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && styles.inactive]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  inactive: Platform.select({ web: { visibility: "hidden" }, default: {} }),
});
