import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import type { ColourRun } from "@crownline/core/flight/colourRuns";
import * as L from "leaflet";
import type { Place } from "./place";

/** A new point redraws only the last stretch, and a long flight still has few elements. */
const RUNS_PER_STRETCH = 40;
const GAP_DASHES = "2 12";
const OUTLINE_PANE = "outline";

export const createTrackLayer = (map: L.Map) => {
  const stretches: L.LayerGroup[] = [];
  let drawn = { runs: [] as readonly ColourRun[], count: 0, last: undefined as unknown };
  map.createPane(OUTLINE_PANE);

  const drawStretch = (runs: readonly ColourRun[], place: Place) => {
    const kinds = new Map<string, ColourRun & { lines: L.LatLng[][] }>();
    for (const run of runs) {
      const key = `${run.colour} ${run.isGap}`;
      const kind = kinds.get(key) ?? { ...run, lines: [] };
      kind.lines.push(run.points.map(place));
      kinds.set(key, kind);
    }
    const polylines = [...kinds.values()].flatMap(({ colour, isGap, lines }) => {
      const style = { interactive: false, dashArray: isGap ? GAP_DASHES : undefined };
      return [
        L.polyline(lines, { ...style, color: TRACK_OUTLINE_COLOUR, weight: 8, pane: OUTLINE_PANE }),
        L.polyline(lines, {
          ...style,
          color: colour,
          weight: 5,
          className: isGap ? "gap" : "track",
        }),
      ];
    });
    return L.layerGroup(polylines).addTo(map);
  };

  return (runs: readonly ColourRun[], place: Place): void => {
    if (drawn.last === runs.at(-1)) return;
    const kept = runs === drawn.runs ? Math.floor((drawn.count - 1) / RUNS_PER_STRETCH) : 0;
    stretches.splice(kept).forEach((stretch) => stretch.remove());
    for (let start = kept * RUNS_PER_STRETCH; start < runs.length; start += RUNS_PER_STRETCH) {
      stretches.push(drawStretch(runs.slice(start, start + RUNS_PER_STRETCH), place));
    }
    drawn = { runs, count: runs.length, last: runs.at(-1) };
  };
};
