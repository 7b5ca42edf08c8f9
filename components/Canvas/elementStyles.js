/** Returns the style of a box that is centered on the canvas origin and centers its children. */
export function buildElementBoxStyle(size, canvasWidth) {
  const width = size.width * canvasWidth;
  const height = size.height * canvasWidth;
  return {
    position: "absolute",
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    alignItems: "center",
    justifyContent: "center"
  };
}
