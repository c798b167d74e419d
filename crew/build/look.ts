import { MARK } from "@crownline/core/display/mark";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@crownline/core/display/palette";
import {
  mdiCarSide,
  mdiChevronDown,
  mdiContentCopy,
  mdiCrosshairsGps,
  mdiFitToScreenOutline,
  mdiMapMarker,
  mdiMinus,
  mdiNavigation,
  mdiNavigationVariant,
  mdiPlus,
  mdiTriangle,
  mdiWeatherWindy,
} from "@mdi/js";
import type { Plugin } from "vite";

const ICONS = {
  arrow: mdiNavigation,
  car: mdiCarSide,
  chevron: mdiChevronDown,
  copy: mdiContentCopy,
  follow: mdiCrosshairsGps,
  minus: mdiMinus,
  navigate: mdiNavigationVariant,
  pin: mdiMapMarker,
  plus: mdiPlus,
  triangle: mdiTriangle,
  whole: mdiFitToScreenOutline,
  wind: mdiWeatherWindy,
};

const MARK_BOX = `viewBox="0 0 ${MARK.width} ${MARK.height}" stroke-width="${MARK.strokeWidth}"`;
const MARK_PATHS = MARK.paths
  .map(({ d, fill, stroke }) => `<path d="${d}" fill="${fill}" stroke="${stroke}"/>`)
  .join("");

const SYMBOLS = Object.entries(ICONS)
  .map(([name, d]) => `<symbol id="icon-${name}" viewBox="0 0 24 24"><path d="${d}"/></symbol>`)
  .concat(`<symbol id="icon-mark" ${MARK_BOX}>${MARK_PATHS}</symbol>`)
  .join("");

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(";");

// Tiles are light in either scheme, so what is drawn on them keeps the light colours.
const COLOURS = `:root,#map{${variables(LIGHT_PALETTE)}}@media (prefers-color-scheme:dark){:root{${variables(DARK_PALETTE)}}}`;

/** Writes the app's colours, its mark and the icons into the page, so they show before its script runs. */
export const look = (): Plugin => ({
  name: "crownline-look",
  buildStart() {
    const source = `<svg xmlns="http://www.w3.org/2000/svg" ${MARK_BOX}>${MARK_PATHS}</svg>`;
    this.emitFile({ type: "asset", name: "favicon.svg", source });
  },
  transformIndexHtml: (_html, { bundle = {} }) => [
    {
      tag: "link",
      attrs: {
        rel: "icon",
        href: `/${Object.keys(bundle).find((file) => file.includes("favicon"))}`,
      },
      injectTo: "head",
    },
    {
      tag: "meta",
      attrs: { name: "theme-color", content: LIGHT_PALETTE.skyTop },
      injectTo: "head",
    },
    { tag: "style", children: COLOURS, injectTo: "head" },
    { tag: "svg", attrs: { hidden: true }, children: SYMBOLS, injectTo: "body-prepend" },
  ],
});
