import { z } from "zod";
import type { ByteSource } from "../byteSource";
import type { Progress } from "../progress";
import { Refusal } from "../refusal";
import { createJsonObjectReader } from "./jsonObjects";
import {
  BACKUP_FORMAT,
  type BackupHead,
  backupHeadSchema,
  type BackupRecord,
  backupRecordSchema,
} from "./records";

const CHUNK_BYTES = 256 * 1024;

const foreign = () => new Refusal("This is not a Crownline backup.");
const damaged = () =>
  new Refusal("This backup is damaged. Try another copy, or an earlier backup.");

const parseWith = <Value>(schema: z.ZodType<Value>, json: unknown, refusal = damaged): Value => {
  const result = schema.safeParse(json);
  if (!result.success) throw refusal();
  return result.data;
};

const labelSchema = z.object({ format: z.literal(BACKUP_FORMAT.format), version: z.int().min(1) });

const parseHead = (json: unknown): BackupHead => {
  if (parseWith(labelSchema, json, foreign).version > BACKUP_FORMAT.version) {
    throw new Refusal("This backup is from a newer Crownline. Update the app, then restore it.");
  }
  return parseWith(backupHeadSchema, json);
};

/** No record comes twice, or before the balloon or flight that it belongs to. */
const checkLinks = ({ type, value }: BackupRecord, seen: Set<string>): void => {
  const isMissing = (owner: string, id: string | number | null) =>
    id !== null && !seen.has(`${owner} ${id}`);
  if (type === "flight" && isMissing("balloon", value.balloonId)) throw damaged();
  if ("flightId" in value && isMissing("flight", value.flightId)) throw damaged();
  if (!("id" in value)) return;
  if (!isMissing(type, value.id)) throw damaged();
  seen.add(`${type} ${value.id}`);
};

/** Gives `visit` each record in turn. Resolves only if the whole file was sound. */
export const readBackup = async (
  file: ByteSource,
  visit: (record: BackupRecord) => Promise<void> | void,
  progress: Progress,
): Promise<BackupHead> => {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const reader = createJsonObjectReader();
  const seen = new Set<string>();
  let head: BackupHead | undefined;

  const recordsIn = (bytes: Uint8Array): BackupRecord[] => {
    const records: BackupRecord[] = [];
    try {
      for (const json of reader.read(decoder.decode(bytes, { stream: true }))) {
        if (head) records.push(parseWith(backupRecordSchema, json));
        else head = parseHead(json);
      }
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw head ? damaged() : foreign();
    }
    return records;
  };

  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    await progress(offset / file.sizeBytes);
    for (const record of recordsIn(await file.read(offset, CHUNK_BYTES))) {
      checkLinks(record, seen);
      await visit(record);
    }
    if (!head) break;
  }
  if (!head) throw foreign();
  if (!reader.isComplete()) {
    throw new Refusal("This backup is cut off. Copy or download the whole file again.");
  }
  return head;
};
