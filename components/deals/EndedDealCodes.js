// Keeps a valid code reachable after its deal has ended or left the guide.

import { StyleSheet } from "react-native";

import { useDealCode } from "../../hooks/useDealCode.js";
import { useRedemptionsStore } from "../../stores/redemptionsStore.js";
import { spacing } from "../../theme/tokens.js";
import Banner from "../common/Banner.js";

function CodeBanner({ dealId, onShowCode }) {
  const { redemption, remainingSeconds } = useDealCode(dealId);
  if (remainingSeconds === 0) {
    return null;
  }
  return (
    <Banner
      tone="deal"
      icon="pricetag"
      message={redemption.title}
      action={{ label: "Show code", onPress: () => onShowCode({ id: dealId }) }}
      style={styles.banner}
    />
  );
}

export default function EndedDealCodes({ activeDeals, onShowCode }) {
  const redemptions = useRedemptionsStore((state) => state.redemptions);
  const endedDealIds = new Set(redemptions.map(({ dealId }) => dealId));
  activeDeals.forEach(({ id }) => endedDealIds.delete(id));
  return [...endedDealIds].map((dealId) => (
    <CodeBanner key={dealId} dealId={dealId} onShowCode={onShowCode} />
  ));
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
