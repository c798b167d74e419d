import { bytesToHex } from "@noble/hashes/utils";
import type { Phone } from "../types/phone";
import { openSettings, type SettingsStore } from "./settings";
import { type Database, openDatabase } from "./storage/database";

/** What the services stand on. Each one picks the parts that it needs. */
export type Foundation = Phone & {
  database: Database;
  settings: SettingsStore;
  /** The chosen server's http or https address, with no slash at the end. */
  serverUrl(): string;
  newId(): string;
};

const ID_BYTES = 8;

export const openFoundation = async (phone: Phone): Promise<Foundation> => {
  const [database, settings] = await Promise.all([
    phone.openSql().then(openDatabase),
    openSettings(phone.keyValues),
  ]);
  return {
    ...phone,
    database,
    settings,
    serverUrl: () => settings.getState().serverUrl ?? phone.servers[0].url,
    newId: () => bytesToHex(phone.randomBytes(ID_BYTES)),
  };
};
