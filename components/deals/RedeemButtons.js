// Redeem, which becomes "Redeemed" after the last use, and "Show code" while a code is valid.

import { StyleSheet, View } from "react-native";

import { useDealCode } from "../../hooks/useDealCode.js";
import { useRedemptionsStore } from "../../stores/redemptionsStore.js";
import { spacing } from "../../theme/tokens.js";
import { countRemainingUses } from "../../utils/deals.js";
import ActionButton from "../common/ActionButton.js";

/** Both callbacks receive the deal. */
export default function RedeemButtons({ deal, onRedeem, onShowCode, style }) {
  const isRedeemed = useRedemptionsStore(
    ({ redemptions }) => countRemainingUses(deal, redemptions) === 0,
  );
  const hasValidCode = useDealCode(deal.id).remainingSeconds > 0;
  return (
    <View style={[styles.row, style]}>
      <ActionButton
        label={isRedeemed ? "Redeemed" : "Redeem"}
        icon={isRedeemed ? "checkmark-circle" : "pricetag"}
        variant={isRedeemed || hasValidCode ? "secondary" : "primary"}
        accessibilityHint={deal.title}
        isDisabled={isRedeemed}
        style={styles.button}
        onPress={() => onRedeem(deal)}
      />
      {hasValidCode && (
        <ActionButton
          label="Show code"
          style={styles.button}
          onPress={() => onShowCode(deal)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
