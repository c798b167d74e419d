import { z } from "zod";
import { balloonSchema } from "../../records/balloon";
import { flightSchema } from "../../records/flight";
import { loadDraftSchema, loadSchema } from "../../records/load";
import { offlineAreaSchema } from "../../records/offlineArea";
import { overlaySchema } from "../../records/overlay";
import { settingsSchema } from "../../records/settings";
import { trackColumnsSchema } from "./trackColumns";

export const BACKUP_FORMAT = { format: "crownline-backup", version: 1 } as const;

// The range of a JavaScript date. Outside it, formatting one throws.
const isTime = (t: number | null) => t !== null && Math.abs(t) <= 8.64e15;

export const backupHeadSchema = z.object({
  createdAt: z.number().refine(isTime),
  settings: settingsSchema,
});

const record = <Type extends string, Value extends z.ZodType>(type: Type, value: Value) =>
  z.object({ type: z.literal(type), value });

export const backupRecordSchema = z.discriminatedUnion("type", [
  record("balloon", balloonSchema),
  record(
    "flight",
    flightSchema.refine(
      ({ status, startedAt, takeoffAt, landingAt }) =>
        isTime(startedAt) && (status !== "saved" || (isTime(takeoffAt) && isTime(landingAt))),
    ),
  ),
  record("track", trackColumnsSchema),
  record("overlay", overlaySchema),
  record("offlineArea", offlineAreaSchema),
  record("load", loadSchema),
  record("loadDraft", z.object({ id: z.literal(1), fields: loadDraftSchema })),
]);

export type BackupHead = z.infer<typeof backupHeadSchema>;
export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type RecordType = BackupRecord["type"];
export type RecordCounts = Partial<Record<RecordType, number>>;
