// The listings of one category.

import { useCallback } from "react";
import { StyleSheet } from "react-native";

import GuideGate from "../../components/common/GuideGate.js";
import Pill from "../../components/common/Pill.js";
import RefreshButton from "../../components/common/RefreshButton.js";
import Screen from "../../components/common/Screen.js";
import ListingResults from "../../components/listing/ListingResults.js";
import OriginLine from "../../components/origin/OriginLine.js";
import { CATEGORIES, CATEGORY_KEYS } from "../../constants/categories.js";
import { usePositionRequest } from "../../hooks/useOrigin.js";
import { spacing } from "../../theme/tokens.js";
import NotFoundScreen from "../home/NotFoundScreen.js";

export default function CategoryScreen({ navigation, route }) {
  usePositionRequest();
  const { category } = route.params;
  const handleOpenListing = useCallback(
    ({ id }) => navigation.navigate("Listing", { id }),
    [navigation],
  );

  if (!CATEGORY_KEYS.includes(category)) {
    return <NotFoundScreen navigation={navigation} />;
  }
  return (
    <Screen
      title={CATEGORIES[category].label}
      trailing={
        <>
          <RefreshButton />
          <Pill
            label="Map"
            icon="map-outline"
            onPress={() => navigation.navigate("CategoryMap", { category })}
          />
        </>
      }
    >
      <GuideGate kind="listings">
        <OriginLine
          style={styles.origin}
          onPress={() => navigation.navigate("MoveTo")}
        />
        <ListingResults category={category} onOpenListing={handleOpenListing} />
      </GuideGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  origin: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
