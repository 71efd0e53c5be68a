.warning-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  outline-offset: -3px;
}

/* Stretches the lightest tones, so that streets stand out pale against dark blocks. */
.warning-map .night-streets {
  filter: saturate(0.6) brightness(0.64) contrast(3.6) brightness(0.5);
}

/* Leaflet lets no pointer reach a marker that it does not handle itself. */
.warning-map .map-anchor > * {
  pointer-events: auto;
  cursor: pointer;
}

.warning-map .map-anchor > :active {
  opacity: 0.7;
}
