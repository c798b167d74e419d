import { blankFlight } from "@crownline/core/records/flight";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { openDatabase } from "./database";
import {
  addFlight,
  deleteFlight,
  findFlight,
  findLatestFlight,
  listNamedPlaces,
  listSavedFlights,
  updateFlight,
} from "./flights";
import { insertPoints, loadPoints } from "./trackPoints";

const POINT = {
  t: 1,
  lat: 52,
  lon: 0,
  altM: 90,
  gpsAltM: 90,
  baroAltM: null,
  accuracyM: 5,
  speedMs: 0,
  headingDeg: 0,
  vSpeedMs: null,
};

const flight = (id, takeoffAt, fields = {}) => ({
  ...blankFlight(id, "saved", takeoffAt),
  takeoffAt,
  landingAt: takeoffAt + 3_600_000,
  ...fields,
});

const openWith = async (...flights) => {
  const database = await openDatabase(openNodeSqlite());
  for (const each of flights) {
    await addFlight(database, each);
    await database.transaction((_orm, connection) => insertPoints(connection, each.id, [POINT]));
  }
  return database;
};

test("the logbook lists saved flights only, newest first, with their text whole", async () => {
  const notes = 'Said "wow"\nat 富士山 \\ 🎈';
  const database = await openWith(
    flight("old", 1_700_000_000_000),
    flight("new", 1_780_000_000_000, { site: "[1]", notes, distanceM: 1234.5 }),
    flight("unreviewed", 1_790_000_000_000, { status: "review" }),
  );
  const listed = await listSavedFlights(database);
  expect(listed.map(({ id }) => id)).toEqual(["new", "old"]);
  expect(listed[0]).toEqual({
    id: "new",
    takeoffAt: 1_780_000_000_000,
    landingAt: 1_780_003_600_000,
    site: "[1]",
    landingPlace: "",
    notes,
    balloonName: "",
    balloonRegistration: "",
    pilotFunction: "inCommand",
    distanceM: 1234.5,
    landings: 1,
  });
  expect((await findLatestFlight(database, "saved")).id).toBe("new");
  expect(await listSavedFlights(await openWith())).toEqual([]);
});

test("named places are the ends of saved tracks", async () => {
  const outline = [
    [52, -1, 90],
    [52.1, -0.9, 400],
    [52.2, -0.8, 80],
  ];
  const database = await openWith(
    flight("both", 1, { site: "Showground", landingPlace: "Top farm", outline }),
    flight("unnamed", 2, { outline }),
    flight("no track", 3, { site: "Old airfield" }),
    flight("unreviewed", 4, { site: "Mill fi", outline, status: "review" }),
  );
  expect(await listNamedPlaces(database)).toEqual([
    { name: "Showground", lat: 52, lon: -1 },
    { name: "Top farm", lat: 52.2, lon: -0.8 },
  ]);
});

test("an update leaves other fields and other flights alone", async () => {
  const database = await openWith(flight("a", 1, { notes: "Calm" }), flight("b", 2));
  await updateFlight(database, "a", { site: "Showground" });
  expect(await findFlight(database, "a")).toEqual(
    flight("a", 1, { notes: "Calm", site: "Showground" }),
  );
  expect(await findFlight(database, "b")).toEqual(flight("b", 2));
});

test("deleting a flight removes its points and no others", async () => {
  const database = await openWith(flight("a", 1), flight("b", 2));
  await deleteFlight(database, "a");
  expect(await findFlight(database, "a")).toBeNull();
  expect(await loadPoints(database, "a")).toEqual([]);
  expect(await loadPoints(database, "b")).toEqual([POINT]);
});

test("a recording flight cannot be deleted", async () => {
  const database = await openWith(flight("a", 1, { status: "recording" }));
  await expect(deleteFlight(database, "a")).rejects.toThrow("being recorded");
  expect(await loadPoints(database, "a")).toEqual([POINT]);
});

test.each([listSavedFlights, listNamedPlaces])("%p reads the index alone", async (list) => {
  const database = await openWith();
  const query = await database.run(async (_, connection) => jest.spyOn(connection, "query"));
  await list(database);
  const [[sql, params]] = query.mock.calls;
  const plan = await query(`EXPLAIN QUERY PLAN ${sql}`, params);
  expect(new Set(plan.map((step) => step[3]).filter((step) => /flights/.test(step)))).toEqual(
    new Set(["SEARCH flights USING COVERING INDEX flights_by_status (status=?)"]),
  );
});
