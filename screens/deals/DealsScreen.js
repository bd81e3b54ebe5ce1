// The active deals, ending soonest first.

import { useState } from "react";
import { StyleSheet } from "react-native";

import GuideGate from "../../components/common/GuideGate.js";
import GuideList from "../../components/common/GuideList.js";
import RefreshButton from "../../components/common/RefreshButton.js";
import Screen from "../../components/common/Screen.js";
import StatusView from "../../components/common/StatusView.js";
import SyncBanner from "../../components/common/SyncBanner.js";
import DealCard from "../../components/deals/DealCard.js";
import EndedDealCodes from "../../components/deals/EndedDealCodes.js";
import RedeemSheet from "../../components/deals/RedeemSheet.js";
import { useSortedDeals } from "../../hooks/useSortedDeals.js";
import { spacing } from "../../theme/tokens.js";

export default function DealsScreen({ navigation }) {
  const deals = useSortedDeals();
  const [selectedDealId, setSelectedDealId] = useState(null);
  const selectedDeal = deals.find(({ id }) => id === selectedDealId);

  function handleShowCode({ id }) {
    navigation.navigate("DealCode", { id });
  }

  return (
    <Screen title="Deals" trailing={<RefreshButton />}>
      <GuideGate kind="listings">
        <GuideGate kind="deals">
          <GuideList
            data={deals}
            renderItem={({ item }) => (
              <DealCard
                deal={item}
                onPress={({ id }) => navigation.navigate("Deal", { id })}
                onRedeem={({ id }) => setSelectedDealId(id)}
                onShowCode={handleShowCode}
              />
            )}
            ListHeaderComponent={
              <>
                <SyncBanner style={styles.banner} />
                <EndedDealCodes
                  activeDeals={deals}
                  onShowCode={handleShowCode}
                />
              </>
            }
            ListEmptyComponent={
              <StatusView
                icon="pricetag-outline"
                title="No deals right now"
                message="Offers from local places appear here as soon as they start."
                action={{
                  label: "Explore the guide",
                  variant: "secondary",
                  onPress: () => navigation.navigate("Home"),
                }}
              />
            }
          />
        </GuideGate>
      </GuideGate>
      {selectedDeal && (
        <RedeemSheet
          deal={selectedDeal}
          onClose={() => setSelectedDealId(null)}
          onShowCode={handleShowCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
