import { createMemoryForecastStore } from "../../test/stand-ins/memoryForecastStore";
import { startOpenMeteoStandIn } from "../../test/stand-ins/openMeteo";
import { createRefresher } from "./refresher";

let source;
beforeEach(async () => void (source = await startOpenMeteoStandIn()));
afterEach(() => source.close());

const openRefresher = (forecastStore) => {
  const settings = { forecastUrl: source.url, forecastCallsPerDay: 10_000 };
  const refresh = createRefresher(
    { forecastStore, clock: Date, settings },
    { warn() {}, error() {} },
  );
  return (lat) => refresh({ lat, lon: 0 }, { client: `pilot ${lat}`, forField: false });
};

test("cells that are wanted during a call share the next one", async () => {
  const refresh = openRefresher(createMemoryForecastStore());
  const held = source.holdNextCall();
  const first = refresh(1);
  const release = await held;
  const others = [2, 3, 1, 2, 4].map(refresh);
  release();

  const outcomes = await Promise.all([first, ...others]);
  expect(outcomes.map(({ json }) => JSON.parse(json).lat)).toEqual([1, 2, 3, 1, 2, 4]);
  expect(source.calls.map((call) => call.get("latitude"))).toEqual(["1", "2,3,4"]);
});

test("carries on after failing to get its turn", async () => {
  const store = createMemoryForecastStore();
  jest.spyOn(store, "exclusively").mockRejectedValueOnce(new Error("lock timeout"));
  const refresh = openRefresher(store);
  expect(await refresh(1)).toBe("sourceFailed");
  expect(await refresh(1)).toMatchObject({ cell: "1,0" });
});
