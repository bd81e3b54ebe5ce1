// Names the active origin and opens Move To.

import { StyleSheet } from "react-native";

import { useOrigin } from "../../hooks/useOrigin.js";
import { palette } from "../../theme/palette.js";
import { getOriginName } from "../../utils/origin.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

export default function OriginLine({ onPress, style }) {
  const origin = useOrigin();
  const isDevice = origin.mode === "device";
  const text = isDevice ? "Near you" : `From ${getOriginName(origin)}`;
  return (
    <Touchable
      label={`${text}. Move to…`}
      style={[styles.line, style]}
      onPress={onPress}
    >
      <Icon
        name={isDevice ? "navigate" : "location"}
        size={16}
        color={palette.accent}
      />
      <Typography
        variant="smallStrong"
        color={palette.accent}
        numberOfLines={1}
        style={styles.label}
      >
        {text}
      </Typography>
      <Typography variant="smallStrong" color={palette.accent}>
        · Move to…
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
  },
  label: { flexShrink: 1, marginLeft: 3 },
});
