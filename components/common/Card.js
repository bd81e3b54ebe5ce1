// A flat white card. With `onPress` and `label` it is a button.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii } from "../../theme/tokens.js";
import Touchable from "./Touchable.js";

export default function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
});
