import type { Units } from "@crownline/core/display/units";
import { bandAt } from "@crownline/core/flight/bands";
import { type ColourRun, extendRuns } from "@crownline/core/flight/colourRuns";
import { currentDrift, type Drift } from "@crownline/core/flight/projection";
import { type BandWind, createWindGauge } from "@crownline/core/flight/winds";
import type { Room, RoomPoint } from "./room";
import { type Standing, standingOf } from "./standing";
import type { Watch } from "./watchRoom";

/** What the map and the panels draw. */
export type Sight = {
  room: Room;
  latest: RoomPoint;
  standing: Standing;
  isOffline: boolean;
  now: number;
  units: Units;
  drift: Drift | null;
  /** The same array for as long as only its end changes. */
  runs: readonly ColourRun[];
  /** Every band that the track has been in, highest first. */
  bands: { band: number; wind: BandWind | undefined }[];
};

/** A drive to the launch field or home again would pass for wind. */
const wasAirborne = ({ status, statusAt }: Room, t: number) =>
  status === "ended" ||
  (status === "flying" && t >= (statusAt ?? t)) ||
  (status === "landed" && t <= (statusAt ?? t));

const basisOf = ({ status, statusAt, bandHeightM }: Room) => `${status} ${statusAt} ${bandHeightM}`;

const startDigest = (room: Room) => ({
  points: room.points,
  basis: basisOf(room),
  count: 0,
  runs: [] as ColourRun[],
  bands: new Set<number>(),
  gauge: createWindGauge(room.bandHeightM),
});

/** Works through each point once, so that a new one costs as little in hour six as in minute five. */
export const createSighting = (watch: Watch): ((units: Units) => Sight | null) => {
  const { room } = watch;
  let digest = startDigest(room);

  return (units) => {
    const latest = room.points.at(-1);
    if (!latest) return null;
    if (digest.points !== room.points || digest.basis !== basisOf(room)) digest = startDigest(room);
    const { runs, bands, gauge } = digest;
    const fresh = room.points.slice(digest.count);
    digest.count = room.points.length;
    extendRuns(runs, fresh, room.bandHeightM);
    gauge.add(fresh.filter(({ t }) => wasAirborne(room, t)));
    for (const { altM } of fresh) bands.add(bandAt(altM, room.bandHeightM));
    const winds = new Map(gauge.winds().map((wind) => [wind.band, wind]));

    return {
      room,
      latest,
      standing: standingOf(watch, latest),
      isOffline: watch.link === "offline",
      now: watch.now(),
      units,
      drift: currentDrift(room.points),
      runs,
      bands: [...bands].sort((a, b) => b - a).map((band) => ({ band, wind: winds.get(band) })),
    };
  };
};
