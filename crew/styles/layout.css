/* Upright, the cards float on the map and the panel is under the thumb. */
#flight {
  display: grid;
  grid-template: "map" minmax(0, 1fr) "panel" auto / minmax(0, 1fr);
}
#map,
.controls,
#attribution,
#toast {
  position: relative;
  grid-area: map;
}
.controls,
#attribution,
#toast {
  z-index: 1;
  place-self: end;
}
.controls {
  margin: 12px max(12px, env(safe-area-inset-right));
}
#toast {
  z-index: 2;
  justify-self: center;
  margin: 12px;
}

@media (max-width: 899.9px) and (orientation: portrait) {
  .side {
    display: contents;
  }
  .side .brand,
  .controls .zoom {
    display: none;
  }
  #map {
    margin-bottom: -16px;
  }
  #heading,
  #winds {
    z-index: 1;
    grid-area: map;
  }
  #heading {
    align-self: start;
    margin: max(12px, env(safe-area-inset-top)) 12px 0;
  }
  #winds {
    place-self: end start;
    max-height: min(50%, 258px);
    margin: 12px;
  }
  .panel {
    z-index: 1;
    grid-area: panel;
    max-height: 60vh;
    padding-bottom: calc(1.5rem + env(safe-area-inset-bottom));
    overflow-y: auto;
    border-radius: 16px 16px 0 0;
  }
  #attribution {
    grid-area: panel;
    margin: 0 10px calc(3px + env(safe-area-inset-bottom));
  }
}

/* Wide, they stand in a column beside it. */
@media (min-width: 900px), (orientation: landscape) {
  #flight {
    grid-template: "side map" minmax(0, 1fr) / clamp(320px, 32vw, 420px) minmax(0, 1fr);
  }
  .side {
    display: flex;
    flex-direction: column;
    grid-area: side;
    gap: 12px;
    padding: 16px 16px 16px max(16px, env(safe-area-inset-left));
    overflow-y: auto;
  }
  .side > * {
    flex: none;
  }
  #winds {
    flex: 0 1 auto;
    min-height: 64px;
    border-radius: 16px;
  }
  #fold {
    min-height: 44px;
    padding: 0 12px 0 16px;
  }
  #bands td {
    height: 30px;
    padding-right: 16px;
  }
  #bands td:first-child {
    padding-left: 40px;
  }
  #bands i {
    left: 16px;
  }
  .controls {
    margin-bottom: 28px;
  }
}

@media (orientation: landscape) and (max-height: 560px) {
  .side .brand,
  .controls .zoom {
    display: none;
  }
  #winds {
    flex: none;
  }
}
