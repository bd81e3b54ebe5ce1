// A listing's icon on a square of its category's tint.

import { StyleSheet, View } from "react-native";

import { tones } from "../../theme/palette.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import Icon from "../common/Icon.js";

export default function PlaceIcon({ listing, size }) {
  const { color, tint } = tones[listing.category];
  const squareStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: tint,
  };
  return (
    <View style={[styles.square, squareStyle]}>
      <Icon
        name={getListingIcon(listing)}
        size={Math.round(size * 0.55)}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
