// The full-screen code of a redeemed deal. It reads only the stored redemption, so it works offline.

import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import IconButton from "../../components/common/IconButton.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import Typography from "../../components/common/Typography.js";
import CodeCard from "../../components/deals/CodeCard.js";
import { useDealCode } from "../../hooks/useDealCode.js";
import { palette } from "../../theme/palette.js";
import { columnStyle, MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";

export default function DealCodeScreen({ navigation, route }) {
  const { id } = route.params;
  const { redemption, remainingSeconds } = useDealCode(id);
  const isFocused = useIsFocused();
  // Releasing the lock rejects if a browser never granted it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!redemption) {
      navigation.replace("Deal", { id });
    }
  }, [redemption, navigation, id]);

  if (!redemption) {
    return null;
  }
  return (
    <SafeAreaView role="main" style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        label="Close"
        icon="close"
        isFloating
        style={styles.close}
        onPress={() => navigation.goBack()}
      />
      <ScrollBody tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Typography
            variant="bodyStrong"
            color={palette.highlight}
            style={styles.text}
          >
            {redemption.listingName}
          </Typography>
          <Typography
            role="heading"
            variant="title"
            color={palette.onAccent}
            style={styles.text}
          >
            {redemption.title}
          </Typography>
        </View>
        <CodeCard code={redemption.code} remainingSeconds={remainingSeconds} />
        <Typography
          variant="small"
          color={palette.onAccent}
          style={styles.text}
        >
          {redemption.terms}
        </Typography>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.accent },
  close: { marginLeft: spacing.lg, marginTop: spacing.md },
  content: {
    ...columnStyle,
    maxWidth: 460,
    justifyContent: "center",
    gap: spacing.xl,
    paddingBottom: MIN_TOUCH_SIZE,
  },
  heading: { gap: spacing.xs },
  text: { textAlign: "center" },
});
