"use dom";

// The street viewer: a WebView on phones and plain DOM in a browser.
// On phones every prop is JSON and has a new identity after each render of the parent.

import "@photo-sphere-viewer/core/index.css";
import "./viewer.css";

import { useFonts } from "expo-font";
import { useDOMImperativeHandle } from "expo/dom";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { fontAssets } from "../../../theme/fontAssets.js";
import { findClosestByBearing } from "../../../utils/streetWalk.js";
import ViewerOverlay from "./ViewerOverlay.js";
import { createViewerController } from "./viewerController.js";
import { listenForViewerKeys } from "./viewerKeys.js";

const CONE_REPORT_INTERVAL_MS = 50;
const DOUBLE_TAP_TOLERANCE_DEGREES = 35;

/**
 * Shows `image` and reports the outcome with `onImageResult(imageId, result)`.
 * `overlay` is drawn while its `imageId` is on screen. `ref` has `panView`, `zoomView` and `faceDirection`.
 */
export default function ViewerPage({
  ref,
  image,
  defaultView,
  preloadUrls = [],
  overlay,
  isOffline,
  hasKeyboardControl,
  onReady,
  onImageResult,
  onViewConeChange,
  onManualTurn,
  onStep,
  onOpenListing,
}) {
  const containerRef = useRef(null);
  const controllerRef = useRef(null);
  const [shownImageId, setShownImageId] = useState(null);
  const [pressedArrow, setPressedArrow] = useState(null);
  // A WebView has none of the app's fonts.
  useFonts(fontAssets);

  // Walks down the street that was tapped, or else zooms in.
  const handleDoubleTap = useEffectEvent((bearing) => {
    const arrow =
      image.heading !== null &&
      findClosestByBearing(
        overlay.arrows,
        bearing,
        DOUBLE_TAP_TOLERANCE_DEGREES,
      );
    if (arrow) {
      onStep(arrow.id);
    } else {
      controllerRef.current.getRenderer().zoomView(1);
    }
  });
  const reportIncomplete = useEffectEvent((id) =>
    onImageResult(id, "incomplete"),
  );
  const reportReady = useEffectEvent(onReady);
  const reportViewCone = useEffectEvent(onViewConeChange);
  useEffect(() => {
    const controller = createViewerController(containerRef.current, {
      onIncomplete: (id) => reportIncomplete(id),
      onDoubleTap: (bearing) => handleDoubleTap(bearing),
    });
    controllerRef.current = controller;
    reportReady();
    let reportedJson = "null";
    const intervalId = setInterval(() => {
      const cone = controller.getViewCone();
      if (JSON.stringify(cone) !== reportedJson) {
        reportedJson = JSON.stringify(cone);
        reportViewCone(cone);
      }
    }, CONE_REPORT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      controller.destroy();
    };
  }, []);

  const requestImage = useEffectEvent(async () => {
    const result = await controllerRef.current.requestImage(image, defaultView);
    if (result === "shown") {
      setShownImageId(image.id);
    }
    if (result !== "superseded") {
      onImageResult(image.id, result);
    }
  });
  useEffect(() => {
    requestImage();
  }, [image.id, image.heading]);

  // The renderers never repeat a failed download by themselves.
  useEffect(() => {
    if (!isOffline) {
      controllerRef.current.reloadImage();
    }
  }, [isOffline]);

  const preloadJson = JSON.stringify(shownImageId ? preloadUrls : []);
  useEffect(() => {
    controllerRef.current.preloadPreviews(JSON.parse(preloadJson));
  }, [preloadJson]);

  useEffect(
    () =>
      hasKeyboardControl
        ? listenForViewerKeys(() => controllerRef.current.getRenderer())
        : undefined,
    [hasKeyboardControl],
  );

  useDOMImperativeHandle(
    ref,
    () => ({
      panView: (offset) => controllerRef.current.getRenderer()?.panView(offset),
      zoomView: (stepCount) =>
        controllerRef.current.getRenderer()?.zoomView(stepCount),
      faceDirection: (direction) =>
        controllerRef.current.getRenderer()?.faceDirection(direction),
    }),
    [],
  );

  return (
    <div className="street-layer">
      <div
        ref={containerRef}
        className="street-layer"
        role="img"
        aria-label="Street-level picture"
        onPointerDown={() => onManualTurn?.()}
      />
      {overlay.imageId === shownImageId && (
        <ViewerOverlay
          overlay={overlay}
          getCamera={() => controllerRef.current.getCamera()}
          focusBearing={
            pressedArrow?.id === shownImageId ? pressedArrow.bearing : null
          }
          onStep={(arrow) => {
            setPressedArrow(arrow);
            onStep(arrow.id);
          }}
          onOpenListing={onOpenListing}
        />
      )}
    </div>
  );
}
