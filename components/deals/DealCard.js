// A deal in the Deals list, with its Redeem button.

import { StyleSheet } from "react-native";

import { useListing } from "../../hooks/useGuide.js";
import { radii, spacing } from "../../theme/tokens.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import Card from "../common/Card.js";
import Photo from "../common/Photo.js";
import Touchable from "../common/Touchable.js";
import DealSummary from "./DealSummary.js";
import RedeemButtons from "./RedeemButtons.js";

/** Each callback receives the deal. */
export default function DealCard({ deal, onPress, onRedeem, onShowCode }) {
  const coverUrl = useListing(deal.listingId)?.photos[0];
  return (
    <Card testID="deal-card">
      <Touchable style={styles.body} onPress={() => onPress(deal)}>
        <Photo
          url={coverUrl && getCardPhotoUrl(coverUrl)}
          tone="deal"
          icon="pricetag"
          style={styles.photo}
        />
        <DealSummary deal={deal} />
      </Touchable>
      <RedeemButtons
        deal={deal}
        style={styles.buttons}
        onRedeem={onRedeem}
        onShowCode={onShowCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", gap: spacing.md, padding: 10 },
  photo: { width: 76, height: 76, borderRadius: radii.photo },
  buttons: { padding: 10, paddingTop: 0 },
});
