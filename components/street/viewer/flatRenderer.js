// Shows a flat photo that can be dragged and zoomed. It has the interface of the panorama renderer.

import { getTurnDegrees, RADIANS_PER_DEGREE } from "../../../utils/geo.js";
import { transformFlatPhoto } from "../../../utils/streetCamera.js";

const ZOOM_STEP_FACTOR = 1.6;
const WHEEL_PIXELS_PER_ZOOM_STEP = 200;
const INITIAL_TRANSFORM = { zoom: 1, x: 0, y: 0 };

/** Returns the midpoint of the first two `points` and the distance between them. */
function measurePointers([first, second = first]) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y) || 1,
  };
}

export function createFlatRenderer(container) {
  const photoElement = container.appendChild(document.createElement("div"));
  photoElement.className = "street-flat-photo";
  const pointById = new Map();
  let currentImage = null;
  let transform = INITIAL_TRANSFORM;

  function applyGesture(gesture) {
    const viewport = {
      width: container.clientWidth,
      height: container.clientHeight,
    };
    transform = transformFlatPhoto(
      transform,
      gesture,
      currentImage.geometry,
      viewport,
    );
    Object.assign(photoElement.style, {
      width: `${transform.width}px`,
      height: `${transform.height}px`,
      transform: `translate(-50%, -50%) translate(${transform.x}px, ${transform.y}px)`,
    });
  }

  function getFocalLength() {
    const halfAngle =
      (currentImage.geometry.horizontalDegrees / 2) * RADIANS_PER_DEGREE;
    return transform.width / 2 / Math.tan(halfAngle);
  }

  function getPoint({ clientX, clientY }) {
    const { left, top, width, height } = container.getBoundingClientRect();
    return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
  }

  container.addEventListener("pointerdown", (event) => {
    container.setPointerCapture(event.pointerId);
    pointById.set(event.pointerId, getPoint(event));
  });
  container.addEventListener("pointermove", (event) => {
    if (pointById.has(event.pointerId)) {
      const before = measurePointers([...pointById.values()]);
      pointById.set(event.pointerId, getPoint(event));
      const after = measurePointers([...pointById.values()]);
      applyGesture({
        scale: after.distance / before.distance,
        focus: before,
        deltaX: after.x - before.x,
        deltaY: after.y - before.y,
      });
    }
  });
  container.addEventListener("lostpointercapture", ({ pointerId }) =>
    pointById.delete(pointerId),
  );
  container.addEventListener(
    "wheel",
    (event) => {
      event.preventDefault();
      const scale =
        ZOOM_STEP_FACTOR ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_STEP);
      applyGesture({ scale, focus: getPoint(event) });
    },
    { passive: false },
  );
  const resizeObserver = new ResizeObserver(() => applyGesture({}));

  return {
    async showImage(image, previewUrl, { onRequest }) {
      onRequest(image.fullUrl);
      currentImage = image;
      transform = INITIAL_TRANSFORM;
      // The preview shows through until the full photo has loaded.
      photoElement.style.backgroundImage = [image.fullUrl, previewUrl]
        .map((url) => `url(${CSS.escape(url)})`)
        .join();
      applyGesture({});
      resizeObserver.observe(container);
    },

    updateHeading(image) {
      currentImage = image;
    },

    getCamera: () => ({
      heading: currentImage.heading ?? 0,
      pitch: 0,
      pictureWidth: transform.width,
      offsetX: transform.x,
      offsetY: transform.y,
      focalLength: getFocalLength(),
    }),

    panView: ({ right, up }) =>
      applyGesture({
        deltaX: -right * container.clientWidth,
        deltaY: up * container.clientHeight,
      }),

    faceDirection({ heading }) {
      const turn =
        getTurnDegrees(currentImage.heading, heading) * RADIANS_PER_DEGREE;
      const x =
        (getFocalLength() * Math.sin(turn)) /
        Math.max(Math.cos(turn), Number.EPSILON);
      applyGesture({ deltaX: -x - transform.x });
    },

    zoomView: (stepCount) =>
      applyGesture({ scale: ZOOM_STEP_FACTOR ** stepCount }),
    destroy: () => resizeObserver.disconnect(),
  };
}
