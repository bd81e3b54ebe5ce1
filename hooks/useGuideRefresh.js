// A refresh that the visitor asked for.

import { useState } from "react";

import { syncGuide } from "../stores/guideStore.js";

export function useGuideRefresh() {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshGuide() {
    setIsRefreshing(true);
    const error = await syncGuide({ isFullSync: true });
    setIsRefreshing(false);
    return error;
  }

  return { isRefreshing, refreshGuide };
}
