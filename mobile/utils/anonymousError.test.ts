import { blankFlight } from "@crownline/core/records/flight";
import { openNodeSqlite } from "../../test/stand-ins/sqlite";
import { openDatabase } from "../services/storage/database";
import { flights } from "../services/storage/tables/flights";
import { anonymousError } from "./anonymousError";

test("a failed query is reported with its cause and stack, and none of its values", async () => {
  const database = await openDatabase(openNodeSqlite());
  const flight = { ...blankFlight("a", "saved", 0), notes: "Landed\n  at Manton 06:53:10" };
  const error = await database.run((orm) =>
    orm
      .insert(flights)
      .values([flight, flight])
      .catch((thrown) => thrown),
  );
  expect(error.stack).toContain("Manton");

  const { message, stack, cause } = anonymousError(error);
  expect(message).toBe("SqliteError: SQLITE_CONSTRAINT_PRIMARYKEY: UNIQUE constraint failed");
  expect(stack).toContain("queryWithCache");
  expect(stack).not.toContain("Manton");
  expect(cause).toBeUndefined();
});

test("thrown text is not passed on", () => {
  expect(anonymousError("52.63, -0.70").message).toBe("Thrown string");
});
