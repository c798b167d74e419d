import { toFix } from "@crownline/dev/simulator/flight";
import {
  at,
  between,
  HOP,
  roughly,
  simulate,
  spoil,
  stand,
} from "../../../test/fixtures/simulatedFlights";
import { openRecorderRig, startRecorderRig } from "../../../test/stand-ins/recorderRig";
import { saveBalloon } from "../storage/balloons";
import { findFlight, findLatestFlight } from "../storage/flights";

const flight = simulate([stand(200), ...HOP, stand(200)]);
const NO_PLAN = { balloon: null, passengers: 0 };

describe("starting", () => {
  it("stores the flight with its balloon, and starts the sensors", async () => {
    const { recorder, database, seen } = await openRecorderRig();
    const balloon = {
      id: "b1",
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
    await saveBalloon(database, balloon);
    const flightId = await recorder.start({ balloon, passengers: 3 });
    expect(await findFlight(database, flightId)).toMatchObject({
      status: "recording",
      startedAt: at(0),
      balloonId: "b1",
      balloonName: "Morning Star",
      balloonRegistration: "G-STAR",
      passengers: 3,
    });
    expect(recorder.recording.getState()).toMatchObject({
      flightId,
      phase: "waiting",
      gps: "searching",
    });
    expect(seen).toMatchObject({ tracking: true, barometerStarts: 1 });
  });

  it("makes one flight of a double press", async () => {
    const { recorder } = await openRecorderRig();
    const [first, second] = await Promise.all([recorder.start(NO_PLAN), recorder.start(NO_PLAN)]);
    expect(second).toBe(first);
  });

  it("leaves no flight behind when tracking is refused", async () => {
    const { recorder, location, database } = await openRecorderRig();
    location.startTracking = () => Promise.reject(new Error("Not allowed"));
    await expect(recorder.start(NO_PLAN)).rejects.toThrow("Not allowed");
    expect(recorder.recording.getState()).toBeNull();
    expect(await findLatestFlight(database, "recording")).toBeNull();
  });
});

describe("recording", () => {
  it("commits a point before it shows or tells of it", async () => {
    const { recorder, connection, feed } = await startRecorderRig();
    const order = [];
    const { exec } = connection;
    connection.exec = (sql) => exec(sql).then(() => void order.push(sql));
    recorder.recording.subscribe(() => order.push("shown"));
    recorder.subscribe(() => order.push("told"));
    await feed(flight.slice(0, 1));
    expect(order).toEqual(["BEGIN IMMEDIATE", "COMMIT", "shown", "told"]);
  });

  it("goes on when a listener throws", async () => {
    const { recorder, feed, points, seen } = await startRecorderRig();
    const fail = () => {
      throw new Error("Broken screen");
    };
    recorder.subscribe(fail);
    recorder.recording.subscribe(fail);
    await feed(between(flight, 0, 10));
    expect(await points()).toHaveLength(5);
    expect(seen.crashes[0].area).toBe("recorder");
  });

  it("says so after 60 s without a first fix, and after 15 s without a usable one", async () => {
    const { recorder, clock, feed, state } = await startRecorderRig();
    const gpsAt = async (seconds) => {
      clock.set(at(seconds));
      await recorder.tick();
      return state().gps;
    };
    expect([await gpsAt(59), await gpsAt(60)]).toEqual(["searching", "noFirstFix"]);
    const blurred = spoil(flight, 61, 80, () => ({ accuracyM: 80 }));
    await feed(between(blurred, 60, 75));
    expect(state().gps).toBe("good");
    await feed(between(blurred, 75, 76));
    expect(state().gps).toBe("weak");
    await feed(between(blurred, 76, 81));
    expect(state().gps).toBe("good");
  });

  it("starts tracking again on returning to the front, during a flight only", async () => {
    const { recorder, inFront, seen } = await startRecorderRig();
    const comeBack = () => [false, true].forEach((value) => inFront.setState(value));
    comeBack();
    expect(seen.trackingStarts).toBe(2);
    await recorder.stop();
    comeBack();
    expect(seen).toMatchObject({ trackingStarts: 2, tracking: false });
  });

  it("registers the barometer again when its readings go stale", async () => {
    const { barometer, feed, seen, state } = await startRecorderRig();
    await feed(between(flight, 0, 250));
    expect(seen.barometerStarts).toBe(1);
    barometer.stop();
    await feed(between(flight, 250, 280));
    expect(seen.barometerStarts).toBe(2);
    expect(state().latest.vSpeedMs).toBeCloseTo(2, 0.5);
  });

  it.each([-7.4, 6.6])(
    "pairs pressures with fixes when the phone's clock is %d s out",
    async (seconds) => {
      const { recorder, sense, state } = await startRecorderRig();
      for (let from = 10; from < 360; from += 5) {
        const batch = between(flight, from, from + 5);
        batch.forEach((reading) => sense({ ...reading, t: reading.t + seconds * 1000 }));
        await recorder.deliver(batch.map(toFix));
        if (from === 295)
          expect(state().latest).toMatchObject({
            altM: expect.closeTo(598, -1),
            vSpeedMs: expect.closeTo(2, 0.5),
          });
      }
      expect(state().latest.vSpeedMs).toBeCloseTo(0, 0.5);
    },
  );
});

describe("stopping by hand", () => {
  it("dates the landing to the touchdown, stores the figures, and is final", async () => {
    const rig = await startRecorderRig();
    await rig.feed(between(flight, 0, 630));
    await rig.recorder.stop();
    const stored = await rig.flight();
    expect(stored).toMatchObject({
      status: "review",
      stoppedAt: at(630),
      landings: 1,
      distanceM: expect.closeTo(1200, -2),
      maxAltM: expect.closeTo(700, -1),
    });
    expect([stored.takeoffAt, stored.landingAt].map(roughly)).toEqual([200, 600]);
    expect(rig.seen.events.at(-1)).toMatchObject({
      type: "stopped",
      landingAt: stored.landingAt,
      automatic: false,
    });
    expect(rig.state()).toBeNull();
    expect(rig.seen.tracking).toBe(false);

    await rig.feed(simulate(HOP, { startAt: at(630) }));
    expect(await rig.flight()).toEqual(stored);
    expect((await rig.points()).at(-1).t).toBeLessThanOrEqual(at(630));
  });

  it("tells of no landing when the balloon is still in the air", async () => {
    const rig = await startRecorderRig();
    await rig.feed(between(flight, 0, 400));
    await rig.recorder.stop();
    expect(rig.seen.events.at(-1)).toMatchObject({ type: "stopped", landingAt: null });
    expect(roughly((await rig.flight()).landingAt)).toBe(400);
  });

  it.each([0, 100])("leaves the markers unset after %d s with no take-off", async (seconds) => {
    const rig = await startRecorderRig();
    await rig.feed(between(flight, 0, seconds));
    await rig.recorder.stop();
    expect(await rig.flight()).toMatchObject({
      status: "review",
      takeoffAt: null,
      landingAt: null,
    });
    expect(await rig.points()).toHaveLength(seconds / 2);
  });
});
