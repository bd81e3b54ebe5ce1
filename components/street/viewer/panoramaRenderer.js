// Shows panoramas with Photo Sphere Viewer. The sphere is rotated so that yaw is the true bearing.

import { Cache, Viewer } from "@photo-sphere-viewer/core";
import { EquirectangularTilesAdapter } from "@photo-sphere-viewer/equirectangular-tiles-adapter";

import { palette } from "../../../theme/palette.js";
import { getTurnDegrees, RADIANS_PER_DEGREE } from "../../../utils/geo.js";
import { clampDirection } from "../../../utils/streetCamera.js";
import { releaseContext } from "./webGl.js";

// Photo Sphere Viewer's fields of view are vertical.
const MIN_FIELD_OF_VIEW_DEGREES = 25;
const MAX_FIELD_OF_VIEW_DEGREES = 105;
const INITIAL_LONG_SIDE_DEGREES = 88;
const ZOOM_STEP_PERCENT = 20;
const FADE_DURATION_MS = 300;
const TURN_TIME_CONSTANT_MS = 70;
const TURN_TOLERANCE_DEGREES = 0.05;

// The HTTP cache already holds the tiles; this one would keep them decoded.
Cache.enabled = false;

// Expo's Android WebView has DOM storage disabled, and the viewer fails to start without an object there.
if (window.ReactNativeWebView && !window.localStorage) {
  Object.defineProperty(window, "localStorage", { value: {} });
}

function getSphereCorrection({ heading, geometry }) {
  return {
    pan: -(heading ?? 0) * RADIANS_PER_DEGREE,
    tilt: -geometry.pitchDegrees * RADIANS_PER_DEGREE,
    roll: geometry.rollDegrees * RADIANS_PER_DEGREE,
  };
}

function getTiledPanorama({ geometry, tileUrlTemplate }, baseUrl, onRequest) {
  return {
    baseUrl,
    width: geometry.width,
    cols: geometry.columnCount,
    rows: geometry.columnCount / 2,
    tileUrl(column, row) {
      const url = tileUrlTemplate
        .replace("{column}", column)
        .replace("{row}", row);
      onRequest(url, "anonymous");
      return url;
    },
  };
}

