import { BACKUP_FORMAT, type BackupHead, type BackupRecord } from "./records";

/** One JSON array: the head, then a record on each line. */
export const writeBackup = async (
  append: (text: string) => Promise<void>,
  head: BackupHead,
  forEachRecord: (visit: (record: BackupRecord) => Promise<void>) => Promise<void>,
): Promise<void> => {
  await append(`[${JSON.stringify({ ...BACKUP_FORMAT, ...head })}`);
  await forEachRecord((record) => append(`,\n${JSON.stringify(record)}`));
  await append("]\n");
};
