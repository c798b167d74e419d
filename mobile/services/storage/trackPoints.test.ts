import { analyseRecording } from "@crownline/core/flight/analyse";
import { blankFlight } from "@crownline/core/records/flight";
import { toFix } from "@crownline/dev/simulator/flight";
import { simulateHop } from "@crownline/dev/simulator/loggerFiles";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { openDatabase } from "./database";
import { addFlight } from "./flights";
import { insertPoints, loadPoints, loadTrackColumns } from "./trackPoints";

test("points come back to the last digit, once each, and under their own names as columns", async () => {
  const readings = simulateHop(1_781_412_000_000).map((each) => ({ ...each, ...toFix(each) }));
  const { points } = analyseRecording(readings);
  const database = await openDatabase(openNodeSqlite());
  await addFlight(database, blankFlight("dawn", "review", 0));
  for (const some of [points.slice(100), [], points.slice(0, 150)]) {
    await database.transaction((_orm, connection) => insertPoints(connection, "dawn", some));
  }
  // Storage drops the sign of zero.
  const expected = JSON.parse(JSON.stringify(points));
  expect(await loadPoints(database, "dawn")).toEqual(expected);
  const columns = await loadTrackColumns(database, "dawn");
  for (const name of Object.keys(points[0])) {
    expect(columns[name]).toEqual(expected.map((point) => point[name]));
  }
});
