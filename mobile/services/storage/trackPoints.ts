import type { TrackPoint } from "@crownline/core/flight/track";
import type { SqlConnection, SqlValue } from "../../types/system";
import type { Database } from "./database";

const COLUMNS =
  "t, lat, lon, alt_m, gps_alt_m, baro_alt_m, accuracy_m, speed_ms, heading_deg, v_speed_ms";
const ROW = "(?,?,?,?,?,?,?,?,?,?,?)";
const ROWS_PER_INSERT = 500;

type PointRow = [
  number,
  number,
  number,
  number,
  number,
  number | null,
  number,
  number,
  number,
  number | null,
];

/** For use inside other work. The ORM would take many times as long over a whole flight. */
export const selectPoints = async (
  connection: SqlConnection,
  flightId: string,
  fromT = Number.MIN_SAFE_INTEGER,
): Promise<TrackPoint[]> => {
  const rows = await connection.query(
    `SELECT ${COLUMNS} FROM track_points WHERE flight_id = ? AND t >= ? ORDER BY t`,
    [flightId, fromT],
  );
  return (rows as PointRow[]).map((row) => ({
    t: row[0],
    lat: row[1],
    lon: row[2],
    altM: row[3],
    gpsAltM: row[4],
    baroAltM: row[5],
    accuracyM: row[6],
    speedMs: row[7],
    headingDeg: row[8],
    vSpeedMs: row[9],
  }));
};

/** Every point of the recording, oldest first, those outside the trim markers included. */
export const loadPoints = (database: Database, flightId: string): Promise<TrackPoint[]> =>
  database.run((_orm, connection) => selectPoints(connection, flightId));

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
      values.push(flightId, point.t, point.lat, point.lon, point.altM, point.gpsAltM);
      values.push(point.baroAltM, point.accuracyM, point.speedMs, point.headingDeg, point.vSpeedMs);
    }
    const placeholders = rows.map(() => ROW).join();
    await connection.query(
      `INSERT INTO track_points (flight_id, ${COLUMNS}) VALUES ${placeholders} ON CONFLICT DO NOTHING`,
      values,
    );
  }
};
