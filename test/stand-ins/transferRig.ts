import type { BackupRecord } from "@crownline/core/formats/backup/records";
import type { Settings } from "@crownline/core/records/settings";
import { forgetRestore, replaceRecords } from "@crownline/mobile/services/storage/restore";
import type { SqlConnection } from "@crownline/mobile/types/system";
import { openRecorderRig } from "./recorderRig";

/** Every row of every table, as SQLite holds it. */
export const dumpTables = async (
  connection: SqlConnection,
): Promise<Record<string, unknown[][]>> => {
  const tables: Record<string, unknown[][]> = {};
  for (const [name] of await connection.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )) {
    tables[String(name)] = await connection.query(`SELECT * FROM ${name} ORDER BY rowid`, []);
  }
  return tables;
};

/** A phone with no downloaded tiles, and all that import, backup and restore need. */
export const openTransferRig = async (lasting?: Parameters<typeof openRecorderRig>[0]) => {
  const rig = await openRecorderRig(lasting);
  return {
    ...rig,
    tiles: {
      areas: { whileReplacing: async (work: () => Promise<unknown>) => void (await work()) },
    },
    fill: async (records: Iterable<BackupRecord>, settings: Partial<Settings> = {}) => {
      await replaceRecords(rig.database, async (store) => {
        for (const record of records) await store(record);
        return {};
      });
      await forgetRestore(rig.database);
      await rig.settings.update(settings);
    },
  };
};
