#map {
  z-index: 0;
  color: var(--ink);
  background: var(--blankMap);
  font: inherit;
}
#map .leaflet-outline-pane {
  z-index: 390;
}

/* Between whole zoom levels, tiles that only just meet show a seam. */
#map .leaflet-tile {
  min-width: 256.75px;
  min-height: 256.75px;
  mix-blend-mode: normal;
}

@media (prefers-color-scheme: dark) {
  .leaflet-tile-pane {
    filter: brightness(0.8);
  }
}

.controls {
  display: grid;
  gap: 10px;
}
.controls button {
  width: 48px;
  border-radius: 12px;
  font-size: 1.1875rem;
  font-weight: 700;
}
.controls [aria-pressed="true"] {
  color: var(--onPrimary);
  background: var(--primary);
}

#attribution {
  padding: 1px 6px;
  color: var(--muted);
  background: var(--card);
  font-size: 0.6875rem;
}

.marker {
  position: absolute;
  transform: translate(-50%, -50%);
  font-size: 0.875rem;
  font-weight: 700;
}
.marker svg {
  display: block;
  width: 100%;
  height: 100%;
}
.marker span {
  position: absolute;
  top: 50%;
  left: calc(100% + 6px);
  transform: translateY(-50%);
}

.balloon,
.pin {
  width: 33px;
  height: 44px;
  transform: translate(-50%, -92%);
  filter: drop-shadow(0 1px 2px rgb(0 24 40 / 45%));
}
.unsure svg {
  filter: grayscale(1);
}
.pin {
  width: 52px;
  height: 52px;
  fill: var(--danger);
  stroke: var(--card);
  stroke-width: 1.2;
}

.launch,
.you {
  width: 16px;
  height: 16px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--good);
  box-shadow: var(--shadow);
}
.you {
  width: 22px;
  height: 22px;
  background: var(--primary);
}
.you span {
  padding: 1px 8px;
  border-radius: 1em;
  background: var(--card);
  box-shadow: var(--shadow);
}

.ahead {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--ink);
  text-shadow:
    0 0 3px var(--card),
    0 0 3px var(--card);
}
.sideways .ahead span {
  top: calc(100% + 3px);
  left: 50%;
  transform: translateX(-40%);
}
.crowded .ahead:not([aria-label*="15"]) span {
  display: none;
}
