import { bandAt } from "@crownline/core/flight/bands";
import { currentDrift } from "@crownline/core/flight/projection";
import type { TrackPoint } from "@crownline/core/flight/track";
import { createWindGauge } from "@crownline/core/flight/winds";
import type { Recording } from "../recorder/types";
import { createTrackDrawing } from "./trackDrawing";

type Airtime = Pick<Recording, "takeoffAt" | "landingAt">;

/** The track, bands and winds of the flight that is being recorded. */
export const createOwnFlight = (bandHeightM: number) => {
  const points: TrackPoint[] = [];
  const bands = new Set<number>();
  const drawing = createTrackDrawing("track", "track", bandHeightM);
  let gauge = createWindGauge(bandHeightM);
  let gaugedFrom: number | null = null;

  return {
    /** Points that it already has are passed over. */
    add(newPoints: readonly TrackPoint[], { takeoffAt, landingAt }: Airtime): void {
      const lastT = points.at(-1)?.t ?? -Infinity;
      let added = newPoints.filter(({ t }) => t > lastT);
      for (const point of added) {
        points.push(point);
        bands.add(bandAt(point.altM, bandHeightM));
      }
      drawing.extend(added);

      // A take-off is dated back once it is found, and moves if it proves to have been a drive.
      if (takeoffAt !== gaugedFrom) {
        gaugedFrom = takeoffAt;
        gauge = createWindGauge(bandHeightM);
        added = points;
      }
      if (takeoffAt === null) return;
      gauge.add(added.filter(({ t }) => t >= takeoffAt && t <= (landingAt ?? Infinity)));
    },
    bands: bands as ReadonlySet<number>,
    batches: drawing.batches,
    winds: () => gauge.winds(),
    drift: () => currentDrift(points),
  };
};