export function createPanoramaRenderer(container, { onDoubleTap }) {
  const viewer = new Viewer({
    container,
    adapter: EquirectangularTilesAdapter.withConfig({
      // Each face of the sphere is a draw call. At 128, a frame takes over twice as long.
      resolution: 64,
      baseBlur: false,
      showErrorTile: false,
    }),
    navbar: false,
    keyboard: false,
    canvasBackground: palette.text,
    minFov: MIN_FIELD_OF_VIEW_DEGREES,
    maxFov: MAX_FIELD_OF_VIEW_DEGREES,
    // The default lags behind the finger.
    moveSpeed: 1.15,
  });
  let currentImage = null;
  let targetDirection = null;
  // The field of view that the visitor chose, which a cropped panorama may not allow.
  let preferredFov = 0;

  function getFieldOfView() {
    const vertical = viewer.dataHelper.zoomLevelToFov(viewer.getZoomLevel());
    return { vertical, horizontal: viewer.dataHelper.vFovToHFov(vertical) };
  }

  function toDirection({ yaw, pitch }) {
    return {
      heading: yaw / RADIANS_PER_DEGREE,
      pitch: pitch / RADIANS_PER_DEGREE,
    };
  }

  function toPosition({ heading, pitch }) {
    return {
      yaw: heading * RADIANS_PER_DEGREE,
      pitch: pitch * RADIANS_PER_DEGREE,
    };
  }

  const getDirection = () => toDirection(viewer.getPosition());
  const limitDirection = (direction) =>
    clampDirection(direction, getFieldOfView(), currentImage);

  function limitZoom({ topDegrees, bottomDegrees, horizontalDegrees }) {
    const currentFov = getFieldOfView().vertical;
    const isAtLimit = viewer.getZoomLevel() === 0;
    preferredFov = isAtLimit ? Math.max(preferredFov, currentFov) : currentFov;
    const maxFov = Math.min(
      MAX_FIELD_OF_VIEW_DEGREES,
      topDegrees - bottomDegrees,
      viewer.dataHelper.hFovToVFov(Math.min(horizontalDegrees, 179)),
    );
    viewer.setOption("maxFov", Math.max(maxFov, MIN_FIELD_OF_VIEW_DEGREES + 1));
    viewer.zoom(viewer.dataHelper.fovToZoomLevel(preferredFov));
  }

  function turnTowardTarget({ elapsed }) {
    if (!targetDirection) {
      return;
    }
    const { heading, pitch } = getDirection();
    const target = limitDirection(targetDirection);
    const turn = getTurnDegrees(heading, target.heading);
    const tilt = target.pitch - pitch;
    if (Math.hypot(turn, tilt) < TURN_TOLERANCE_DEGREES) {
      targetDirection = null;
      return;
    }
    const weight = 1 - Math.exp(-elapsed / TURN_TIME_CONSTANT_MS);
    viewer.rotate(
      toPosition({
        heading: heading + turn * weight,
        pitch: pitch + tilt * weight,
      }),
    );
  }

  const { dataHelper } = viewer;
  viewer.zoom(
    dataHelper.fovToZoomLevel(
      Math.min(
        INITIAL_LONG_SIDE_DEGREES,
        dataHelper.hFovToVFov(INITIAL_LONG_SIDE_DEGREES),
      ),
    ),
  );
  viewer.addEventListener("dblclick", ({ data }) =>
    onDoubleTap(toDirection(data).heading),
  );
  viewer.addEventListener("before-render", turnTowardTarget);
  viewer.addEventListener("before-rotate", ({ position }) =>
    Object.assign(position, toPosition(limitDirection(toDirection(position)))),
  );
  viewer.addEventListener("zoom-updated", () =>
    viewer.rotate(viewer.getPosition()),
  );
  container.addEventListener("pointerdown", () => {
    targetDirection = null;
  });
  // The viewer stays black after a lost context until it is asked to draw.
  container.addEventListener(
    "webglcontextrestored",
    () => viewer.needsUpdate(),
    { capture: true },
  );

  return {
    /** `view` is `{ heading, pitch, spanDegrees? }`, or null to keep the current one. */
    async showImage(image, previewUrl, { view, shouldFade, onRequest }) {
      currentImage = image;
      limitZoom(image.geometry);
      if (view?.spanDegrees) {
        viewer.zoom(
          dataHelper.fovToZoomLevel(dataHelper.hFovToVFov(view.spanDegrees)),
        );
      }
      if (view) {
        targetDirection = null;
        viewer.rotate(toPosition(view));
      }
      await viewer.setPanorama(getTiledPanorama(image, previewUrl, onRequest), {
        sphereCorrection: getSphereCorrection(image),
        transition: shouldFade && { speed: FADE_DURATION_MS, rotation: false },
        showLoader: false,
      });
    },

    /** Applies a new heading of the current image without moving the picture on screen. */
    updateHeading(image) {
      const { heading, pitch } = getDirection();
      const turn = (image.heading ?? 0) - (currentImage.heading ?? 0);
      currentImage = image;
      targetDirection = null;
      viewer.setOption("sphereCorrection", getSphereCorrection(image));
      viewer.rotate(toPosition({ heading: heading + turn, pitch }));
    },

    getCamera() {
      const { width, height } = viewer.getSize();
      const halfAngle = (getFieldOfView().vertical / 2) * RADIANS_PER_DEGREE;
      return {
        ...getDirection(),
        pictureWidth: width,
        offsetX: 0,
        offsetY: 0,
        focalLength: height / 2 / Math.tan(halfAngle),
      };
    },

    panView({ right, up }) {
      const { heading, pitch } = targetDirection ?? getDirection();
      const { horizontal, vertical } = getFieldOfView();
      targetDirection = limitDirection({
        heading: heading + right * horizontal,
        pitch: pitch + up * vertical,
      });
    },

    faceDirection(direction) {
      targetDirection = direction;
    },

    zoomView(stepCount) {
      // The inertia of an earlier pinch would override the step.
      viewer.stopAll();
      viewer.zoomIn(stepCount * ZOOM_STEP_PERCENT);
    },

    destroy() {
      const canvas = container.querySelector(".psv-canvas");
      viewer.destroy();
      releaseContext(canvas);
    },
  };
}
