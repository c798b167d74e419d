import { version } from "@crownline/mobile/package.json";
import { serverForecasts } from "@crownline/mobile/services/forecast/forecastSource";
import type { Phone } from "@crownline/mobile/types/phone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import ky from "ky";
import { clock } from "./clock";
import { inFront, online } from "./conditions";
import { alerts, crashReports } from "./events";
import { browserFilePicker } from "./filePicker";
import { HUB_URL } from "./hubUrl";
import { openSocketWithSignal, tieFetchToSignal } from "./network";
import { barometer, locationSource } from "./sensors";
import { browserShareSheet } from "./shareSheet";
import { openBrowserSqlite } from "./sqlite";
import { browserTilePorts } from "./tilePorts";

export const openBrowserPhone = async (): Promise<Phone> => {
  const [servers] = await Promise.all([
    ky(`${HUB_URL}/dev/servers`).json<Phone["servers"]>(),
    clock.ready,
  ]);
  tieFetchToSignal();
  return {
    appVersion: version,
    servers,
    clock,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    inFront,
    online,
    openSql: openBrowserSqlite,
    keyValues: AsyncStorage,
    location: locationSource,
    barometer,
    alerts,
    crashReports,
    openSocket: openSocketWithSignal,
    filePicker: browserFilePicker,
    shareSheet: browserShareSheet,
    tilePorts: browserTilePorts,
    forecastSource: serverForecasts,
  };
};
