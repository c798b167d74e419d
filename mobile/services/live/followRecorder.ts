import type { Share } from "@crownline/core/records/share";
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

/** Ends a flight's sharing when it stops, and takes it up again when it flies on. */
export const followRecorder = async (needs: Needs): Promise<void> => {
  const { clock, database, recorder, ledger, onChange } = needs;

  const resume = (flightId: string) => {
    const share = ledger.keptFor(flightId).find(isShared);
    if (share?.stage === "resting") void ledger.put(resumed(share));
  };

  // The app may have been killed between the recorder's write and the ledger's, either way round.
  const atStart = recorder.recording.getState();
  const goesOn = atStart?.phase === "watching" ? undefined : atStart?.flightId;
  if (atStart) await ledger.loadKeptFor(atStart.flightId);
  if (goesOn) resume(goesOn);
  for (const share of ledger.all().filter(isSending)) {
    if (share.flightId === goesOn) continue;
    const flight = await findFlight(database, share.flightId);
    const t = flight?.stoppedAt ?? clock.now();
    const lastPoint = await findLastSharedPoint(database, share.flightId, t);
    await ledger.put(stopped(share, { t, landingAt: flight?.landingAt ?? null }, lastPoint));
  }

  let latest = atStart?.latest ?? null;
  recorder.recording.subscribe((recording, before) => {
    if (!recording) return;
    latest = recording.latest;
    if (before?.phase === "watching" && recording.phase !== "watching") resume(recording.flightId);
  });

  recorder.subscribe((event) => {
    if (event.type !== "stopped") return;
    const share = ledger.keptFor(event.flightId).find(isSending);
    if (share) void ledger.put(stopped(share, event, latest));
    onChange();
  });
};
