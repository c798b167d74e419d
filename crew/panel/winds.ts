import {
  formatAge,
  formatDirection,
  formatValue,
  NO_FIGURE,
} from "@crownline/core/display/figures";
import { bandAt, colourOfBand } from "@crownline/core/flight/bands";
import { CALM_MS } from "@crownline/core/flight/projection";
import type { BandWind } from "@crownline/core/flight/winds";
import { MINUTE_MS } from "@crownline/core/time";
import { iconMarkup, part, write } from "../dom";
import type { Sight } from "../room/sight";

const windCells = (wind: BandWind | undefined, { now, units }: Sight): string[] => {
  if (!wind) return [NO_FIGURE, "", ""];
  const ageMs = now - wind.measuredAt;
  const age = ageMs < MINUTE_MS ? "now" : formatAge(ageMs);
  if (wind.speedMs < CALM_MS) return ["calm", "", age];
  const arrow = iconMarkup("arrow", `transform:rotate(${Math.round(wind.towardsDeg)}deg)`);
  return [arrow + formatDirection(wind.towardsDeg), formatValue(wind.speedMs, units.speed), age];
};

/** The wind table, which folds down to the legend. */
export const createWindTable = () => {
  let shown = { rows: "", focus: "" };

  return (sight: Sight, isOpen: boolean): void => {
    const { room, latest, bands, units } = sight;
    const currentBand = bandAt(latest.altM, room.bandHeightM);
    const rows = bands
      .map(({ band, wind }) => {
        const altitude = formatValue(band * room.bandHeightM, units.altitude);
        const swatch = `<i style="background:${colourOfBand(band)}"></i>`;
        const cells = [swatch + altitude, ...(isOpen ? windCells(wind, sight) : [])];
        return `<tr aria-current="${band === currentBand}"><td>${cells.join("<td>")}</tr>`;
      })
      .join("");
    const { altitude, speed } = units;
    write(
      "winds-title",
      isOpen ? `Winds · ${altitude.symbol} · to · ${speed.symbol}` : altitude.symbol,
    );
    part("fold").setAttribute("aria-expanded", String(isOpen));
    part("fold").setAttribute("aria-label", isOpen ? "Fold the wind table" : "Show the wind table");
    if (rows !== shown.rows) part("band-rows").innerHTML = rows;

    // Only when the balloon changes band, so as not to fight a viewer who scrolls.
    const list = part("bands");
    const focus = `${currentBand} ${isOpen} ${list.clientHeight}`;
    const current = list.querySelector<HTMLElement>("[aria-current=true]");
    if (current && focus !== shown.focus) {
      list.scrollTop = current.offsetTop - (list.clientHeight - current.offsetHeight) / 2;
    }
    shown = { rows, focus };
  };
};
