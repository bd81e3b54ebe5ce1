// Street View for one listing: the viewer, with its controls around it.

import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore } from "zustand";

import { useListings } from "../../hooks/useGuide.js";
import { useMotionLook } from "../../hooks/useMotionLook.js";
import { useStreetWalk } from "../../hooks/useStreetWalk.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import { getBearingDegrees } from "../../utils/geo.js";
import { INSET_SIZE } from "../../utils/streetInset.js";
import {
  layOutArrows,
  listMarkedPlaces,
  listSteps,
} from "../../utils/streetWalk.js";
import LookControls from "./LookControls.js";
import StreetFooter from "./StreetFooter.js";
import StreetHeader from "./StreetHeader.js";
import StreetInset from "./StreetInset.js";
import StreetStatus from "./StreetStatus.js";
import StreetViewer from "./StreetViewer.js";

export default function StreetWalk({ listing, firstSet, onOpenListing }) {
  const walk = useStreetWalk(firstSet, listing);
  const { image, images, pendingImage, isPlain } = walk;
  const listings = useListings();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const viewerRef = useRef(null);
  const [viewStore] = useState(() => createStore(() => ({ cone: null })));
  const [savedView, setSavedView] = useState(null);
  const [headerHeight, setHeaderHeight] = useState(MIN_TOUCH_SIZE);

  const faceDirection = (direction) =>
    viewerRef.current?.faceDirection(direction);
  const motion = useMotionLook({
    isAvailable: walk.hasDirection && image.kind === "panorama",
    location: listing,
    onDirection: faceDirection,
  });
  const steps = listSteps(image, images);
  const arrows = layOutArrows(steps);
  const places = listMarkedPlaces(image, listings, {
    targetId: listing.id,
    arrows,
  });
  const requestedImage = pendingImage ?? image;

  function handleOpenListing(id) {
    setSavedView({ imageId: image.id, ...viewStore.getState().cone });
    onOpenListing(id);
  }

  return (
    <View style={styles.page}>
      <View style={styles.page}>
        {/* A covered screen releases its viewer, so the stack never holds more than one. */}
        {isFocused && walk.status !== "failed" && (
          <StreetViewer
            // A retry needs a new ref and a new ready timeout.
            key={isPlain}
            ref={viewerRef}
            image={requestedImage}
            isPlain={isPlain}
            defaultView={
              savedView?.imageId === requestedImage.id
                ? savedView
                : {
                    heading: getBearingDegrees(requestedImage, listing),
                    pitch: 0,
                  }
            }
            preloadUrls={steps.map((step) => step.image.previewUrl)}
            overlay={{
              imageId: image.id,
              places,
              arrows,
              insets: {
                top: insets.top + headerHeight + 2 * spacing.md,
                bottom: INSET_SIZE + spacing.md,
              },
            }}
            isOffline={walk.isOffline}
            hasKeyboardControl
            onImageResult={walk.handleImageResult}
            onViewConeChange={(cone) => viewStore.setState({ cone })}
            onManualTurn={motion.stopMotion}
            onStep={walk.stepToImage}
            onOpenListing={handleOpenListing}
          />
        )}
        {walk.status === "shown" && (
          <>
            {isFocused && (isPlain || image.kind === "flat") && (
              <StatusBar style="light" />
            )}
            <StreetHeader
              listing={listing}
              walk={walk}
              motion={motion}
              onLayout={({ nativeEvent }) =>
                setHeaderHeight(nativeEvent.layout.height)
              }
              onFaceDirection={faceDirection}
              onOpenListing={onOpenListing}
            />
            <StreetInset
              image={image}
              images={images}
              listing={listing}
              viewStore={viewStore}
              onJump={walk.stepToImage}
            />
            {!isPlain && (
              <LookControls
                viewerRef={viewerRef}
                onManualTurn={motion.stopMotion}
              />
            )}
          </>
        )}
      </View>
      <StreetFooter
        image={image}
        steps={walk.status === "shown" ? steps : []}
        places={walk.status === "shown" ? places : []}
        onOpenListing={handleOpenListing}
        isStepping={Boolean(pendingImage)}
        onStep={walk.stepToImage}
      />
      {walk.status !== "shown" && (
        <View style={StyleSheet.absoluteFill}>
          <StreetStatus
            hasFailed={walk.status === "failed"}
            onRetry={walk.retryLoading}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
