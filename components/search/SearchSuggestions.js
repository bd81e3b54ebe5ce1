// What Search shows before any text is typed: the guide's most common subcategories.

import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SUBCATEGORY_ICONS } from "../../constants/subcategoryIcons.js";
import { useListings } from "../../hooks/useGuide.js";
import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { spacing } from "../../theme/tokens.js";
import { countSubcategories } from "../../utils/listingQuery.js";
import { capitalizeFirst } from "../../utils/text.js";
import Pill from "../common/Pill.js";
import ScrollBody from "../common/ScrollBody.js";
import SectionHeader from "../common/SectionHeader.js";
import StatusView from "../common/StatusView.js";
import SearchFailure from "./SearchFailure.js";

const SUGGESTION_COUNT = 12;

export default function SearchSuggestions({ onSelect }) {
  const listings = useListings();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const { isRefreshing, refreshGuide } = useGuideRefresh();
  const subcategories = useMemo(
    () =>
      countSubcategories(listings)
        .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
        .slice(0, SUGGESTION_COUNT)
        .map(([subcategory]) => subcategory),
    [listings],
  );

  if (isOffline) {
    return <SearchFailure isRetrying={isRefreshing} onRetry={refreshGuide} />;
  }
  return (
    <ScrollBody>
      {subcategories.length === 0 ? (
        <StatusView
          icon="search"
          message="Search by name, or for something like tacos or live music."
        />
      ) : (
        <>
          <SectionHeader title="Try searching for" />
          <View style={styles.pills}>
            {subcategories.map((subcategory) => (
              <Pill
                key={subcategory}
                label={capitalizeFirst(subcategory)}
                icon={SUBCATEGORY_ICONS.get(subcategory) ?? "search"}
                onPress={() => onSelect(subcategory)}
              />
            ))}
          </View>
        </>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
