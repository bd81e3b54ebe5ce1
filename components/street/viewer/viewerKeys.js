// Arrow keys turn the view, and plus and minus zoom it.

import { PAN_OFFSETS } from "../../../constants/street.js";

const PAN_OFFSET_BY_KEY = {
  ArrowLeft: PAN_OFFSETS.left,
  ArrowRight: PAN_OFFSETS.right,
  ArrowUp: PAN_OFFSETS.up,
  ArrowDown: PAN_OFFSETS.down,
};
const ZOOM_STEPS_BY_KEY = { "+": 1, "=": 1, "-": -1 };
// A held key repeats about 30 times a second.
const REPEAT_FACTOR = 0.2;

/** Returns a function that removes the listener. */
export function listenForViewerKeys(getRenderer) {
  function handleKeyDown(event) {
    const offset = PAN_OFFSET_BY_KEY[event.key];
    const zoomSteps = ZOOM_STEPS_BY_KEY[event.key];
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (
      isShortcut ||
      !(offset || zoomSteps) ||
      event.target.closest("[aria-modal]")
    ) {
      return;
    }
    event.preventDefault();
    const factor = event.repeat ? REPEAT_FACTOR : 1;
    if (offset) {
      getRenderer()?.panView({
        right: offset.right * factor,
        up: offset.up * factor,
      });
    } else {
      getRenderer()?.zoomView(zoomSteps * factor);
    }
  }
  window.addEventListener("keydown", handleKeyDown);
  return () => window.removeEventListener("keydown", handleKeyDown);
}
