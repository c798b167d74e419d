import type { TrackPoint } from "@crownline/core/flight/track";
import type { Share } from "../../types/share";
import type { Foundation } from "../foundation";
import type { Recorder } from "../recorder/types";
import { findFlight } from "../storage/flights";
import { findLastSharedPoint } from "../storage/shares";
import type { Ledger } from "./ledger";
import { isShared, resumed, stopped } from "./shareChanges";

type Needs = Pick<Foundation, "clock" | "database"> & {
  recorder: Recorder;
  ledger: Ledger;
  onChange(): void;
};

const isSending = (share: Share) => share.stage === "sending";

/**
 * Ends a flight's sharing when it stops, and takes it up again when it flies on. Resolves to a
 * function that names the flight in progress: the recorder's state still has it just after a stop.
 */
export const followRecorder = async (needs: Needs): Promise<() => string | undefined> => {
  const { clock, database, recorder, ledger, onChange } = needs;

  const resume = (flightId: string) => {
    const share = ledger.keptFor(flightId).find(isShared);
    if (share?.stage === "resting") void ledger.put(resumed(share));
  };

  // The app may have been killed between the recorder's write and the ledger's, either way round.
  const atStart = recorder.recording.getState();
  let goesOn = atStart?.phase === "watching" ? undefined : atStart?.flightId;
  if (atStart) await ledger.loadKeptFor(atStart.flightId);
  if (goesOn) resume(goesOn);
  for (const share of ledger.all().filter(isSending)) {
    if (share.flightId === goesOn) continue;
    const flight = await findFlight(database, share.flightId);
    const t = flight?.stoppedAt ?? clock.now();
    const lastPoint = await findLastSharedPoint(database, share.flightId, t);
    // A flight that was cut off in the air has its landing at its last point.
    const landingAt = flight?.landingAt ?? null;
    const touchedDown = landingAt !== null && lastPoint !== null && landingAt < lastPoint.t;
    await ledger.put(stopped(share, { t, landingAt: touchedDown ? landingAt : null }, lastPoint));
  }

  recorder.recording.subscribe((recording, before) => {
    if (!recording) return;
    const isNew = before?.phase === "watching" || before?.flightId !== recording.flightId;
    if (isNew && recording.phase !== "watching") resume((goesOn = recording.flightId));
  });

  // At a stop the recorder's state lacks the last delivery, which may hold the whole descent.
  let delivery: { flightId: string; points: readonly TrackPoint[] } | undefined;
  recorder.subscribe((event) => {
    if (event.type === "points") delivery = event;
    if (event.type !== "stopped") return;
    if (goesOn === event.flightId) goesOn = undefined;
    const delivered = delivery?.flightId === event.flightId ? delivery.points : [];
    const lastPoint =
      delivered.findLast(({ t }) => t <= event.t) ?? recorder.recording.getState()?.latest;
    const share = ledger.keptFor(event.flightId).find(isShared);
    if (share) void ledger.put(stopped(share, event, lastPoint ?? null));
    onChange();
  });

  return () => goesOn;
};
