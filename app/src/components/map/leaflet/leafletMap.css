.warning-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  outline-offset: -3px;
}

.warning-map .night-streets canvas {
  filter: url(#night-streets);
}

/* Leaflet lets no pointer reach a marker that it does not handle itself. */
.warning-map .map-anchor > * {
  pointer-events: auto;
  cursor: pointer;
}

.warning-map .map-anchor > :active {
  opacity: 0.7;
}
