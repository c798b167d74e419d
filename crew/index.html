<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="Follow this balloon flight" />
    <meta
      property="og:description"
      content="Live track, altitude and landing place, from Crownline."
    />
    <title>Crownline</title>
    <link rel="stylesheet" href="./styles/page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <main id="cover" class="sky">
      <p class="brand">
        <svg aria-hidden="true"><use href="#icon-mark" /></svg>Crownline
      </p>
      <div class="card" role="status">
        <h1 id="cover-title">Finding the balloon…</h1>
        <p id="cover-advice"><noscript>Turn on JavaScript to follow the flight.</noscript></p>
        <div id="cover-busy" class="busy"></div>
      </div>
    </main>

    <main id="flight" hidden>
      <div class="side sky">
        <p class="brand">
          <svg aria-hidden="true"><use href="#icon-mark" /></svg>Crownline
        </p>

        <header id="heading" class="card">
          <div class="title">
            <h1 id="name" dir="auto"></h1>
            <p>
              <strong id="badge" role="status" aria-label="Flight status"></strong>
              <span id="age" role="timer" aria-label="Age of the last position"></span>
            </p>
          </div>
          <p id="notice" role="alert"></p>
        </header>

        <section class="card panel" aria-label="Flight">
          <div id="place" hidden>
            <svg aria-hidden="true"><use href="#icon-pin" /></svg>
            <h2 id="place-title"></h2>
            <p id="coordinates"></p>
          </div>
          <div id="figures">
            <div role="group" aria-label="Altitude">
              <p><b id="altitude"></b> <span id="altitude-unit"></span></p>
              <p class="label">Altitude</p>
            </div>
            <div role="group" aria-label="Vertical speed">
              <p>
                <svg id="trend" role="img"><use href="#icon-triangle" /></svg>
                <b id="climb"></b> <span id="climb-unit"></span>
              </p>
              <p class="label">Vertical</p>
            </div>
            <div role="group" aria-label="Ground speed">
              <p><b id="speed"></b> <span id="speed-unit"></span></p>
              <p id="direction" class="label"></p>
            </div>
          </div>
          <svg id="profile" role="img"></svg>
          <button id="show-me" type="button" aria-pressed="false">
            <svg aria-hidden="true"><use href="#icon-car" /></svg>
            <span><b id="range"></b> <span id="whereabouts">Show me</span></span>
          </button>
          <div class="actions">
            <a id="navigate" target="_blank" rel="noreferrer">
              <svg aria-hidden="true"><use href="#icon-navigate" /></svg>Navigate
            </a>
            <button id="copy" type="button" aria-label="Copy position">
              <svg aria-hidden="true"><use href="#icon-copy" /></svg>Position
            </button>
          </div>
        </section>

        <section id="winds" class="card" aria-label="Winds">
          <button id="fold" type="button" class="label">
            <svg aria-hidden="true" class="hint"><use href="#icon-wind" /></svg>
            <span id="winds-title"></span>
            <svg aria-hidden="true" class="chevron"><use href="#icon-chevron" /></svg>
          </button>
          <div id="bands" tabindex="0" role="group" aria-label="Altitude bands">
            <table>
              <thead class="spoken">
                <tr>
                  <th>Altitude</th>
                  <th>Towards</th>
                  <th>Speed</th>
                  <th>Measured</th>
                </tr>
              </thead>
              <tbody id="band-rows"></tbody>
            </table>
          </div>
        </section>
      </div>

      <div id="map" role="region" aria-label="Map"></div>

      <div class="controls">
        <button id="zoom-in" type="button" class="card zoom" aria-label="Zoom in" title="Zoom in">
          <svg aria-hidden="true"><use href="#icon-plus" /></svg>
        </button>
        <button
          id="zoom-out"
          type="button"
          class="card zoom"
          aria-label="Zoom out"
          title="Zoom out"
        >
          <svg aria-hidden="true"><use href="#icon-minus" /></svg>
        </button>
        <button id="units" type="button" class="card"></button>
        <button
          id="whole"
          type="button"
          class="card"
          aria-label="Show the whole flight"
          title="Show the whole flight"
        >
          <svg aria-hidden="true"><use href="#icon-whole" /></svg>
        </button>
        <button
          id="follow"
          type="button"
          class="card"
          aria-label="Follow the balloon"
          title="Follow the balloon"
        >
          <svg aria-hidden="true"><use href="#icon-follow" /></svg>
        </button>
      </div>
      <p id="attribution"></p>
      <p id="toast" aria-live="polite"></p>
    </main>
  </body>
</html>
