import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "../../types/system";

export const openPhoneSqlite = async (): Promise<SqlConnection> => {
  // A cached connection may belong to a headless runtime that has ended.
  const sqlite = await openDatabaseAsync("crownline.db", { useNewConnection: true });
  return {
    exec: (sql) => sqlite.execAsync(sql),
    query: async (sql, params) => {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
};
