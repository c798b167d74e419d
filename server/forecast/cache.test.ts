import { HOUR_MS } from "@crownline/core/time";
import { createManualClock } from "../../test/stand-ins/manualClock";
import { createMemoryForecastStore } from "../../test/stand-ins/memoryForecastStore";
import { startOpenMeteoStandIn } from "../../test/stand-ins/openMeteo";
import { createForecastCache } from "./cache";

let source;
beforeEach(async () => void (source = await startOpenMeteoStandIn()));
afterEach(() => source.close());

test("serves the last good forecast while the database is down", async () => {
  const [clock, forecastStore] = [createManualClock(), createMemoryForecastStore()];
  const settings = { forecastUrl: source.url, forecastCallsPerDay: 10_000 };
  const lookUp = createForecastCache({ forecastStore, clock, settings }, { warn() {}, error() {} });
  const ask = (lat) => lookUp([{ lat, lon: 0 }], { client: "pilot", forField: false });
  const lastGood = await ask(1);

  clock.advance(2 * HOUR_MS);
  jest.spyOn(forecastStore, "read").mockRejectedValue(new Error("connection refused"));
  expect(await ask(1)).toEqual(lastGood);
  expect(await ask(2)).toEqual(["sourceFailed"]);
});
