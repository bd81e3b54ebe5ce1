// The first screen: the ways into the guide and what is nearby.

import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import GuideGate from "../../components/common/GuideGate.js";
import StatusView from "../../components/common/StatusView.js";
import SyncBanner from "../../components/common/SyncBanner.js";
import DealCarousel from "../../components/deals/DealCarousel.js";
import HomeHeader from "../../components/home/HomeHeader.js";
import LookAroundButton from "../../components/home/LookAroundButton.js";
import NearbyPlaces from "../../components/home/NearbyPlaces.js";
import SearchButton from "../../components/home/SearchButton.js";
import TileRow from "../../components/home/TileRow.js";
import WeatherStrip from "../../components/weather/WeatherStrip.js";
import { CATEGORIES, CATEGORY_KEYS } from "../../constants/categories.js";
import { useListings } from "../../hooks/useGuide.js";
import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { artworkColors } from "../../theme/palette.js";
import { columnStyle, spacing } from "../../theme/tokens.js";

function GuideSections({ navigation }) {
  const categoryTiles = CATEGORY_KEYS.map((category) => ({
    ...CATEGORIES[category],
    tone: category,
    onPress: () => navigation.navigate("Category", { category }),
  }));
  const eventsTile = {
    label: "Events",
    icon: "calendar",
    tone: "event",
    onPress: () => navigation.navigate("Events"),
  };

  return (
    <>
      <SyncBanner />
      <SearchButton onPress={() => navigation.navigate("Search")} />
      <TileRow tiles={[...categoryTiles, eventsTile]} />
      <LookAroundButton onPress={() => navigation.navigate("Ar")} />
      <DealCarousel
        onOpenDeal={({ id }) => navigation.navigate("Deal", { id })}
        onSeeAll={() => navigation.navigate("Deals")}
      />
      <NearbyPlaces
        onOpenListing={({ id }) => navigation.navigate("Listing", { id })}
        onMoveTo={() => navigation.navigate("MoveTo")}
      />
    </>
  );
}

export default function HomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const hasListings = useListings().length > 0;
  const { isRefreshing, refreshGuide } = useGuideRefresh();

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        contentContainerStyle={styles.column}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshGuide} />
        }
      >
        <HomeHeader>
          <WeatherStrip onPress={() => navigation.navigate("Weather")} />
        </HomeHeader>
        <View style={styles.content}>
          <GuideGate kind="listings">
            {hasListings ? (
              <GuideSections navigation={navigation} />
            ) : (
              <StatusView
                icon="trail-sign-outline"
                title="The guide is being prepared"
                message="Places to stay, play, dine and shop appear here as they are published."
                action={{
                  label: "Check again",
                  variant: "secondary",
                  isBusy: isRefreshing,
                  onPress: refreshGuide,
                }}
              />
            )}
          </GuideGate>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  statusBar: { backgroundColor: artworkColors.sky },
  column: { ...columnStyle, flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
