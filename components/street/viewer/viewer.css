/* Layout of the viewer's layers. A DOM component's root has no height, so each layer is positioned. */

.street-layer {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

.street-layer .psv-container {
  background: none;
}

/* The app shows its own loading state. */
.street-layer .psv-loader-container {
  display: none;
}

.street-flat-photo {
  position: absolute;
  top: 50%;
  left: 50%;
  background-size: 100% 100%;
  cursor: move;
}

.street-overlay {
  pointer-events: none;
}

.street-overlay [role="button"] {
  pointer-events: auto;
}
