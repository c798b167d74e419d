import { readBackup } from "@crownline/core/formats/backup/readBackup";
import type { BackupRecord, RecordCounts } from "@crownline/core/formats/backup/records";
import type { ByteSource } from "@crownline/core/formats/byteSource";
import type { Progress } from "@crownline/core/formats/progress";
import { Refusal } from "@crownline/core/formats/refusal";
import type { Settings } from "@crownline/core/records/settings";
import type { Runtime } from "../runtime";
import { countRows } from "../storage/backupTables";
import { findRestore, forgetRestore, type Refill, replaceRecords } from "../storage/restore";
import { listFlightIds } from "../storage/transferredFlights";
import type { OfflineAreas } from "../tiles/areas";

type Needs = Pick<Runtime, "database" | "settings" | "recorder" | "crashReports"> & {
  tiles: { areas: Pick<OfflineAreas, "whileReplacing"> };
};

/** These decide who sees the pilot's position, so a file sets them only if the pilot says so. */
export type SharingSettings = Pick<Settings, "shareWithCrew" | "groupCode" | "serverUrl">;

export type CheckedBackup = {
  file: ByteSource;
  createdAt: number;
  inBackup: RecordCounts;
  onPhone: RecordCounts;
  /** How many of the phone's flights the backup does not hold. */
  flightsLost: number;
  /** Null when they are the same as the phone's. */
  sharing: SharingSettings | null;
};

export type RestoreOrder = CheckedBackup & { withSharing: boolean };

const sharingOf = ({ shareWithCrew, groupCode, serverUrl }: Settings): SharingSettings => ({
  shareWithCrew,
  groupCode,
  serverUrl,
});

const refuseDuringFlight = ({ recorder }: Needs): void => {
  const phase = recorder.recording.getState()?.phase;
  if (phase === "watching")
    throw new Refusal("Save or discard the flight that you just flew first.");
  if (phase) throw new Refusal("A flight is being recorded. Stop and save it first.");
};

/** Reads the whole file, and changes nothing. */
export const checkBackup = async (
  needs: Needs,
  file: ByteSource,
  progress: Progress,
): Promise<CheckedBackup> => {
  refuseDuringFlight(needs);
  const inBackup: RecordCounts = {};
  const onlyOnPhone = new Set(await listFlightIds(needs.database));
  const count = ({ type, value }: BackupRecord) => {
    inBackup[type] = (inBackup[type] ?? 0) + 1;
    if (type === "flight") onlyOnPhone.delete(value.id);
  };
  const { createdAt, settings } = await readBackup(file, count, progress);
  const sharing = sharingOf(settings);
  const isSame = JSON.stringify(sharing) === JSON.stringify(sharingOf(needs.settings.getState()));
  const onPhone = await countRows(needs.database);
  return {
    file,
    createdAt,
    inBackup,
    onPhone,
    flightsLost: onlyOnPhone.size,
    sharing: isSame ? null : sharing,
  };
};

/** What was under way when the backup was made does not start again by itself. */
const atRest = (record: BackupRecord, backedUpAt: number): BackupRecord => {
  const { type, value } = record;
  if (type === "flight" && value.status === "recording") {
    return { type, value: { ...value, status: "review", stoppedAt: backedUpAt } };
  }
  if (type === "offlineArea") {
    return {
      type,
      value: { ...value, status: "failed", problem: "missing", storedCount: 0, bytes: 0 },
    };
  }
  return record;
};

/** Finishes a restore whose data is in. True if one was cut short, and so changed nothing. */
export const settleRestore = async ({ database, settings }: Needs): Promise<boolean> => {
  const restore = await findRestore(database);
  if (!restore) return false;
  if (restore.settings) await settings.update(restore.settings);
  await forgetRestore(database);
  return restore.settings === null;
};

/** If this rejects, nothing has changed. */
export const restoreBackup = async (
  needs: Needs,
  { file, createdAt, withSharing }: RestoreOrder,
  progress: Progress,
): Promise<void> => {
  const refill: Refill = async (store) => {
    refuseDuringFlight(needs);
    const { settings } = await readBackup(
      file,
      (record) => store(atRest(record, createdAt)),
      progress,
    );
    await progress(1);
    return withSharing ? settings : { ...settings, ...sharingOf(needs.settings.getState()) };
  };
  const report = (error: unknown) => needs.crashReports.report(error, "storage");
  let isReplaced = false;
  try {
    await needs.tiles.areas.whileReplacing(async () => {
      await replaceRecords(needs.database, refill);
      isReplaced = true;
    });
  } catch (error) {
    if (!isReplaced) throw error;
    report(error);
  } finally {
    // Should this fail, the next start tries again.
    await settleRestore(needs).catch(report);
  }
};
