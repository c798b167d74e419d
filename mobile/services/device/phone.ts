import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { getRandomValues } from "expo-crypto";
import { version } from "../../package.json";
import type { BuildSettings } from "../../types/build";
import type { Phone } from "../../types/phone";
import { serverForecasts } from "../forecast/forecastSource";
import { openWebSocket } from "../live/webSocket";
import { alerts } from "./alerts";
import { watchInFront } from "./appState";
import { createBarometer } from "./barometer";
import { openCrashlytics } from "./crashlytics";
import { filePicker } from "./filePicker";
import { createLocationSource } from "./location";
import { watchOnline } from "./network";
import { shareSheet } from "./shareSheet";
import { openPhoneSqlite } from "./sqlite";
import { createTilePorts } from "./tilePorts";

export const openPhone = (): Phone => {
  const { serverUrl, tileUrl, userAgent, hasFirebase } = Constants.expoConfig
    ?.extra as BuildSettings;
  const clock = { now: () => Date.now() };
  const inFront = watchInFront();
  return {
    appVersion: version,
    servers: [{ name: "Crownline", url: serverUrl }],
    clock,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    inFront,
    online: watchOnline(),
    openSql: openPhoneSqlite,
    keyValues: AsyncStorage,
    location: createLocationSource(inFront),
    barometer: createBarometer(clock),
    alerts,
    crashReports: openCrashlytics(hasFirebase),
    openSocket: openWebSocket,
    filePicker,
    shareSheet,
    tilePorts: createTilePorts({ userAgent, builtInTileUrl: tileUrl ?? null }),
    forecastSource: serverForecasts,
  };
};
