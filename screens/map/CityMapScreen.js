// The full-screen map of listings: a tab, and also the screen that a category list toggles to.

import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";

import BackButton from "../../components/common/BackButton.js";
import Card from "../../components/common/Card.js";
import IconButton from "../../components/common/IconButton.js";
import TextButton from "../../components/common/TextButton.js";
import FilterSummary from "../../components/listing/FilterSummary.js";
import CategoryPills from "../../components/map/CategoryPills.js";
import FullMap from "../../components/map/FullMap.js";
import GuideStatusBanner from "../../components/map/GuideStatusBanner.js";
import OriginControls from "../../components/map/OriginControls.js";
import PreviewCard from "../../components/map/PreviewCard.js";
import StackedPinsSheet from "../../components/map/StackedPinsSheet.js";
import { CATEGORY_KEYS } from "../../constants/categories.js";
import { CITY_NAME } from "../../constants/city.js";
import { useDirections } from "../../hooks/useDirections.js";
import { useListingQuery } from "../../hooks/useListingQuery.js";
import { useGuideStore } from "../../stores/guideStore.js";
import { floatingStyle, spacing } from "../../theme/tokens.js";
import { hasCoordinates } from "../../utils/geo.js";
import { describeFilters } from "../../utils/listingQuery.js";

const NO_SELECTION = { ids: [], isRouting: false };

export default function CityMapScreen({ navigation, route }) {
  const isTab = route.name === "Map";
  const category = CATEGORY_KEYS.find((key) => key === route.params?.category);
  const query = useListingQuery(category);
  const isGuideLoaded = useGuideStore((state) =>
    Boolean(state.listings.syncedAt),
  );
  const filterKey =
    category && isGuideLoaded
      ? `${category}:${describeFilters(query.filters)}`
      : undefined;
  // One id shows the preview card; several show the sheet for stacked pins.
  const [selection, setSelection] = useState(NO_SELECTION);

  const selectedListings = query.matches.filter(
    (listing) => selection.ids.includes(listing.id) && hasCoordinates(listing),
  );
  const isStack = selection.ids.length > 1;
  const previewListing = isStack ? undefined : selectedListings[0];
  const directions = useDirections(selection.isRouting ? previewListing : null);

  const selectPins = useCallback(
    (ids) => setSelection({ ids, isRouting: false }),
    [],
  );
  const clearSelection = useCallback(() => setSelection(NO_SELECTION), []);

  function handleOpenList() {
    if (isTab) {
      navigation.navigate("Category", { category });
    } else {
      navigation.popTo("Category", { category });
    }
  }

  const header = (
    <OriginControls
      leading={!isTab && <BackButton isFloating />}
      isCollapsed={Boolean(directions)}
      onMoveTo={() => navigation.navigate("MoveTo")}
    >
      <CategoryPills
        category={category}
        onChange={(nextCategory) =>
          navigation.setParams({ category: nextCategory })
        }
      />
      <GuideStatusBanner style={styles.summary} />
      {category && query.categoryListings.length > 0 && (
        <Card style={styles.summary}>
          <FilterSummary query={query} isDetailed>
            <TextButton label="List" icon="list" onPress={handleOpenList} />
          </FilterSummary>
        </Card>
      )}
    </OriginControls>
  );

  const card = previewListing && (
    <PreviewCard
      listing={previewListing}
      directions={directions}
      onOpen={({ id }) => navigation.navigate("Listing", { id })}
      onDirections={() => setSelection({ ...selection, isRouting: true })}
      onStreetView={() =>
        navigation.navigate("Street", { listingId: previewListing.id })
      }
      onClose={clearSelection}
    />
  );

  return (
    <>
      <FullMap
        label={`Map of ${CITY_NAME}`}
        pins={query.matches}
        filterKey={filterKey}
        selectedPin={previewListing}
        directions={directions}
        header={header}
        card={card}
        extraButton={
          <IconButton
            label="Look around in AR"
            icon="scan"
            isFloating
            onPress={() => navigation.navigate("Ar", category && { category })}
          />
        }
        onPinsPress={selectPins}
        onPress={clearSelection}
      />
      <StackedPinsSheet
        listings={isStack ? selectedListings : []}
        onSelect={({ id }) => selectPins([id])}
        onClose={clearSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    ...floatingStyle,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
