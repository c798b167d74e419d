import { blankFlight } from "@crownline/core/records/flight";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { deleteBalloon, listBalloons, saveBalloon } from "./balloons";
import { openDatabase } from "./database";
import { findFlight } from "./flights";
import { flights } from "./tables/flights";

const BALLOON = {
  id: "b",
  name: "Morning Star",
  registration: "G-STAR",
  volumeM3: 2600,
  emptyWeightKg: 250,
  maxEnvelopeTempC: 100,
  maxTakeoffMassKg: null,
  burners: 2,
  tanks: 3,
  createdAt: 0,
};

test("a failed transaction undoes its own work, and not work asked for meanwhile", async () => {
  const database = await openDatabase(openNodeSqlite());
  const failing = database.transaction(async (orm) => {
    await orm.insert(flights).values(blankFlight("f", "saved", 0));
    throw new Error("stop");
  });
  await Promise.all([expect(failing).rejects.toThrow("stop"), saveBalloon(database, BALLOON)]);
  expect(await findFlight(database, "f")).toBeNull();
  expect(await listBalloons(database)).toEqual([BALLOON]);
});

test("a flight follows its balloon's name, and keeps it once the balloon is deleted", async () => {
  const database = await openDatabase(openNodeSqlite());
  await saveBalloon(database, BALLOON);
  await database.run((orm) =>
    orm.insert(flights).values({ ...blankFlight("f", "saved", 0), balloonId: "b" }),
  );
  await saveBalloon(database, { ...BALLOON, name: "Evening Star" });
  await deleteBalloon(database, "b");
  expect(await findFlight(database, "f")).toMatchObject({
    balloonId: null,
    balloonName: "Evening Star",
    balloonRegistration: "G-STAR",
  });
});
