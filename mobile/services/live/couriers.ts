import { MAX_FUTURE_MS, MAX_NAME_LENGTH } from "@crownline/core/protocol/limits";
import type { ServerMessageOf } from "@crownline/core/protocol/messages";
import type { Share } from "../../types/share";
import type { Foundation } from "../foundation";
import type { Recorder } from "../recorder/types";
import { type Connection, createConnection } from "./connection";
import type { Ledger } from "./ledger";
import { startPublishing } from "./publishing";
import { createRemoval, type Removal } from "./removal";
import { type Report, reportOfRecording } from "./reports";
import { withdrawn } from "./shareChanges";

const UNNAMED = "Balloon";

type Needs = Pick<Foundation, "clock" | "openSocket" | "online" | "settings"> & {
  recorder: Pick<Recorder, "recording">;
  ledger: Ledger;
  onOthers(others: ServerMessageOf<"others">, serverAheadMs: number): void;
  onWatchers(count: number): void;
  /** Something has come from a server, so more may be due. */
  onChange(): void;
};

/** Does what the ledger owes to servers: a socket for each share with news, a request for each removal. */
export const createCouriers = (needs: Needs) => {
  const { clock, ledger, recorder, settings, onChange } = needs;
  const connections = new Map<string, Connection>();
  const removals = new Map<string, Removal>();
  let lastStamp = 0;

  // One from too far ahead was refused, so it need not be outdone.
  const stamp = (t: number) =>
    (lastStamp = lastStamp - t > MAX_FUTURE_MS ? t : Math.max(t, lastStamp + 1));

  const reportOf = (share: Share | undefined): Report | null => {
    const farewell = share?.farewells[0];
    if (farewell) return { ...farewell, isLast: true };
    const recording = recorder.recording.getState();
    return share?.stage === "sending" && recording?.flightId === share.flightId
      ? reportOfRecording(recording, share)
      : null;
  };

  const connect = ({ writeKey, serverUrl, balloonName }: Share) => {
    const isSending = () => ledger.get(writeKey)?.stage === "sending";
    return createConnection(needs, serverUrl, {
      onChange,
      converse: (line) =>
        startPublishing(line, {
          clock,
          writeKey,
          stamp,
          report() {
            const report = reportOf(ledger.get(writeKey));
            const { displayName, bandHeightM } = settings.getState();
            const name = displayName.trim() || balloonName.trim() || UNNAMED;
            return report && { ...report, bandHeightM, name: name.slice(0, MAX_NAME_LENGTH) };
          },
          onDelivered() {
            const share = ledger.get(writeKey);
            if (share?.farewells[0]) {
              void ledger.put({ ...share, farewells: share.farewells.slice(1) });
            }
          },
          onOthers: (...heard) => isSending() && needs.onOthers(...heard),
          onWatchers: (count) => isSending() && needs.onWatchers(count),
          onRemoved() {
            const share = ledger.get(writeKey);
            if (share) void ledger.put(withdrawn(share));
          },
        }),
    });
  };

  const hasNews = (share: Share | undefined) =>
    share !== undefined && (share.stage === "sending" || share.farewells.length > 0);

  const remove = (share: Share) =>
    createRemoval(needs, share, async () => {
      await ledger.forget(share.writeKey);
      removals.delete(share.writeKey);
    });

  needs.online.subscribe((hasSignal) => {
    connections.forEach((connection) => connection.noteSignal(hasSignal));
    onChange();
  });

  return {
    healthOf: ({ writeKey }: Share) => connections.get(writeKey)?.health() ?? "connecting",
    tick(): void {
      for (const share of ledger.all()) {
        const { writeKey, stage } = share;
        if (stage === "removing" && !removals.has(writeKey)) removals.set(writeKey, remove(share));
        if (hasNews(share) && !connections.has(writeKey)) connections.set(writeKey, connect(share));
      }
      connections.forEach((connection, writeKey) => {
        if (hasNews(ledger.get(writeKey))) connection.tick();
        // That tick may have found the last of it delivered.
        if (hasNews(ledger.get(writeKey))) return;
        connection.close();
        connections.delete(writeKey);
      });
      removals.forEach((removal) => removal.tick());
    },
  };
};
