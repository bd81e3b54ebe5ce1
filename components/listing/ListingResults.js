// A category's filters, summary and cards.

import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useListingQuery } from "../../hooks/useListingQuery.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import { useScrollAnchor } from "../../hooks/useScrollAnchor.js";
import { useOriginStore } from "../../stores/originStore.js";
import { clearFilters } from "../../stores/filtersStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import ListingCard from "../cards/ListingCard.js";
import GuideList from "../common/GuideList.js";
import StatusView from "../common/StatusView.js";
import SyncBanner from "../common/SyncBanner.js";
import OriginBanner from "../origin/OriginBanner.js";
import FilterBar from "./FilterBar.js";
import FilterSummary from "./FilterSummary.js";
import SortButton from "./SortButton.js";
import UnlistedNote from "./UnlistedNote.js";

function EmptyResults({ query }) {
  if (query.categoryListings.length === 0) {
    return (
      <StatusView
        icon="trail-sign-outline"
        title="Nothing here yet"
        message="New places appear as soon as they are published."
      />
    );
  }
  return (
    <StatusView
      icon="options-outline"
      title="No places match"
      message="Try removing a filter."
      action={{
        label: "Clear filters",
        onPress: () => clearFilters(query.category),
      }}
    />
  );
}

export default function ListingResults({ category, onOpenListing }) {
  const query = useListingQuery(category);
  const originChoice = useOriginStore((state) => state.choice);
  const listRef = useRef(null);
  const { lat, lng } = useOrigin();
  const anchorProps = useScrollAnchor({
    listRef,
    data: query.matches,
    orderKey: JSON.stringify([category, query.filters, lat, lng]),
  });
  const renderCard = useCallback(
    ({ item }) => <ListingCard listing={item} onPress={onOpenListing} />,
    [onOpenListing],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [category, query.filters, originChoice]);

  return (
    <>
      <FilterBar query={query} />
      <View style={styles.summary}>
        <FilterSummary query={query}>
          <SortButton query={query} />
        </FilterSummary>
      </View>
      <GuideList
        ref={listRef}
        data={query.matches}
        renderItem={renderCard}
        ListHeaderComponent={
          <>
            <SyncBanner style={styles.banner} />
            <OriginBanner style={styles.banner} />
          </>
        }
        ListFooterComponent={<UnlistedNote query={query} style={styles.note} />}
        ListEmptyComponent={<EmptyResults query={query} />}
        {...anchorProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  note: { marginTop: spacing.md },
  banner: { marginBottom: spacing.md },
});
