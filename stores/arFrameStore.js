// The current AR frame. It changes 60 times a second, so components subscribe to it instead of rendering it.

import { createStore } from "zustand";

import { computeFrame, EMPTY_FRAME } from "../utils/ar/labelFrame.js";
import { layOutLabels } from "../utils/ar/labelLayout.js";
import { normalizeDegrees } from "../utils/geo.js";

const OFFSET_TIME_CONSTANT_MS = 60;

export function createArFrameStore() {
  const store = createStore(() => EMPTY_FRAME);
  let previousLayout = null;
  let labels = [];
  let area = null;
  // Added to the pose's heading: the compass correction, or the whole heading without the camera.
  let offsetDegrees = 0;
  let targetOffsetDegrees = 0;

  return {
    ...store,

    /** `scene` is `{ places, position, area }`. */
    updateLayout(scene) {
      previousLayout = layOutLabels({ ...scene, previousLayout });
      labels = previousLayout.labels;
      area = scene.area;
    },

    /** Makes the next layout ignore the current rows. */
    resetRows() {
      previousLayout = null;
    },

    /** Turns smoothly. Clockwise is positive. */
    addHeadingOffset(degrees) {
      targetOffsetDegrees += degrees;
    },

    setHeadingOffset(degrees) {
      offsetDegrees = degrees;
      targetOffsetDegrees = degrees;
    },

    advanceFrame(pose, elapsedMs) {
      if (!area) {
        return;
      }
      const weight = 1 - Math.exp(-elapsedMs / OFFSET_TIME_CONSTANT_MS);
      offsetDegrees += (targetOffsetDegrees - offsetDegrees) * weight;
      const heading = normalizeDegrees(pose.heading + offsetDegrees);
      store.setState((previousFrame) => ({
        hasHeadingOffset: targetOffsetDegrees !== 0,
        ...computeFrame({
          pose: { ...pose, heading },
          labels,
          area,
          previousFrame,
          elapsedMs,
        }),
      }));
    },
  };
}
