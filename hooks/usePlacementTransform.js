// Binds a view's transform to one label's placement in the AR frames.

import { findPlacement } from "../utils/ar/labelFrame.js";
import { useFrameTransform } from "./useFrameTransform.js";

/** `getTransform(placement, horizonY)` returns numbers as for useFrameTransform. */
export function usePlacementTransform(frameStore, labelId, getTransform) {
  return useFrameTransform(frameStore, (frame) => {
    const placement = findPlacement(frame, labelId);
    return placement ? getTransform(placement, frame.horizonY) : null;
  });
}
