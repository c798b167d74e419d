import { readSettings } from "@crownline/server/settings";
import { startServer } from "@crownline/server/start";
import { createScratchDatabase } from "../scratchDatabase";
import { createManualClock } from "../stand-ins/manualClock";
import { startOpenMeteoStandIn } from "../stand-ins/openMeteo";
import { LOCAL_ENV } from "./localEnv";

/** Two instances of the real server on one scratch database, in front of a stand-in source. */
export const openForecastRig = async (environment: Record<string, string> = {}) => {
  const clock = createManualClock();
  const [database, source] = await Promise.all([
    createScratchDatabase(),
    startOpenMeteoStandIn(clock),
  ]);
  const settings = readSettings({
    ...LOCAL_ENV,
    DATABASE_URL: database.url,
    FORECAST_URL: source.url,
    TRUST_PROXY: "loopback",
    ...environment,
  });
  const start = () => startServer({ settings, clock });
  const [first, second] = await Promise.all([start(), start()]);
  return {
    clock,
    source,
    databaseUrl: database.url,
    url: first.url,
    otherUrl: second.url,
    async close() {
      source.close();
      await Promise.all([first.close(), second.close()]);
      await database.drop();
    },
  };
};
