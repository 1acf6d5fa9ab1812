@import '~maplibre-gl/dist/maplibre-gl.css';

.map-canvas,
.map-canvas > div {
  position: absolute;
  inset: 0;
}

.map-canvas {
  isolation: isolate;
  background: var(--color-mapLand);
}

/* The style's background is water, which would flash before the land loads. */
.map-canvas > :not([data-map-loaded]) canvas {
  opacity: 0;
}

/* Continues the Arctic Ocean and Antarctica beyond the edges of the projection. */
.map-canvas > [data-map-loaded] {
  background: linear-gradient(
    var(--color-mapWater) 50%,
    var(--color-mapLand) 50%
  );
}

/* A point that its content overflows, so that only the content takes presses. */
.map-canvas .maplibregl-marker {
  display: grid;
  place-content: center;
  width: 0;
  height: 0;
}

.maplibregl-marker:has(.map-marker) {
  z-index: 1;
}

.maplibregl-marker:has([aria-pressed='true']) {
  z-index: 2;
}

.map-marker {
  display: flex;
}

.map-marker[aria-pressed='true'] {
  translate: 0 -50%;
}

.map-user-location {
  width: 20px;
  height: 20px;
  border: 3px solid var(--color-white);
  border-radius: 50%;
  background: #1a73e8;
  box-shadow:
    0 1px 3px #0000004d,
    0 0 0 12px #1a73e826;
}

.map-credit {
  position: absolute;
  margin: 1px 10px;
  color: var(--color-textTertiary);
  font: 8px/10px PretendardStd-Regular;
  text-shadow:
    0 0 2px var(--color-mapLand),
    0 0 2px var(--color-mapLand);
  pointer-events: none;
}
