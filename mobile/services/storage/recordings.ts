import { flightAtEnd } from "@crownline/core/flight/detector";
import { flightFigures } from "@crownline/core/flight/figures";
import type { Outing } from "@crownline/core/flight/outing";
import type { TrackPoint } from "@crownline/core/flight/track";
import { MEMORY_MS } from "@crownline/core/flight/tracker";
import type { Flight } from "@crownline/core/records/flight";
import { and, eq, max, ne } from "drizzle-orm";
import type { SqlConnection } from "../../types/system";
import type { Database } from "./database";
import { flights } from "./tables/flights";
import { recordings } from "./tables/recordings";
import { trackPoints } from "./tables/trackPoints";
import { insertPoints, selectPoints } from "./trackPoints";

const progressOf = ({ tracker, stopsAt, keptLandingAt, dateShiftMs }: Outing) => ({
  tracker: tracker.state,
  stopsAt,
  keptLandingAt,
  dateShiftMs,
});

const isUnsaved = ne(flights.status, "saved");

export const insertRecording = (
  database: Database,
  flight: Flight,
  outing: Outing,
): Promise<void> =>
  database.transaction(async (orm) => {
    await orm.delete(recordings);
    await orm.insert(flights).values(flight);
    await orm.insert(recordings).values({ flightId: flight.id, ...progressOf(outing) });
  });

/** Reads only the last minutes of track, so a long flight resumes as quickly as a short one. */
export const loadRecording = (database: Database): Promise<Outing | null> =>
  database.run(async (orm, connection) => {
    const progress = await orm.select().from(recordings).get();
    if (!progress) return null;
    const { flightId } = progress;
    const times = await orm
      .select({ startedAt: flights.startedAt, stoppedAt: flights.stoppedAt })
      .from(flights)
      .where(and(eq(flights.id, flightId), isUnsaved))
      .get();
    if (!times) return null;
    const newest = await orm
      .select({ t: max(trackPoints.t) })
      .from(trackPoints)
      .where(eq(trackPoints.flightId, flightId))
      .get();
    const recent = await selectPoints(connection, flightId, (newest?.t ?? 0) - MEMORY_MS);
    return { ...progress, ...times, tracker: { state: progress.tracker, recent }, ended: false };
  });

/** Only the recorder's own columns: Review keeps what the pilot types in the same row. */
const flightColumns = async (
  connection: SqlConnection,
  outing: Outing,
): Promise<Partial<Flight>> => {
  const { flightId, stoppedAt, tracker } = outing;
  if (stoppedAt === null)
    return { status: "recording", stoppedAt, takeoffAt: null, landingAt: null };
  const { takeoffAt, landingAt, landings } = flightAtEnd(tracker.state.detector, tracker.recent);
  return {
    status: "review",
    stoppedAt,
    takeoffAt,
    landingAt,
    landings: Math.max(1, landings),
    ...flightFigures(await selectPoints(connection, flightId), takeoffAt, landingAt),
  };
};

/**
 * Stores new points together with the state that follows from them.
 * Resolves to false, with nothing stored, if the flight has been deleted.
 */
export const saveRecording = (
  database: Database,
  outing: Outing,
  change: { points: readonly TrackPoint[]; stoppedOrResumed: boolean },
): Promise<boolean> =>
  database.transaction(async (orm, connection) => {
    const { flightId } = outing;
    const isThis = eq(recordings.flightId, flightId);
    const found = await orm
      .update(recordings)
      .set(progressOf(outing))
      .where(isThis)
      .returning({ flightId: recordings.flightId });
    if (found.length === 0) return false;
    await insertPoints(connection, flightId, change.points);
    if (change.stoppedOrResumed) {
      const columns = await flightColumns(connection, outing);
      await orm
        .update(flights)
        .set(columns)
        .where(and(eq(flights.id, flightId), isUnsaved));
    }
    if (outing.ended) await orm.delete(recordings).where(isThis);
    return true;
  });
