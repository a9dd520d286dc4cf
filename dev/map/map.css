.browser-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
}

.browser-map > canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* An outline on the container itself would be hidden by the canvas. */
.browser-map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 3px solid var(--focus);
  pointer-events: none;
}

.browser-map .leaflet-marker-icon {
  border-radius: 999px;
}

.browser-map .leaflet-marker-icon[data-region] {
  border-radius: 2px;
}

.browser-map .leaflet-marker-icon:focus-visible {
  outline: 3px solid var(--focus);
}

.browser-map path:focus {
  outline: none;
}

.browser-map path.leaflet-interactive:hover {
  fill-opacity: 0.8;
}

.browser-map .leaflet-bottom {
  bottom: var(--padding-bottom);
}

.browser-map .leaflet-control-scale-line {
  margin: 4px 8px;
  padding: 0 0 2px;
  border: 0;
  border-bottom: 1.5px solid;
  background: none;
  color: var(--label);
  font-size: 10px;
  text-shadow: none;
}
