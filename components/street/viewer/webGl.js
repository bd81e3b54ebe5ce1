// Browsers allow only about 16 live WebGL contexts and evict the oldest, so each is released after use.

/** Returns false when `canvas` has no context and cannot get one. */
export function releaseContext(canvas) {
  const context = canvas.getContext("webgl2");
  context?.getExtension("WEBGL_lose_context")?.loseContext();
  return context !== null;
}

export function isWebGlAvailable() {
  return releaseContext(document.createElement("canvas"));
}
