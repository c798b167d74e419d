import { blankFlight } from "@crownline/core/records/flight";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { saveBalloon } from "./balloons";
import { openDatabase } from "./database";
import { addFlight, findFlight } from "./flights";

const BALLOON = {
  id: "star",
  createdAt: 0,
  name: "Morning Star",
  registration: "G-DAWN",
  volumeM3: 2550,
  emptyWeightKg: 210,
  maxEnvelopeTempC: 120,
  maxTakeoffMassKg: null,
  burners: 2,
  tanks: 3,
};
const FLOWN = { balloonId: "star", balloonName: "Morning Star", balloonRegistration: "G-DAWN" };

test.each([
  [{ name: "Evening Star" }, { balloonName: "Evening Star" }],
  [{ registration: "G-DUSK" }, { balloonRegistration: "G-DUSK" }],
  [{ tanks: 4 }, {}],
])("saving a balloon with %j changes %j in its flights", async (change, expected) => {
  const database = await openDatabase(openNodeSqlite());
  await saveBalloon(database, BALLOON);
  await addFlight(database, { ...blankFlight("one", "saved", 0), ...FLOWN });
  await saveBalloon(database, { ...BALLOON, ...change });
  expect(await findFlight(database, "one")).toMatchObject({ ...FLOWN, ...expected });
});
