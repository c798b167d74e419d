import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const balloons = sqliteTable("balloons", {
  id: text().primaryKey(),
  name: text().notNull(),
  registration: text().notNull(),
  volumeM3: real("volume_m3").notNull(),
  emptyWeightKg: real().notNull(),
  maxEnvelopeTempC: real().notNull(),
  maxTakeoffMassKg: real(),
  burners: integer().notNull(),
  tanks: integer().notNull(),
  createdAt: integer().notNull(),
});
