// Loads street images and hands each to the renderer for its kind, keeping the direction of view.

import { getSpannedDegrees } from "../../../utils/ar/projection.js";
import { normalizeDegrees } from "../../../utils/geo.js";
import { createFlatRenderer } from "./flatRenderer.js";
import { createPanoramaRenderer } from "./panoramaRenderer.js";
import { createDownloadWatcher, createPreviewLoader } from "./previewLoader.js";
import { isWebGlAvailable } from "./webGl.js";

const RENDERER_FACTORIES = {
  panorama: createPanoramaRenderer,
  flat: createFlatRenderer,
};

const CENTER_VIEW = { heading: 0, pitch: 0 };

/** Calls `onIncomplete(imageId)` when a tile or a full photo fails to load. */
export function createViewerController(
  container,
  { onIncomplete, onDoubleTap },
) {
  const loadPreview = createPreviewLoader();
  // One renderer per kind lasts the whole walk: Safari crashes after many WebGL contexts.
  const layerByKind = new Map();
  let current = null;
  let requestedImage = null;
  let displayQueue = Promise.resolve();

  function showLayer(kind) {
    if (!layerByKind.has(kind)) {
      const element = container.appendChild(document.createElement("div"));
      element.className = "street-layer";
      layerByKind.set(kind, {
        element,
        renderer: RENDERER_FACTORIES[kind](element, { onDoubleTap }),
      });
    }
    layerByKind.forEach(({ element }, layerKind) => {
      element.style.visibility = layerKind === kind ? "" : "hidden";
    });
    return layerByKind.get(kind).renderer;
  }

  /** Returns the pinhole model of the view, or null when the image has no heading. */
  function getCamera() {
    if (!current || current.image.heading === null) {
      return null;
    }
    const { heading, pitch, ...lens } = current.renderer.getCamera();
    return {
      heading,
      pitch,
      lens: {
        ...lens,
        width: container.clientWidth,
        height: container.clientHeight,
      },
    };
  }

  /** Returns what is on screen, or null without a heading. `offsetDegrees` is measured from the image's center. */
  function getViewCone() {
    const camera = getCamera();
    if (!camera) {
      return null;
    }
    const { heading, pitch, lens } = camera;
    const centerHeading = heading - getSpannedDegrees(lens.offsetX, lens);
    return {
      heading: normalizeDegrees(centerHeading),
      pitch,
      offsetDegrees: centerHeading - current.image.heading,
      spanDegrees:
        2 *
        getSpannedDegrees(Math.min(lens.width, lens.pictureWidth) / 2, lens),
    };
  }

  function getKeptView() {
    const cone = getViewCone();
    return cone && { heading: cone.heading, pitch: 0 };
  }

  async function displayImage(image, preview, defaultView) {
    const previous = current;
    const isSameFrame =
      previous?.image.kind === image.kind &&
      (previous.image.heading === null) === (image.heading === null);
    const view =
      image.heading === null ? CENTER_VIEW : (getKeptView() ?? defaultView);
    const previewUrl = URL.createObjectURL(preview);
    const renderer = showLayer(image.kind);
    await renderer.showImage(image, previewUrl, {
      view: isSameFrame ? null : view,
      onRequest: createDownloadWatcher(() => onIncomplete(image.id)),
      shouldFade: isSameFrame,
    });
    current = { image, renderer, preview, previewUrl };
    URL.revokeObjectURL(previous?.previewUrl);
  }

  // A fade is never interrupted, so `current` is always what the renderer shows.
  function enqueueDisplay(task) {
    displayQueue = displayQueue.then(task).catch((error) => {
      console.error(error);
      return "failed";
    });
    return displayQueue;
  }

  async function applyRequest(image, preview, defaultView) {
    if (image !== requestedImage) {
      return "superseded";
    }
    if (image.id === current?.image.id) {
      current.renderer.updateHeading(image);
      current.image = image;
      return "shown";
    }
    if (!preview) {
      return "failed";
    }
    if (
      image.kind === "panorama" &&
      !layerByKind.has(image.kind) &&
      !isWebGlAvailable()
    ) {
      return "unsupported";
    }
    await displayImage(image, preview, defaultView);
    return "shown";
  }

  return {
    getCamera,
    getViewCone,
    getRenderer: () => current?.renderer,
    preloadPreviews: (urls) => urls.forEach(loadPreview),

    /**
     * Resolves to "shown", "failed" (the current view stays), "unsupported" or "superseded".
     * `defaultView` applies when there is no known direction of view to keep.
     */
    async requestImage(image, defaultView) {
      requestedImage = image;
      const preview = await loadPreview(image.previewUrl).catch(() => null);
      return enqueueDisplay(() => applyRequest(image, preview, defaultView));
    },

    reloadImage: () =>
      enqueueDisplay(async () => {
        if (current && current.image.id === requestedImage?.id) {
          await displayImage(current.image, current.preview);
        }
      }),

    async destroy() {
      requestedImage = null;
      await displayQueue;
      for (const { element, renderer } of layerByKind.values()) {
        renderer.destroy();
        element.remove();
      }
      URL.revokeObjectURL(current?.previewUrl);
    },
  };
}
