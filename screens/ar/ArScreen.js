// Labels the places around the visitor, over the camera feed or a drawn horizon.

import { useCallback, useState } from "react";

import AccessProblem from "../../components/ar/AccessProblem.js";
import ArScene from "../../components/ar/ArScene.js";
import GuideGate from "../../components/common/GuideGate.js";
import Screen from "../../components/common/Screen.js";
import { DEFAULT_AR_FILTERS } from "../../constants/ar.js";
import { CATEGORY_KEYS } from "../../constants/categories.js";
import { useArSession } from "../../hooks/useArSession.js";
import { useIsScreenActive } from "../../hooks/useIsScreenActive.js";
import { useGuideStore } from "../../stores/guideStore.js";

export default function ArScreen({ navigation, route }) {
  const { listingId, category } = route.params ?? {};
  const [isCameraMode, setIsCameraMode] = useState(true);
  const [filters, setFilters] = useState({
    ...DEFAULT_AR_FILTERS,
    category: CATEGORY_KEYS.includes(category) ? category : null,
  });
  const isActive = useIsScreenActive();
  const isGuideLoaded = useGuideStore(
    (state) => state.listings.syncedAt !== null,
  );
  const session = useArSession({
    isActive: isActive && isGuideLoaded,
    isCameraMode,
  });
  const handleOpenListing = useCallback(
    ({ id }) => navigation.push("Listing", { id }),
    [navigation],
  );

  if (!isGuideLoaded || (isCameraMode && !session.hasAccess)) {
    return (
      <Screen title="Look around">
        <GuideGate kind="listings">
          <AccessProblem
            problem={session.problem}
            onRetry={session.retryAccess}
            onSkipCamera={() => setIsCameraMode(false)}
          />
        </GuideGate>
      </Screen>
    );
  }

  return (
    <ArScene
      frameStore={session.frameStore}
      targetId={listingId}
      filters={filters}
      isActive={isActive}
      isCameraMode={isCameraMode}
      isCompassPoor={session.isCompassPoor}
      onFiltersChange={(changes) => setFilters({ ...filters, ...changes })}
      onCameraFailure={session.reportCameraFailure}
      onToggleCamera={() => setIsCameraMode(!isCameraMode)}
      onOpenListing={handleOpenListing}
      onMoveTo={() => navigation.navigate("MoveTo")}
    />
  );
}
