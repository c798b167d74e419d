import { flightFigures } from "@crownline/core/flight/figures";
import { indexAt, since } from "@crownline/core/flight/series";
import type { TrackPoint } from "@crownline/core/flight/track";
import {
  conclude,
  MEMORY_MS,
  newTracker,
  type Tracker,
  trackFix,
} from "@crownline/core/flight/tracker";
import { blankFlight } from "@crownline/core/records/flight";
import { MINUTE_MS, SECOND_MS } from "@crownline/core/time";
import { eq } from "drizzle-orm";
import { createStore } from "zustand/vanilla";
import type { Foundation } from "../foundation";
import { createQueue } from "../queue";
import { findFlight } from "../storage/flights";
import { flights } from "../storage/tables/flights";
import { recordings } from "../storage/tables/recordings";
import { insertPoints, loadPoints } from "../storage/trackPoints";
import type { Recorder, RecorderEvent, Recording } from "./types";

type Needs = Pick<
  Foundation,
  | "database"
  | "settings"
  | "clock"
  | "newId"
  | "inFront"
  | "location"
  | "barometer"
  | "alerts"
  | "crashReports"
>;
type Active = {
  flightId: string;
  startedAt: number;
  tracker: Tracker;
  stopsAt: number | null;
  stoppedAt: number | null;
};

export const openRecorder = async (needs: Needs): Promise<Recorder> => {
  const { database, settings, clock, location, barometer } = needs;
  const store = createStore<Recording | null>(() => null);
  const listeners = new Set<(event: RecorderEvent) => void>();
  const enqueue = createQueue();
  const pressures: { t: number; pressureHpa: number }[] = [];
  let active: Active | null = null;

  const publish = () => {
    if (!active) return store.setState(null, true);
    const { flightId, startedAt, stopsAt, stoppedAt, tracker } = active;
    const { takeoffAt, landingAt } = tracker.state.detector;
    const latest = tracker.recent.at(-1) ?? null;
    const silence = clock.now() - (latest?.t ?? startedAt);
    store.setState(
      {
        flightId,
        startedAt,
        stopsAt,
        takeoffAt,
        landingAt,
        latest,
        storageFailing: false,
        phase: stoppedAt ? "watching" : landingAt ? "landed" : takeoffAt ? "flying" : "waiting",
        gps: latest
          ? silence > 15 * SECOND_MS
            ? "weak"
            : "good"
          : silence > MINUTE_MS
            ? "noFirstFix"
            : "searching",
      },
      true,
    );
  };
  const startSensors = async () => {
    barometer.listen((reading) => {
      if (pressures.push(reading) > 600) pressures.shift();
    });
    await location.startTracking();
  };
  const toReview = async (flight: Active, t: number, automatic: boolean) => {
    const { flightId } = flight;
    const found = conclude(flight.tracker);
    const figures = flightFigures(
      await loadPoints(database, flightId),
      found.takeoffAt,
      found.landingAt,
    );
    await database.run((orm) =>
      orm
        .update(flights)
        .set({ status: "review", stoppedAt: t, ...found, ...figures })
        .where(eq(flights.id, flightId)),
    );
    flight.stoppedAt = t;
    flight.stopsAt = null;
    listeners.forEach((listener) =>
      listener({ type: "stopped", flightId, t, landingAt: found.landingAt, automatic }),
    );
  };

  const [stored] = await database.run((orm) => orm.select().from(recordings));
  const resumed = stored && (await findFlight(database, stored.flightId));
  if (stored && resumed) {
    const points = await loadPoints(database, resumed.id);
    const recent = since(points, (points.at(-1)?.t ?? 0) - MEMORY_MS);
    active = {
      ...stored,
      startedAt: resumed.startedAt,
      stoppedAt: resumed.stoppedAt,
      tracker: { state: stored.tracker, recent },
    };
    publish();
    void startSensors();
  }

  return {
    recording: store,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start: ({ balloon, passengers }) =>
      enqueue(async () => {
        const flight = {
          ...blankFlight(needs.newId(), "recording", Math.round(clock.now())),
          balloonId: balloon?.id ?? null,
          balloonName: balloon?.name ?? "",
          balloonRegistration: balloon?.registration ?? "",
          passengers,
        };
        const tracker = newTracker();
        await database.transaction(async (orm) => {
          await orm.delete(recordings);
          await orm.insert(flights).values(flight);
          await orm.insert(recordings).values({ flightId: flight.id, tracker: tracker.state });
        });
        active = {
          flightId: flight.id,
          startedAt: flight.startedAt,
          tracker,
          stopsAt: null,
          stoppedAt: null,
        };
        publish();
        await startSensors();
        return flight.id;
      }),
    deliver: (fixes) =>
      enqueue(async () => {
        const flight = active;
        if (!flight) return;
        const { flightId, tracker } = flight;
        const points: TrackPoint[] = [];
        for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
          const before = tracker.state.detector.landingAt;
          const point = trackFix(
            tracker,
            fix,
            pressures[indexAt(pressures, fix.t - 500)]?.pressureHpa ?? null,
          );
          if (point) points.push(point);
          if (tracker.state.detector.landingAt === null) flight.stopsAt = null;
          else if (before === null && settings.getState().autoLanding)
            flight.stopsAt = fix.t + MINUTE_MS;
        }
        const last = points.at(-1);
        if (!last) return;
        const resumes = flight.stoppedAt !== null && tracker.state.detector.landingAt === null;
        await database.transaction(async (orm, connection) => {
          await insertPoints(connection, flightId, points);
          await orm.update(recordings).set({ tracker: tracker.state, stopsAt: flight.stopsAt });
          if (resumes)
            await orm
              .update(flights)
              .set({ status: "recording", stoppedAt: null })
              .where(eq(flights.id, flightId));
        });
        if (resumes) flight.stoppedAt = null;
        publish();
        listeners.forEach((listener) => listener({ type: "points", flightId, points }));
        if (flight.stopsAt !== null && last.t >= flight.stopsAt) {
          await toReview(flight, flight.stopsAt, true);
          publish();
        }
      }),
    tick: () =>
      enqueue(async () => {
        if (active?.stopsAt && clock.now() >= active.stopsAt)
          await toReview(active, active.stopsAt, true);
        publish();
      }).catch((error: unknown) => needs.crashReports.report(error, "recorder")),
    keepRecording: () =>
      enqueue(async () => {
        await database.run((orm) => orm.update(recordings).set({ stopsAt: null }));
        if (active) active.stopsAt = null;
        publish();
      }),
    stop: () =>
      enqueue(async () => {
        if (!active) return;
        if (active.stoppedAt === null) await toReview(active, Math.round(clock.now()), false);
        await database.run((orm) => orm.delete(recordings));
        active = null;
        publish();
        barometer.stop();
        await location.stopTracking();
      }),
  };
};
