// The markers and step arrows. They follow the camera on every frame.

import { useEffect, useMemo, useState } from "react";
import { createStore } from "zustand";
import { shallow } from "zustand/shallow";

import useAnimationFrames from "../../../hooks/useAnimationFrames.js";
import { useSettingsStore } from "../../../stores/settingsStore.js";
import { spacing } from "../../../theme/tokens.js";
import { EMPTY_FRAME } from "../../../utils/ar/labelFrame.js";
import {
  computeMarkerFrame,
  layOutMarkers,
} from "../../../utils/streetMarkers.js";
import LabelLayer from "../../ar/LabelLayer.js";
import StepArrows, { getRingSize } from "./StepArrows.js";

const WIDE_SCREEN_WIDTH = 640;

/** `overlay` is `{ places, arrows, insets, units, fontScale }`; `insets` is the space that the app's controls cover. */
export default function ViewerOverlay({
  overlay,
  getCamera,
  focusBearing,
  onStep,
  onOpenListing,
}) {
  const { places, arrows, insets, units, fontScale } = overlay;
  const [frameStore] = useState(() =>
    createStore(() => ({ ...EMPTY_FRAME, heading: 0, horizonY: 0, roll: 0 })),
  );
  const [lens, setLens] = useState(null);
  const ring = getRingSize(lens?.height ?? 0);
  // On a wide screen the ring fits between the controls.
  const ringBottom =
    lens?.width >= WIDE_SCREEN_WIDTH ? spacing.xl : insets.bottom;
  const bottom = Math.max(
    insets.bottom,
    arrows.length > 0 ? ringBottom + ring.height : 0,
  );
  const layout = useMemo(
    () =>
      lens &&
      layOutMarkers(places, lens, { top: insets.top, bottom }, fontScale),
    [places, lens, insets.top, bottom, fontScale],
  );

  // A WebView has its own copy of the store that labels read.
  useEffect(() => useSettingsStore.setState({ units }), [units]);

  useAnimationFrames(true, (elapsedMs) => {
    const camera = getCamera();
    if (camera && layout) {
      frameStore.setState(
        computeMarkerFrame(layout, camera, frameStore.getState(), elapsedMs),
      );
    } else if (camera) {
      frameStore.setState({ heading: camera.heading });
    }
    if (!shallow(camera?.lens, lens)) {
      setLens(camera?.lens);
    }
  });

  return (
    layout && (
      <div className="street-layer street-overlay" inert={!onOpenListing}>
        <LabelLayer
          frameStore={frameStore}
          area={layout.area}
          onOpenListing={({ id }) => onOpenListing(id)}
        />
        <StepArrows
          arrows={arrows}
          frameStore={frameStore}
          ring={ring}
          bottom={ringBottom}
          focusBearing={focusBearing}
          onStep={onStep}
        />
      </div>
    )
  );
}
