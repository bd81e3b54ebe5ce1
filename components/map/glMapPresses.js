// Tells presses from long presses on a GL map, which has no long-press event.

const LONG_PRESS_MS = 550;
const CANCEL_EVENTS = [
  "mouseup",
  "mouseout",
  "touchend",
  "touchcancel",
  "dragstart",
  "zoomstart",
  "remove",
];

export function addPressListeners(map, { onPress, onLongPress }) {
  let timer;
  let isLongPress = false;

  function handlePressStart({ lngLat, originalEvent }) {
    clearTimeout(timer);
    isLongPress = false;
    if (originalEvent.touches?.length > 1) {
      return;
    }
    timer = setTimeout(() => {
      isLongPress = true;
      onLongPress({ lat: lngLat.lat, lng: lngLat.lng });
    }, LONG_PRESS_MS);
  }

  map.on("mousedown", handlePressStart);
  map.on("touchstart", handlePressStart);
  CANCEL_EVENTS.forEach((eventName) =>
    map.on(eventName, () => clearTimeout(timer)),
  );
  // Stops the emulated mouse events that would turn the end of a long touch into a press.
  map.on(
    "touchend",
    ({ originalEvent }) =>
      isLongPress && originalEvent.cancelable && originalEvent.preventDefault(),
  );
  map.on("click", (event) => !isLongPress && onPress(event));
}
