import type { TrackPoint } from "@crownline/core/flight/track";
import { TRACK_COLUMNS, type TrackColumns } from "@crownline/core/formats/backup/trackColumns";
import type { SqlConnection } from "../../types/system";
import type { Database } from "./database";

/** In the order of TRACK_COLUMNS. The ORM would take many times as long over a whole flight. */
const COLUMNS =
  "t, lat, lon, alt_m, gps_alt_m, baro_alt_m, accuracy_m, speed_ms, heading_deg, v_speed_ms";

// One JSON text, since a phone hands each bound value to native code by itself. Without a WHERE,
// SQLite reads ON CONFLICT as a join.
const INSERT = `INSERT INTO track_points (flight_id, ${COLUMNS})
  SELECT ?, ${TRACK_COLUMNS.map((_name, index) => `value ->> ${index}`).join()}
  FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`;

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

const selectRows = (connection: SqlConnection, flightId: string, fromT = Number.MIN_SAFE_INTEGER) =>
  connection.query(
    `SELECT ${COLUMNS} FROM track_points WHERE flight_id = ? AND t >= ? ORDER BY t`,
    [flightId, fromT],
  ) as Promise<PointRow[]>;

/** For use inside other work. */
export const selectPoints = async (
  connection: SqlConnection,
  flightId: string,
  fromT?: number,
): Promise<TrackPoint[]> => {
  const rows = await selectRows(connection, flightId, fromT);
  return rows.map((row) => ({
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
  if (points.length === 0) return;
  const rows = points.map((point): PointRow => [
    point.t,
    point.lat,
    point.lon,
    point.altM,
    point.gpsAltM,
    point.baroAltM,
    point.accuracyM,
    point.speedMs,
    point.headingDeg,
    point.vSpeedMs,
  ]);
  await connection.query(INSERT, [flightId, JSON.stringify(rows)]);
};

export const loadTrackColumns = async (
  database: Database,
  flightId: string,
): Promise<TrackColumns> => {
  const rows = await database.run((_orm, connection) => selectRows(connection, flightId));
  const columns = TRACK_COLUMNS.map((name, index) => [name, rows.map((row) => row[index])]);
  return { flightId, ...Object.fromEntries(columns) };
};

export const insertTrackColumns = async (
  connection: SqlConnection,
  track: TrackColumns,
): Promise<void> => {
  const columns = TRACK_COLUMNS.map((name) => track[name]);
  const rows = track.t.map((_t, index) => columns.map((column) => column[index]));
  await connection.query(INSERT, [track.flightId, JSON.stringify(rows)]);
};
