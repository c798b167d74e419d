:root {
  --shadow: 0 3px 10px rgb(0 24 40 / 18%);
  --figures: "Barlow Semi Condensed", Barlow, system-ui, sans-serif;
  color: var(--ink);
  background: var(--card);
  font:
    500 100% / 1.3 Barlow,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
main {
  position: fixed;
  inset: 0;
}

button,
a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}
:is(button, a) svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}
:is(button, a):active {
  opacity: 0.7;
}
:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: -3px;
}

.card {
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.sky {
  background: linear-gradient(var(--skyTop), var(--skyMiddle), var(--skyBottom));
}
.label {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--onSky);
  font-size: 1.875rem;
  font-weight: 700;
}
.brand svg {
  width: 39px;
  height: 52px;
}

#cover {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: safe center;
  gap: 24px;
  padding: 24px 16px 12vh;
  overflow: auto;
  text-align: center;
}
#cover .brand {
  flex-direction: column;
}
#cover .brand svg {
  width: 72px;
  height: 96px;
}
#cover .card {
  display: grid;
  gap: 12px;
  padding: 24px;
}
#cover h1 {
  font-size: 1.375rem;
}
#cover-advice {
  color: var(--muted);
  font-size: 1.0625rem;
  line-height: 1.4;
}

.busy {
  width: 96px;
  height: 4px;
  margin: 8px auto 0;
  border-radius: 2px;
  background: linear-gradient(var(--primary) 0 0) 0 / 40% no-repeat var(--tint);
}

@media (prefers-reduced-motion: no-preference) {
  .busy {
    animation: sweep 1.2s ease-in-out infinite alternate;
  }
}

@keyframes sweep {
  to {
    background-position: 100%;
  }
}

#toast {
  max-width: 420px;
  padding: 14px 16px;
  border-radius: 12px;
  color: var(--card);
  background: var(--ink);
  box-shadow: var(--shadow);
}
#toast:empty {
  padding: 0;
}
