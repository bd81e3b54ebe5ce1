// One deal: its terms, dates and listing, and the Redeem button.

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import ListingCard from "../../components/cards/ListingCard.js";
import DetailPage from "../../components/common/DetailPage.js";
import MissingEntry from "../../components/common/MissingEntry.js";
import SectionHeader from "../../components/common/SectionHeader.js";
import Tag from "../../components/common/Tag.js";
import Typography from "../../components/common/Typography.js";
import DealFacts from "../../components/deals/DealFacts.js";
import RedeemButtons from "../../components/deals/RedeemButtons.js";
import RedeemSheet from "../../components/deals/RedeemSheet.js";
import { useDeals, useListing } from "../../hooks/useGuide.js";
import { spacing } from "../../theme/tokens.js";

export default function DealScreen({ navigation, route }) {
  const deal = useDeals().find(({ id }) => id === route.params.id);
  const listing = useListing(deal?.listingId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!deal) {
    return <MissingEntry />;
  }

  function handleShowCode() {
    navigation.navigate("DealCode", { id: deal.id });
  }

  return (
    <>
      <DetailPage
        name={deal.title}
        photos={listing.photos}
        tone="deal"
        icon="pricetag"
      >
        <View style={styles.heading}>
          <Tag label="App exclusive" tone="deal" />
          <Typography variant="title" role="heading">
            {deal.title}
          </Typography>
        </View>
        <RedeemButtons
          deal={deal}
          onRedeem={() => setIsConfirming(true)}
          onShowCode={handleShowCode}
        />
        <DealFacts deal={deal} />
        <SectionHeader title="Where to use it" />
        <ListingCard
          listing={listing}
          onPress={({ id }) => navigation.navigate("Listing", { id })}
        />
      </DetailPage>
      {isConfirming && (
        <RedeemSheet
          deal={deal}
          onClose={() => setIsConfirming(false)}
          onShowCode={handleShowCode}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
