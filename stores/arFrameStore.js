// The current AR frame. It changes 60 times a second, so components subscribe to it instead of rendering it.

import { createStore } from "zustand";

import { computeFrame, EMPTY_FRAME } from "../utils/ar/labelFrame.js";
import { layOutLabels } from "../utils/ar/labelLayout.js";
import { normalizeDegrees } from "../utils/geo.js";

const OFFSET_TIME_CONSTANT_MS = 60;

export function createArFrameStore() {
  const store = createStore(() => EMPTY_FRAME);
  let layout = null;
  let area = null;
  // Added to the pose's heading: the compass correction, or the whole heading without the camera.
  let offsetDegrees = 0;
  let targetOffsetDegrees = 0;

  return {
    ...store,

    /** `scene` is `{ places, position, area }`. */
    updateLayout(scene) {
      layout = layOutLabels({ ...scene, previousLayout: layout });
      area = scene.area;
    },

    clearLayout() {
      layout = null;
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
      if (!layout) {
        return;
      }
      const weight = 1 - Math.exp(-elapsedMs / OFFSET_TIME_CONSTANT_MS);
      offsetDegrees += (targetOffsetDegrees - offsetDegrees) * weight;
      const heading = normalizeDegrees(pose.heading + offsetDegrees);
      store.setState((previousFrame) =>
        computeFrame({
          pose: { ...pose, heading },
          labels: layout.labels,
          area,
          previousFrame,
          elapsedMs,
        }),
      );
    },
  };
}
