import type { TrackPoint } from "@crownline/core/flight/track";
import { asc, eq, getTableColumns } from "drizzle-orm";
import type { SqlConnection, SqlValue } from "../../types/system";
import type { Database } from "./database";
import { trackPoints } from "./tables/trackPoints";

const { flightId: flightIdColumn, ...pointColumns } = getTableColumns(trackPoints);
const POINT_FIELDS = Object.keys(pointColumns) as (keyof TrackPoint)[];
const ROW = `(?${",?".repeat(POINT_FIELDS.length)})`;
const ROWS_PER_INSERT = 500;

/** Every point of the recording, oldest first, those outside the trim markers included. */
export const loadPoints = (database: Database, flightId: string): Promise<TrackPoint[]> =>
  database.run((orm) =>
    orm
      .select(pointColumns)
      .from(trackPoints)
      .where(eq(flightIdColumn, flightId))
      .orderBy(asc(trackPoints.t)),
  );

/** For use inside a transaction. A point whose time is stored already is passed over. */
export const insertPoints = async (
  connection: SqlConnection,
  flightId: string,
  points: readonly TrackPoint[],
): Promise<void> => {
  for (let start = 0; start < points.length; start += ROWS_PER_INSERT) {
    const rows = points.slice(start, start + ROWS_PER_INSERT);
    const values: SqlValue[] = [];
    for (const point of rows) {
      values.push(flightId);
      for (const field of POINT_FIELDS) values.push(point[field]);
    }
    const placeholders = rows.map(() => ROW).join();
    await connection.query(
      `INSERT INTO track_points VALUES ${placeholders} ON CONFLICT DO NOTHING`,
      values,
    );
  }
};
