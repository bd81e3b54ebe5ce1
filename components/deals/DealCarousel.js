// Home's row of the deals that end soonest. It renders nothing without deals.

import { ScrollView, StyleSheet, View } from "react-native";

import { useSortedDeals } from "../../hooks/useSortedDeals.js";
import { spacing } from "../../theme/tokens.js";
import Card from "../common/Card.js";
import SectionHeader from "../common/SectionHeader.js";
import TextButton from "../common/TextButton.js";
import DealSummary from "./DealSummary.js";

const MAX_DEAL_COUNT = 10;
const CARD_WIDTH_PT = 268;

/** `onOpenDeal` receives the deal. */
export default function DealCarousel({ onOpenDeal, onSeeAll }) {
  const deals = useSortedDeals().slice(0, MAX_DEAL_COUNT);
  if (deals.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Deals"
        trailing={
          <TextButton
            label="See all"
            aria-label="See all deals"
            style={styles.seeAll}
            onPress={onSeeAll}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        decelerationRate="fast"
        snapToInterval={CARD_WIDTH_PT + spacing.md}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {deals.map((deal) => (
          <Card
            key={deal.id}
            style={styles.card}
            onPress={() => onOpenDeal(deal)}
          >
            <DealSummary deal={deal} isCompact />
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  seeAll: { marginVertical: -spacing.sm },
  // Extends through the page gutter, so that cards scroll to the screen's edges.
  scrollView: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: CARD_WIDTH_PT, padding: spacing.lg },
});
