import type { AirbornePilot } from "@crownline/core/flight/groupWinds";
import type { TrackSample } from "@crownline/core/flight/track";
import { createWindGauge, type WindGauge } from "@crownline/core/flight/winds";
import type { LineBatch } from "../../types/map";
import type { GroupPilot } from "../live/types";
import { createTrackDrawing, type TrackDrawing } from "./trackDrawing";

/** Another pilot as the map shows them. With no news, they stay the same object. */
export type PilotInView = Omit<GroupPilot, "trail"> &
  AirbornePilot & { position: TrackSample; batches: readonly LineBatch[] };

export const STALE_COLOUR = "#9AA3AA";

type Followed = { source: GroupPilot; drawing: TrackDrawing; gauge: WindGauge; view: PilotInView };

const greyed = ({ id, lines }: LineBatch): LineBatch => ({
  id,
  lines: lines.map((line) => (line.level === "group" ? { ...line, colour: STALE_COLOUR } : line)),
});

/** Among more outlined tracks than this, pilots lose their own. */
const MOST_OUTLINED = 5;
const CROWD_LINE_WIDTH = 2;
const thinBatches = new WeakMap<LineBatch, LineBatch>();

const thinned = (batch: LineBatch): LineBatch => {
  const thin = thinBatches.get(batch) ?? {
    id: batch.id,
    lines: batch.lines.flatMap((line) =>
      line.level === "group" ? { ...line, width: CROWD_LINE_WIDTH } : [],
    ),
  };
  thinBatches.set(batch, thin);
  return thin;
};

/** A crowd's tracks are thin and have no outline, which also halves the lines on the map. */
export const groupTracks = (pilots: readonly PilotInView[]): LineBatch[] => {
  const batches = pilots.flatMap((pilot) => pilot.batches);
  return pilots.length > MOST_OUTLINED ? batches.map(thinned) : batches;
};

const samplesAfter = (trail: readonly TrackSample[], t: number) => {
  let start = trail.length;
  while ((trail[start - 1]?.t ?? -Infinity) > t) start--;
  return trail.slice(start);
};

/** Gives a function that works only on what is new in the group since its last call. */
export const createGroupFlights = (bandHeightM: number) => {
  let followed = new Map<string, Followed>();

  const follow = (source: GroupPilot, position: TrackSample): Followed => {
    const before = followed.get(source.pilotId);
    if (before?.source === source) return before;
    const { trail, ...pilot } = source;
    const drawing = before?.drawing ?? createTrackDrawing(pilot.pilotId, "group", bandHeightM);
    const gauge = before?.gauge ?? createWindGauge(bandHeightM);

    const added = samplesAfter(trail, before?.view.position.t ?? -Infinity);
    drawing.extend(added);
    drawing.dropBefore((trail[0] ?? position).t);
    if (pilot.status === "flying") gauge.add(added);

    const batches = pilot.stale ? drawing.batches().map(greyed) : drawing.batches();
    return { source, drawing, gauge, view: { ...pilot, position, batches, winds: gauge.winds() } };
  };

  return (group: readonly GroupPilot[]): PilotInView[] => {
    const next = new Map<string, Followed>();
    for (const pilot of group) {
      const position = pilot.trail.at(-1);
      if (position) next.set(pilot.pilotId, follow(pilot, position));
    }
    followed = next;
    return [...next.values()].map(({ view }) => view);
  };
};
