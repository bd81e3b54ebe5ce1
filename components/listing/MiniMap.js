// A listing's position on a small map that opens Directions.

import { StyleSheet, View } from "react-native";

import Touchable from "../common/Touchable.js";
import PinMap from "../map/PinMap.js";

export default function MiniMap({ listing, onPress }) {
  return (
    <View>
      <PinMap label={`Map of ${listing.name}`} pin={listing} center={listing} />
      <Touchable
        label="Show on the full map"
        style={styles.target}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Stops short of the map's attribution controls.
  target: { position: "absolute", top: 0, left: 0, right: 0, bottom: 40 },
});
