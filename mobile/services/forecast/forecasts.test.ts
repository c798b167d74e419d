import { DAY_MS, HOUR_MS } from "@crownline/core/time";
import { createStore } from "zustand/vanilla";
import { FIXED_FORECAST, fixedForecasts } from "../../../test/stand-ins/fixedForecasts";
import { createManualClock } from "../../../test/stand-ins/manualClock";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { openDatabase } from "../storage/database";
import { findForecastNear } from "../storage/forecastCache";
import { forecastAir } from "./forecastAir";
import { refreshForecasts } from "./refreshForecasts";

const HERE = { lat: 47.45, lon: 13.5 };
const NEXT_DOOR = { lat: 47.5, lon: 13.5 };
const FAR_OFF = { lat: 47.7, lon: 13.5 };

let parts;
beforeEach(async () => {
  parts = {
    database: await openDatabase(openNodeSqlite()),
    clock: createManualClock(Date.parse(FIXED_FORECAST.fetchedAt)),
    forecastSource: { fetch: jest.fn(fixedForecasts.fetch) },
    serverUrl: () => "",
    crashReports: { report: jest.fn() },
    online: createStore(() => true),
  };
});
const asked = () => parts.forecastSource.fetch.mock.calls.map(([, places]) => places);
const cachedNear = (cell) => findForecastNear(parts.database, cell, parts.clock.now());

test("asks only for cells that are missing or an hour old", async () => {
  await refreshForecasts(parts, [HERE]);
  expect(await refreshForecasts(parts, [HERE])).toEqual([FIXED_FORECAST]);
  expect(await refreshForecasts(parts, [HERE, NEXT_DOOR])).toMatchObject([HERE, NEXT_DOOR]);
  parts.clock.advance(HOUR_MS);
  await refreshForecasts(parts, [HERE]);
  expect(asked()).toEqual([[HERE], [NEXT_DOOR], [HERE]]);
});

test("a newer forecast replaces the cached one, and a failure leaves it", async () => {
  await refreshForecasts(parts, [HERE]);
  parts.clock.advance(3 * HOUR_MS);
  parts.forecastSource.fetch.mockRejectedValueOnce(new Error("No signal"));
  await expect(refreshForecasts(parts, [HERE])).rejects.toThrow("No signal");
  expect(await cachedNear(HERE)).toEqual(FIXED_FORECAST);

  const newer = {
    ...FIXED_FORECAST,
    fetchedAt: "2026-06-14T07:30:00.000Z",
    hourly: FIXED_FORECAST.hourly.slice(3),
  };
  parts.forecastSource.fetch.mockResolvedValueOnce([newer]);
  await refreshForecasts(parts, [HERE]);
  expect(await cachedNear(HERE)).toEqual(newer);
});

test("the cache answers for a place close by, but not for one far off or days later", async () => {
  await refreshForecasts(parts, [HERE]);
  expect(await cachedNear(NEXT_DOOR)).toMatchObject(HERE);
  expect(await cachedNear(FAR_OFF)).toBeNull();
  parts.clock.advance(2 * DAY_MS);
  expect(await cachedNear(HERE)).toBeNull();
});

test("a phone that cannot store the forecast still gets it", async () => {
  await parts.database.run((_orm, sql) => sql.exec("PRAGMA query_only = ON"));
  expect(await refreshForecasts(parts, [HERE])).toEqual([FIXED_FORECAST]);
  expect(parts.crashReports.report).toHaveBeenCalledTimes(1);
});

test("the air for a launch is corrected to the field, and comes from the cache when offline", async () => {
  const launch = { place: { lat: 47.44, lon: 13.51 }, t: Date.parse("2026-06-14T06:10Z") };
  const air = await forecastAir(parts, launch, 700);
  expect(air.tempC).toBeCloseTo(12.6);
  expect(air.qnhHpa).toBeCloseTo(1016.2, 0);

  parts.online.setState(false);
  parts.clock.advance(2 * HOUR_MS);
  expect(await forecastAir(parts, launch, 700)).toEqual(air);
  await expect(forecastAir(parts, { ...launch, place: FAR_OFF }, 700)).rejects.toThrow(
    "No forecast cached",
  );
  expect(asked()).toEqual([[HERE]]);
});
