:root {
  color-scheme: light dark;
}

.workbench {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  font: 15px/1.35 Barlow_500Medium, sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: hidden;
  isolation: isolate;
}

/* It stands where the status bar would be, so it covers nothing. */
.handle {
  flex: none;
  height: 24px;
  border: 0;
  background: linear-gradient(#fff9, #fff9) center / 40px 4px no-repeat #10222e;
  cursor: pointer;
}

.controls {
  position: absolute;
  inset: 24px 0 auto;
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  max-height: calc(100% - 24px);
  padding: 20px;
  overflow: auto;
  background: #10222e;
  color: #eef5f9;
}

.controls h1 {
  margin: 0;
  font: 22px Barlow_700Bold, sans-serif;
}

.controls p {
  margin: -12px 0 0;
  color: #a9bac5;
}

.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.controls fieldset:disabled {
  opacity: 0.6;
}

.controls legend {
  padding: 0 0 6px;
  color: #a9bac5;
  font: 12px Barlow_700Bold, sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.controls button,
.controls .file {
  position: relative;
  flex: auto;
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: #1e4358;
  color: inherit;
  font: inherit;
  text-align: center;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.controls [aria-pressed="true"],
.controls .file[data-chosen="true"] {
  background: #7ccbf5;
  color: #04222f;
}

.controls .file input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.controls .switches label {
  display: flex;
  flex: 45%;
  gap: 6px;
  padding: 4px 0;
}

.controls output {
  color: #ffd479;
}

@media (min-width: 900px) {
  .workbench {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #dfe9ef;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #10222e;
    border-radius: 32px;
    box-shadow: 0 20px 50px #00182840;
  }

  .controls {
    position: static;
    width: 360px;
    border-radius: 20px;
  }
}

@media (min-width: 900px) and (prefers-color-scheme: dark) {
  .workbench {
    background: #050d12;
  }
}

.workbench .map {
  position: absolute;
  inset: 0;
  background: none;
  isolation: isolate;
}

.map[data-map-type="commercial"]::before {
  content: "Google Maps shows here on a phone";
  position: absolute;
  inset: 38% 0 auto;
  color: #5b6670;
  text-align: center;
}

.map .stored-tile {
  width: 100% !important;
  height: 100%;
}

.map-marker {
  position: absolute;
  display: flex;
  flex-direction: column;
}

.date-input {
  padding: 12px;
  border: 1px solid #7d8992;
  border-radius: 12px;
  font: 20px Barlow_500Medium, sans-serif;
}

/* Leaflet would lift a marker's drawing above its text. */
.map .map-marker svg {
  z-index: auto;
}
