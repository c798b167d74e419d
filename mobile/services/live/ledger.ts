import { SECOND_MS } from "@crownline/core/time";
import type { Share } from "../../types/share";
import type { Foundation } from "../foundation";
import { deleteShare, listSharesOf, listUnfinishedShares, saveShare } from "../storage/shares";

const RECONCILE_MS = 15 * SECOND_MS;

/**
 * The shares in hand. A change holds at once and is stored behind it, again if need be, so that a
 * full disk neither keeps a position from the crew nor keeps sharing on.
 */
export const openLedger = async ({
  database,
  clock,
  crashReports,
}: Pick<Foundation, "database" | "clock" | "crashReports">) => {
  const shares = new Map<string, Share>();
  const unsaved = new Map<string, Share>();
  let reconciledAt = clock.now();
  let hasReported = false;

  const reportOnce = (error: unknown) => {
    if (!hasReported) crashReports.report(error, "live");
    hasReported = true;
  };

  const adopt = (stored: Share[]) => {
    for (const share of stored) {
      if (share.stage === "removing" || !shares.has(share.writeKey)) {
        shares.set(share.writeKey, share);
        unsaved.delete(share.writeKey);
      }
    }
  };

  const save = async (share: Share) => {
    shares.set(share.writeKey, share);
    unsaved.set(share.writeKey, share);
    await saveShare(database, share);
    if (unsaved.get(share.writeKey) === share) unsaved.delete(share.writeKey);
  };

  /** Also finds what a deletion or a restore has changed. */
  const reconcile = async () => {
    reconciledAt = clock.now();
    await Promise.all([...unsaved.values()].map(save));
    adopt(await listUnfinishedShares(database));
  };

  await reconcile().catch(reportOnce);

  const all = (): Share[] => [...shares.values()];
  const keptFor = (flightId: string | undefined): Share[] =>
    all().filter((share) => share.flightId === flightId && share.stage !== "removing");

  return {
    all,
    get: (writeKey: string) => shares.get(writeKey),
    /** The flight's shares in hand that are not being removed: one for each server it was sent to. */
    keptFor,
    async loadKeptFor(flightId: string): Promise<Share[]> {
      adopt(await listSharesOf(database, flightId));
      return keptFor(flightId);
    },
    /** Rejects if the first write fails. */
    save,
    /** Never rejects. */
    put: (share: Share): Promise<void> => save(share).catch(reportOnce),
    async forget(writeKey: string): Promise<void> {
      unsaved.delete(writeKey);
      await deleteShare(database, writeKey);
      shares.delete(writeKey);
    },
    tick(): void {
      if (Math.abs(clock.now() - reconciledAt) >= RECONCILE_MS) reconcile().catch(reportOnce);
    },
  };
};

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
