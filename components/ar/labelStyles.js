// Centers a view in the label layer, so that its translation is in layer coordinates.

export function getCenteredStyle(width, height) {
  return {
    position: "absolute",
    left: "50%",
    top: "50%",
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}
