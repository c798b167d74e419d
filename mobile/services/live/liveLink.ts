import { normaliseGroupCode } from "@crownline/core/protocol/groupCode";
import { roomIdOf } from "@crownline/core/protocol/keys";
import { bytesToHex } from "@noble/hashes/utils";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Share } from "../../types/share";
import type { Foundation } from "../foundation";
import { createQueue } from "../queue";
import type { Recorder } from "../recorder/types";
import { findFlight } from "../storage/flights";
import { createCouriers } from "./couriers";
import { followRecorder } from "./followRecorder";
import { createGroup } from "./group";
import { openLedger } from "./ledger";
import { isShared, resumed, withdrawn, withSharing } from "./shareChanges";
import type { LiveLink, LiveState, Sharing } from "./types";

const KEY_BYTES = 16;
const NOT_SHARED: Sharing = { withCrew: false, groupCode: "" };

type Needs = Pick<
  Foundation,
  | "clock"
  | "crashReports"
  | "database"
  | "online"
  | "openSocket"
  | "randomBytes"
  | "serverUrl"
  | "settings"
> & { recorder: Recorder };

export const openLiveLink = async (needs: Needs): Promise<LiveLink> => {
  const { clock, database, recorder } = needs;
  const ledger = await openLedger(needs);
  const group = createGroup(clock);
  const enqueue = createQueue();
  const crewUrls = new Map<string, string>();
  let watchers = 0;

  const couriers = createCouriers({
    ...needs,
    ledger,
    onOthers: group.hear,
    onWatchers: (count) => (watchers = count),
    onChange: () => tick(),
  });

  // Kept, since hashing the key on every fix would cost more than all the rest of a tick.
  const crewUrlOf = ({ serverUrl, writeKey }: Share) => {
    const url = crewUrls.get(writeKey) ?? `${serverUrl}/f/${roomIdOf(writeKey)}`;
    crewUrls.set(writeKey, url);
    return url;
  };

  const currentState = (): LiveState => {
    const share = ledger.keptFor(recorder.recording.getState()?.flightId).find(isShared);
    const connection = share?.stage === "sending" ? couriers.healthOf(share) : "off";
    const { withCrew, groupCode } = share ?? NOT_SHARED;
    return {
      withCrew,
      groupCode,
      connection,
      crewUrl: share?.withCrew ? crewUrlOf(share) : null,
      watchers: withCrew && connection === "online" ? watchers : 0,
      owesLastPosition: ledger
        .all()
        .some(({ farewells }) => farewells.some((owed) => owed.withCrew && owed.point)),
    };
  };
  const state = createStore(currentState);

  const tick = () => {
    ledger.tick();
    couriers.tick();
    const [before, next] = [state.getState(), currentState()];
    if (next.connection === "off" || next.groupCode !== before.groupCode) group.clear();
    else group.tick();
    if (!shallow(before, next)) state.setState(next);
  };

  /** A flight stays with its server while it is shared, since the crew holds a link to it. */
  const shareToChange = async (flightId: string): Promise<Share> => {
    const balloonName = (await findFlight(database, flightId))?.balloonName ?? "";
    const serverUrl = needs.serverUrl();
    const kept = ledger.keptFor(flightId);
    return (
      kept.find(isShared) ??
      kept.find((share) => share.serverUrl === serverUrl) ?? {
        ...NOT_SHARED,
        writeKey: bytesToHex(needs.randomBytes(KEY_BYTES)),
        flightId,
        serverUrl,
        balloonName,
        stage: "resting",
        farewells: [],
      }
    );
  };

  const flightInProgress = await followRecorder({ ...needs, ledger, onChange: tick });
  tick();

  return {
    state,
    group: group.pilots,
    tick,

    share: ({ withCrew, groupCode }) =>
      enqueue(async () => {
        const recording = recorder.recording.getState();
        if (!recording) return;
        const { flightId } = recording;
        const landingAt = recording.isDrive ? null : recording.landingAt;
        const sharing = { withCrew, groupCode: normaliseGroupCode(groupCode) };
        const share = await shareToChange(flightId);
        // After an automatic stop nothing is sent, but the change holds if the balloon flies on.
        const sends = isShared(sharing) && flightInProgress() === flightId;
        if (!sends && !isShared(share)) return;
        const changed = withSharing(share, sharing, { t: clock.now(), landingAt });
        await ledger.put(sends ? resumed(changed) : changed);
        tick();
      }),

    isOnServer: async (flightId) => (await ledger.loadKeptFor(flightId)).length > 0,

    removeFromServer: (flightId) =>
      enqueue(async () => {
        const kept = await ledger.loadKeptFor(flightId);
        await Promise.all(kept.map(withdrawn).map(ledger.save)).finally(tick);
      }),
  };
};
