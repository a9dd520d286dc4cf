/* Leaflet's own sheet is left out: Metro warns about each image that it names. */

.browser-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: clip;
  outline: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.browser-map.leaflet-grab {
  cursor: grab;
  touch-action: none;
}

.browser-map :is(canvas, svg, img, .leaflet-pane) {
  position: absolute;
  top: 0;
  left: 0;
}

.browser-map canvas {
  width: 100%;
  height: 100%;
}

.browser-map :is(svg, img) {
  pointer-events: none;
}

.browser-map .leaflet-marker-pane {
  z-index: 1;
}

.browser-map .leaflet-interactive {
  outline: none;
  cursor: pointer;
  pointer-events: auto;
}

.browser-map path.leaflet-interactive:hover {
  fill-opacity: 0.8;
}

.browser-map [data-pin] {
  border-radius: 14px;
}

.browser-map img:focus-visible {
  outline: 3px solid var(--focus);
}

/* An outline on the container itself would be hidden by the canvas. */
.browser-map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 3px solid var(--focus);
  pointer-events: none;
}

.browser-map .leaflet-control-scale-line {
  position: absolute;
  bottom: calc(var(--padding-bottom) + 10px);
  left: 14px;
  border-bottom: 1.5px solid;
  color: var(--label);
  font:
    10px/1.5 Helvetica,
    Arial,
    sans-serif;
  white-space: nowrap;
  pointer-events: none;
}
