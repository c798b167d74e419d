import { type Analysed, type Analysis, startAnalysis } from "../../flight/analyse";
import { type Detector, isDrivingHome } from "../../flight/detector";
import { indexAt } from "../../flight/series";
import { HOUR_MS } from "../../time";
import type { Progress } from "../progress";
import type { TrackLog } from "./trackLog";

/** `isProven`: it climbs or sinks as only a balloon does. */
export type LogPart = Analysed & { isProven: boolean };

// Longer than a stop or a loss of signal, and shorter than from a morning's flight to the evening's.
const BETWEEN_FLIGHTS_MS = 2 * HOUR_MS;
const FIXES_PER_STEP = 1000;

const partOf = ({ detector: { best, movement }, result }: Analysis): LogPart => ({
  ...result(),
  isProven: best?.kind === "flight" || movement?.kind === "flight",
});

/** The last landing, once it is clear at `t` that the balloon was packed away after it. */
const packedAwayAt = (detector: Detector, t: number): number | null => {
  const { best, movement } = detector;
  if (best?.kind !== "flight" || movement?.kind === "flight") return null;
  return isDrivingHome(detector) || t - best.landingAt > BETWEEN_FLIGHTS_MS ? best.landingAt : null;
};

/** A handheld keeps weeks of flying in one log, and may stay on from one flight to the next. */
export const splitLog = async (log: TrackLog, progress: Progress): Promise<LogPart[]> => {
  const fixes = [...log.fixes].sort((a, b) => a.t - b.t);
  const parts: LogPart[] = [];
  let analysis = startAnalysis();
  let followsLanding = false;
  const endPart = (atLanding: boolean) => {
    const part = partOf(analysis);
    if (part.isProven || !followsLanding) parts.push(part);
    [analysis, followsLanding] = [startAnalysis(), atLanding];
  };

  for (let index = 0, step = 0, fix; (fix = fixes[index]); index++) {
    if (index === step) {
      await progress(index / fixes.length);
      step += FIXES_PER_STEP;
    }
    analysis.add(fix);
    const next = fixes[index + 1];
    if (!next || log.extent === "trimmed") continue;
    const landingAt = packedAwayAt(analysis.detector, fix.t);
    if (next.t - fix.t > BETWEEN_FLIGHTS_MS) endPart(false);
    else if (landingAt !== null) {
      endPart(true);
      // Read on from the landing, since a movement is judged by how it leaves a standstill.
      index = indexAt(fixes, landingAt);
    }
  }
  endPart(false);
  return parts;
};
