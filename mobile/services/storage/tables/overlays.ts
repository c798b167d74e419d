import type { Overlay } from "@crownline/core/records/overlay";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

const json = <Field extends keyof Overlay>() =>
  text({ mode: "json" }).$type<Overlay[Field]>().notNull();

export const overlays = sqliteTable("overlays", {
  id: text().primaryKey(),
  name: text().notNull(),
  fileName: text().notNull(),
  visible: integer({ mode: "boolean" }).notNull(),
  colour: text().notNull(),
  createdAt: integer().notNull(),
  counts: json<"counts">(),
  bounds: json<"bounds">(),
  preview: json<"preview">(),
  leftOut: json<"leftOut">(),
  // Last, so that SQLite reads the other columns without passing through its megabytes.
  features: json<"features">(),
});
