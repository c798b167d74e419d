import type { SqlConnection } from "@crownline/mobile/types/system";
import Sqlite from "better-sqlite3";

/** Real SQLite in Node, behind the interface that expo-sqlite has on a phone. */
export const openNodeSqlite = (path = ":memory:"): SqlConnection & { close(): void } => {
  const sqlite = new Sqlite(path);
  return {
    exec: async (sql) => void sqlite.exec(sql),
    query: async (sql, params) => {
      const statement = sqlite.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    close: () => void sqlite.close(),
  };
};
