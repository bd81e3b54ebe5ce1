// Samples the AR frames slowly, for counts and sentences that would flicker at the frame rate.

import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

import { getTurnDegrees } from "../utils/geo.js";

const SAMPLE_INTERVAL_MS = 250;
// Larger than the jitter of a still phone.
const MIN_CHANGE_DEGREES = 2;

function getLabelIds(frame) {
  return new Set(frame.placements.map(({ label }) => label.id));
}

function hasChanged(previous, frame) {
  return (
    Math.abs(getTurnDegrees(previous.heading, frame.heading)) >
      MIN_CHANGE_DEGREES ||
    Math.abs(previous.halfViewDegrees - frame.halfViewDegrees) >
      MIN_CHANGE_DEGREES ||
    previous.hasHeadingOffset !== frame.hasHeadingOffset ||
    previous.isSteep !== frame.isSteep ||
    !shallow(getLabelIds(previous), getLabelIds(frame))
  );
}

export function useSampledFrame(frameStore) {
  const [sample, setSample] = useState(frameStore.getState);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const frame = frameStore.getState();
      if (hasChanged(sample, frame)) {
        setSample(frame);
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [frameStore, sample]);

  return sample;
}
