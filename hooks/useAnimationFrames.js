// Calls `onFrame(elapsedMs)` on every animation frame while `isEnabled`, without rendering.

import { useEffect, useRef } from "react";

export default function useAnimationFrames(isEnabled, onFrame) {
  const onFrameRef = useRef(onFrame);

  useEffect(() => {
    onFrameRef.current = onFrame;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let previousTimeMs = null;
    let requestId = requestAnimationFrame(function handleFrame(timeMs) {
      requestId = requestAnimationFrame(handleFrame);
      onFrameRef.current(timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(requestId);
  }, [isEnabled]);
}
