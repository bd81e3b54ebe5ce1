// The map's pin images by style name. Each is 48 pt wide and drawn at three times that.

export const PIN_PIXEL_RATIO = 3;

export const pinImages = {
  "pin-stay": require("../assets/pins/stay.png"),
  "pin-play": require("../assets/pins/play.png"),
  "pin-dine": require("../assets/pins/dine.png"),
  "pin-shop": require("../assets/pins/shop.png"),
  "pin-event": require("../assets/pins/event.png"),
  "pin-accent": require("../assets/pins/accent.png"),
};
