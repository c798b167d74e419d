import { openPhoneSqlite } from "@crownline/mobile/services/device/sqlite";
import type { SqlConnection } from "@crownline/mobile/types/system";
import { conditions } from "./conditions";

/** The phone's own adapter, which also runs in a browser, with a disk that can fill up. */
export const openBrowserSqlite = async (): Promise<SqlConnection> => {
  const connection = await openPhoneSqlite();
  return {
    ...connection,
    query: (sql, params) =>
      conditions.getState().storageFull && /^\s*(insert|update)/i.test(sql)
        ? Promise.reject(new Error("database or disk is full"))
        : connection.query(sql, params),
  };
};
