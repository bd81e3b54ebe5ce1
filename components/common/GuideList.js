// A CardList of guide content with pull-to-refresh. Pair it with RefreshButton for browsers.

import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import CardList from "./CardList.js";

export default function GuideList(listProps) {
  const { isRefreshing, refreshGuide } = useGuideRefresh();
  return (
    <CardList
      refreshing={isRefreshing}
      onRefresh={refreshGuide}
      {...listProps}
    />
  );
}
