import { flightAtEnd, flightSoFar } from "@crownline/core/flight/detector";
import { advance, keepGoing, lastActiveAt, type Outing } from "@crownline/core/flight/outing";
import type { Fix, TrackPoint } from "@crownline/core/flight/track";
import { backfillFix, trackFix } from "@crownline/core/flight/tracker";
import { DAY_MS, SECOND_MS } from "@crownline/core/time";
import type { Foundation } from "../foundation";
import { saveRecording } from "../storage/recordings";
import { createFixDater } from "./fixDates";
import type { createSensors } from "./sensors";
import type { RecorderEvent, Recording } from "./types";

const WEAK_AFTER_MS = 15 * SECOND_MS;
const FIRST_FIX_DUE_MS = 60 * SECOND_MS;
const WRITE_RETRY_MS = 5 * SECOND_MS;

export type FlightNeeds = Pick<Foundation, "database" | "settings" | "clock" | "crashReports">;

/** The flight in memory, which runs ahead of SQLite only until the next `save`. */
export const createActiveFlight = (
  { database, settings, clock, crashReports }: FlightNeeds,
  sensors: ReturnType<typeof createSensors>,
  outing: Outing,
) => {
  const { flightId, startedAt, tracker } = outing;
  const dateFixes = createFixDater(outing);
  let stored = { ...outing };
  let unsaved: TrackPoint[] = [];
  let news: RecorderEvent[] = [];
  let failedAt: number | null = null;
  let heardAt = lastActiveAt(outing);
  let isDateWrong = false;

  const now = () => Math.round(clock.now());
  const advanceTo = (t: number) => advance(outing, t, settings.getState().autoLanding);

  const hasChanged = () =>
    unsaved.length > 0 ||
    (["stopsAt", "keptLandingAt", "stoppedAt", "ended"] as const).some(
      (field) => outing[field] !== stored[field],
    );

  const write = async (next: Outing) => {
    const stoppedOrResumed = next.stoppedAt !== stored.stoppedAt;
    const exists = await saveRecording(database, next, { points: unsaved, stoppedOrResumed }).catch(
      (error: unknown) => {
        if (failedAt === null) crashReports.report(error, "storage");
        failedAt = now();
        throw error;
      },
    );
    stored = { ...next, ended: next.ended || !exists };
    unsaved = [];
    failedAt = null;
    if (stoppedOrResumed && next.stoppedAt !== null) {
      const { landingAt, touchedDown, isDrive } = flightAtEnd(
        tracker.state.detector,
        tracker.recent,
      );
      news.push({
        type: "stopped",
        flightId,
        t: next.stoppedAt,
        landingAt: touchedDown && !isDrive ? landingAt : null,
        automatic: !next.ended,
      });
    }
  };

  const gpsState = (): Recording["gps"] => {
    const silenceMs = now() - heardAt;
    if (tracker.recent.length === 0)
      return silenceMs >= FIRST_FIX_DUE_MS ? "noFirstFix" : "searching";
    if (silenceMs >= WEAK_AFTER_MS) return "weak";
    return isDateWrong ? "wrongDate" : "good";
  };

  return {
    take(delivery: readonly Fix[]): void {
      const fixes = dateFixes(delivery, now());
      const newest = fixes.at(-1);
      if (newest) sensors.noteDelivery(newest.t);
      const points: TrackPoint[] = [];
      for (const fix of fixes) {
        advanceTo(fix.t);
        if (outing.ended) break;
        const point = trackFix(tracker, fix, sensors.pressureAt(fix.t));
        const logged = point ?? backfillFix(tracker, fix);
        if (logged) unsaved.push(logged);
        if (point) points.push(point);
        advanceTo(fix.t);
      }
      if (points.length === 0) return;
      heardAt = now();
      isDateWrong = delivery.every((fix) => Math.abs(fix.t - heardAt) > DAY_MS);
      news.push({ type: "points", flightId, points });
    },

    keep: (): void => keepGoing(outing),

    /** Meets the deadlines, and stores what has changed. After a failure it keeps all for a retry. */
    async save(): Promise<void> {
      advanceTo(now());
      const mayWrite = failedAt === null || Math.abs(now() - failedAt) >= WRITE_RETRY_MS;
      if (mayWrite && (failedAt !== null || hasChanged()))
        await write(outing).catch(() => undefined);
    },

    /** Rejects if the end cannot be stored, and the recording then goes on. */
    end: (): Promise<void> =>
      write({
        ...outing,
        stopsAt: null,
        stoppedAt: outing.stoppedAt ?? Math.max(now(), lastActiveAt(outing)),
        ended: true,
      }),

    takeNews(): RecorderEvent[] {
      const taken = news;
      news = [];
      return taken;
    },

    /** Null once it has ended. */
    view(): Recording | null {
      if (stored.ended) return null;
      const { takeoffAt, landingAt } = flightSoFar(tracker.state.detector);
      const onGround = stored.stoppedAt === null ? "landed" : "watching";
      return {
        flightId,
        phase: takeoffAt === null ? "waiting" : landingAt === null ? "flying" : onGround,
        startedAt,
        takeoffAt,
        landingAt,
        isDrive: landingAt !== null && tracker.state.detector.best?.kind === "drive",
        stopsAt: outing.stopsAt,
        latest: tracker.recent.at(-1) ?? null,
        gps: gpsState(),
        storageFailing: failedAt !== null,
      };
    },
  };
};
