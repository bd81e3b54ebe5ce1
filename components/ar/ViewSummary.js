// What is in view and off screen, the way to the target, and the lists behind each count.

import { Animated } from "react-native";

import { useFrameTransform } from "../../hooks/useFrameTransform.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import {
  describeSurroundings,
  describeTarget,
} from "../../utils/ar/guidance.js";
import { getTurnDegrees } from "../../utils/geo.js";
import { formatCount } from "../../utils/text.js";
import { findPlacement } from "../../utils/ar/labelFrame.js";
import Icon from "../common/Icon.js";
import ArrowRow from "./ArrowRow.js";
import GuidanceCard from "./GuidanceCard.js";

// A turn button moves the view by three quarters of its width, so no place is skipped.
const TURN_HALF_VIEW_COUNT = { left: -1.5, right: 1.5 };

function TargetArrow({ frameStore, bearing }) {
  const rotationStyle = useFrameTransform(frameStore, ({ heading }) => ({
    rotate: getTurnDegrees(heading, bearing),
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon name="arrow-up" size={22} color={palette.onAccent} />
    </Animated.View>
  );
}

export default function ViewSummary({
  frameStore,
  frame,
  partition,
  target,
  position,
  isCameraMode,
  isCompact,
  notices,
  onOpenList,
  onOpenListing,
}) {
  const units = useSettingsStore((state) => state.units);
  const { here, ahead } = partition;
  const unlabeledPlaces = ahead.filter(
    ({ listing }) => !findPlacement(frame, listing.id),
  );
  const featuredPlace = target ?? here[0];

  function handleCardPress() {
    if (!target && here.length > 1) {
      onOpenList("Right here", here);
    } else {
      onOpenListing(featuredPlace.listing);
    }
  }

  function getEdgeButton(side) {
    const places = partition[side];
    const description = `${formatCount(places.length, "place")} to your ${side}`;
    if (!isCameraMode) {
      return {
        label: String(places.length),
        "aria-label": `Turn ${side}, ${description}`,
        onPress: () =>
          frameStore.addHeadingOffset(
            TURN_HALF_VIEW_COUNT[side] * frame.halfViewDegrees,
          ),
      };
    }
    return places.length === 0
      ? null
      : {
          label: String(places.length),
          "aria-label": description,
          onPress: () => onOpenList(`To your ${side}`, places),
        };
  }

  return (
    <>
      <ArrowRow
        left={getEdgeButton("left")}
        center={
          !frame.isSteep &&
          unlabeledPlaces.length > 0 && {
            label: `+${unlabeledPlaces.length} more`,
            onPress: () => onOpenList("More this way", unlabeledPlaces),
          }
        }
        right={getEdgeButton("right")}
      />
      {notices}
      <GuidanceCard
        {...(target
          ? describeTarget({ target, position, direction: frame, units })
          : describeSurroundings(partition, frame))}
        icon={
          target && !target.isHere ? (
            <TargetArrow frameStore={frameStore} bearing={target.bearing} />
          ) : (
            <Icon
              name={featuredPlace ? "location" : "compass-outline"}
              size={22}
              color={palette.onAccent}
            />
          )
        }
        action={{
          label: "List",
          "aria-label": "List what is ahead",
          icon: isCompact ? undefined : "list",
          onPress: () =>
            onOpenList(
              here.length > 0 ? "Right here and ahead" : "Ahead of you",
              [...here, ...ahead],
            ),
        }}
        isAnnounced={Boolean(target)}
        onPress={featuredPlace && handleCardPress}
      />
    </>
  );
}
