import { DAY_MS } from "@crownline/core/time";
import fc from "fast-check";
import {
  at,
  between,
  HOP,
  roughly,
  simulate,
  stand,
} from "../../../test/fixtures/simulatedFlights";
import { openRecorderRig, startRecorderRig } from "../../../test/stand-ins/recorderRig";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { findFlight } from "../storage/flights";
import { loadPoints } from "../storage/trackPoints";

const readings = simulate([stand(100), ...HOP, stand(240), ...HOP, stand(200)]);

/** A connection that can die between any two statements, as it does with its process. */
const mortal = (sqlite) => {
  let statementsLeft = Infinity;
  let onDeath;
  const guard =
    (run) =>
    (...args) => {
      if (statementsLeft-- > 0) return run(...args);
      onDeath();
      return new Promise(() => undefined);
    };
  return {
    exec: guard(sqlite.exec),
    query: guard(sqlite.query),
    diesAfter: (statements) => {
      statementsLeft = statements;
      return new Promise((resolve) => (onDeath = resolve));
    },
  };
};

/** `kills` maps the index of a reading to how many statements its delivery gets through. */
const flyThrough = async (kills) => {
  const sqlite = openNodeSqlite();
  let rig = await startRecorderRig({ connection: mortal(sqlite) });
  const { flightId } = rig;
  for (const [index, reading] of readings.entries()) {
    if (!kills.has(index)) {
      await rig.feed([reading]);
      continue;
    }
    await Promise.race([rig.connection.diesAfter(kills.get(index)), rig.feed([reading])]);
    const shown = rig.recorder.recording.getState();
    // SQLite does this itself when it next opens the file.
    await sqlite.exec("ROLLBACK").catch(() => undefined);
    rig = await openRecorderRig({ ...rig, connection: mortal(sqlite) });
    const overdue = shown.stopsAt === reading.t && { phase: "watching", stopsAt: null };
    expect(rig.recorder.recording.getState()).toEqual({ ...shown, ...overdue });
    expect(rig.seen.tracking).toBe(true);
  }
  return {
    flight: await findFlight(rig.database, flightId),
    points: await loadPoints(rig.database, flightId),
  };
};

it("goes on with the same flight wherever it is killed, and loses at most the fix in hand", async () => {
  const whole = await flyThrough(new Map());
  // Anywhere, and more often round calibration, take-off, landing, the stop and the resumption.
  const moment = fc.oneof(
    fc.nat(readings.length - 1),
    fc
      .tuple(fc.constantFrom(0, 105, 608, 668, 745), fc.nat(20))
      .map(([from, offset]) => from + offset),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(moment, fc.nat(6)), { minLength: 8, maxLength: 20 }),
      async (kills) => {
        const killed = new Map(kills);
        const { flight, points } = await flyThrough(killed);
        expect(flight).toMatchObject({
          status: "review",
          landings: 2,
          maxAltM: expect.closeTo(whole.flight.maxAltM, -1),
        });
        expect([flight.takeoffAt, flight.landingAt, flight.stoppedAt].map(roughly)).toEqual([
          100, 1140, 1320,
        ]);
        const lostTimes = [...killed.keys()].map((index) => readings[index].t);
        const holes = points.slice(1).filter(({ t }, index) => {
          const before = points[index].t;
          return (
            t - before > 2000 + 1000 * lostTimes.filter((lost) => lost > before && lost < t).length
          );
        });
        expect(holes).toEqual([]);
      },
    ),
    { seed: 2026, numRuns: 12, endOnFailure: true },
  );
});

it("keeps its calibration, though GPS altitude is 80 m out after the restart", async () => {
  const first = await startRecorderRig();
  await first.feed(between(readings, 0, 260));
  const { feed, recorder } = await openRecorderRig(first);
  await feed(
    between(readings, 260, 340).map((reading) => ({ ...reading, altM: reading.altM + 80 })),
  );
  expect(recorder.recording.getState().latest.altM).toBeCloseTo(700, -1);
});

it("remembers Keep recording", async () => {
  const first = await startRecorderRig();
  await first.feed(between(readings, 0, 630));
  await first.recorder.keepRecording();
  const { feed, recorder } = await openRecorderRig(first);
  await feed(between(readings, 630, 730));
  expect(recorder.recording.getState()).toMatchObject({ phase: "landed", stopsAt: null });
});

it.each([
  ["in the air", 300, [100, 300, 300]],
  ["in the countdown", 640, [100, 500, 680]],
  ["being watched", 700, [100, 500, 680]],
  ["without a fix", 0, [null, null, 0]],
])("sends a recording left %s days ago to Review", async (_name, seconds, times) => {
  const first = await startRecorderRig();
  await first.feed(between(readings, 0, seconds));
  first.clock.advance(3 * DAY_MS);
  const { recorder, seen } = await openRecorderRig(first);
  const { status, takeoffAt, landingAt, stoppedAt } = await first.flight();
  expect([status, ...[takeoffAt, landingAt, stoppedAt].map(roughly)]).toEqual(["review", ...times]);
  expect(recorder.recording.getState()).toBeNull();
  expect(seen).toMatchObject({ tracking: false, alert: null });
});

it("ends tracking that has outlived its flight", async () => {
  const { location, feed, seen } = await openRecorderRig();
  await location.startTracking();
  await feed(simulate([stand(1)], { startAt: at(0) }));
  expect(seen.tracking).toBe(false);
});
