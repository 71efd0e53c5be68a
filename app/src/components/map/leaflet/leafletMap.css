.warning-map.leaflet-container {
  position: absolute;
  inset: 0;
  background: none;
  outline-offset: -3px;
}

/* Lightness is inverted and hues are turned back, so that parks stay green and water blue. */
.warning-map .night-tiles {
  filter: invert(1) hue-rotate(180deg) saturate(0.45) brightness(1.25) contrast(0.86);
}

/* Leaflet lets no pointer reach a marker that it does not handle itself. */
.warning-map .map-anchor > * {
  pointer-events: auto;
  cursor: pointer;
}

.warning-map .map-anchor > :active {
  opacity: 0.7;
}
