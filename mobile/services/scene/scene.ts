import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import { fillFromGroup, type KnownWind } from "@crownline/core/flight/groupWinds";
import { type ProjectionMark, projectionMarks } from "@crownline/core/flight/projection";
import { type Steering, steerTo } from "@crownline/core/flight/steering";
import type { Position, TrackPoint } from "@crownline/core/flight/track";
import type { LineBatch, MapLine } from "../../types/map";
import type { GroupPilot } from "../live/types";
import type { Recording } from "../recorder/types";
import { createGroupFlights, groupTracks, type PilotInView } from "./groupFlights";
import { createOwnFlight } from "./ownFlight";

/** A band that the track passes through, or whose wind the group has measured. */
export type BandRow = { band: number; fromAltM: number; wind: KnownWind | null };

/** All that the Live Map shows of a flight, as plain data. */
export type Scene = {
  recording: Recording | null;
  lineBatches: readonly LineBatch[];
  marks: readonly ProjectionMark[];
  /** Highest first. */
  bands: readonly BandRow[];
  pilots: readonly PilotInView[];
  steering: Steering | null;
};

type SceneNews = {
  recording: Recording;
  /** Those since the last scene. */
  points: readonly TrackPoint[];
  group: readonly GroupPilot[];
  target: Position | null;
};

export const TARGET_COLOUR = "#C2188F";

export const emptyScene = (recording: Recording | null): Scene => ({
  recording,
  lineBatches: [],
  marks: [],
  bands: [],
  pilots: [],
  steering: null,
});

/** Keeps a thin line visible on satellite pictures. */
const GUIDE_CASING = { level: "trackOutline", colour: "#FFFFFFB3", width: 5 } as const;

const guideLine = (id: string, points: Position[], colour: string, dashed: boolean): MapLine[] => [
  { id: `${id}-casing`, points, ...GUIDE_CASING },
  { id, points, level: "guide", colour, width: 2, dashed },
];

const guideLines = (here: Position, ahead: Position | undefined, target: Position | null) => ({
  id: "guides",
  lines: [
    ...(target ? guideLine("course", [here, target], TARGET_COLOUR, false) : []),
    ...(ahead ? guideLine("projection", [here, ahead], TRACK_OUTLINE_COLOUR, true) : []),
  ],
});

/** Gives a function that makes each next scene of one flight, at a cost that doesn't grow with it. */
export const createSceneBuilder = (bandHeightM: number) => {
  const own = createOwnFlight(bandHeightM);
  const viewGroup = createGroupFlights(bandHeightM);
  let viewed: readonly GroupPilot[] = [];
  let pilots: PilotInView[] = [];
  let airborne: PilotInView[] = [];
  let groupBatches: LineBatch[] = [];

  return ({ recording, points, group, target }: SceneNews): Scene => {
    own.add(points, recording);
    if (group !== viewed) {
      viewed = group;
      pilots = viewGroup(group);
      airborne = pilots.filter(({ status }) => status === "flying");
      groupBatches = groupTracks(pilots);
    }
    const here = recording.latest;
    if (!here) return { ...emptyScene(recording), pilots, lineBatches: groupBatches };

    const winds = fillFromGroup(own.winds(), here, airborne);
    const windOfBand = new Map<number, KnownWind | null>();
    for (const band of own.bands) windOfBand.set(band, null);
    for (const wind of winds) windOfBand.set(wind.band, wind);
    const isDrifting = recording.phase === "flying" && recording.gps !== "weak";
    const marks = isDrifting ? projectionMarks(here, own.drift()) : [];

    return {
      recording,
      lineBatches: groupBatches.concat(
        own.batches(),
        guideLines(here, marks.at(-1)?.position, target),
      ),
      marks,
      bands: [...windOfBand]
        .map(([band, wind]) => ({ band, fromAltM: band * bandHeightM, wind }))
        .sort((a, b) => b.band - a.band),
      pilots,
      steering: target && steerTo(here, target, winds),
    };
  };
};
