import {
  at,
  between,
  DRIVE,
  fly,
  HOP,
  move,
  roughly,
  simulate,
  spoil,
  stand,
  steadyWind,
} from "../../../test/fixtures/simulatedFlights";
import { startRecorderRig } from "../../../test/stand-ins/recorderRig";

/** Flies a hop that lands at 600 s, so that the countdown runs from 720 s to 780 s. */
const landThen = async (...legs) => {
  const rig = await startRecorderRig();
  const readings = simulate([stand(200), ...HOP, ...legs]);
  const until = (seconds) => rig.feed(between(readings, (rig.clock.now() - at(0)) / 1000, seconds));
  const stops = () => rig.seen.events.filter(({ type }) => type === "stopped");
  return { ...rig, readings, until, stops };
};

describe("the countdown", () => {
  it("alerts the pilot, then sends the flight to Review, with no timer running", async () => {
    const { until, state, seen, flight, stops } = await landThen(stand(200));
    await until(710);
    expect(state()).toMatchObject({ phase: "flying", landingAt: null, stopsAt: null });
    await until(730);
    const { phase, landingAt, stopsAt } = state();
    expect([phase, roughly(landingAt), roughly(stopsAt)]).toEqual(["landed", 600, 780]);
    expect(seen.alert.title).toBe("Landing detected");
    await until(790);
    expect(state()).toMatchObject({ phase: "watching", stopsAt: null });
    expect(await flight()).toMatchObject({ status: "review", stoppedAt: stopsAt, landingAt });
    expect(stops()).toMatchObject([{ t: stopsAt, landingAt, automatic: true }]);
    expect(seen).toMatchObject({ alert: null, tracking: true });
  });

  it("runs out on deliveries that hold no usable fix", async () => {
    const { until, feed, readings, state } = await landThen(stand(200));
    await until(730);
    await feed(spoil(between(readings, 730, 790), 730, 790, () => ({ accuracyM: 200 })));
    expect(state().phase).toBe("watching");
  });

  it("runs out when the fixes stop", async () => {
    const { until, clock, recorder, state } = await landThen(stand(200));
    await until(730);
    clock.set(state().stopsAt);
    await recorder.tick();
    expect(state().phase).toBe("watching");
  });

  it("ends by itself when the balloon moves on, even without climbing", async () => {
    const { until, state, seen, stops } = await landThen(stand(135), fly(100, 400));
    await until(735);
    expect(state().phase).toBe("landed");
    await until(835);
    expect(state()).toMatchObject({ phase: "flying", stopsAt: null, landingAt: null });
    expect([seen.alert, stops()]).toEqual([null, []]);
  });

  it("goes on while the pilot walks off", async () => {
    const { until, state } = await landThen(stand(130), move(200, 1.4));
    await until(930);
    expect(state().phase).toBe("watching");
  });

  it("does not come back after Keep recording until the balloon has flown again", async () => {
    const { until, state, seen, recorder } = await landThen(
      stand(400),
      ...DRIVE,
      stand(200),
      ...HOP,
      stand(200),
    );
    await until(730);
    await recorder.keepRecording();
    await until(1600);
    expect(state()).toMatchObject({ phase: "landed", stopsAt: null });
    expect(seen.alert).toBeNull();
    await until(2130);
    expect(roughly(state().stopsAt)).toBe(2180);
  });

  it("never starts with landing detection off, though the landing is still dated", async () => {
    const { until, state, settings, recorder, flight } = await landThen(stand(400));
    await settings.update({ autoLanding: false });
    await until(1000);
    expect(state()).toMatchObject({ phase: "landed", stopsAt: null });
    await recorder.stop();
    expect(roughly((await flight()).landingAt)).toBe(600);
  });

  it("follows a drive alone, but tells of no touchdown", async () => {
    const { feed, state, seen } = await startRecorderRig();
    await feed(simulate([stand(100), ...DRIVE, stand(200)]));
    expect(state()).toMatchObject({ phase: "watching", isDrive: true });
    expect(seen.events.find(({ type }) => type === "stopped").landingAt).toBeNull();
  });

  it("follows a shallow flight at road speed", async () => {
    const { feed, flight } = await startRecorderRig();
    await feed(
      simulate([stand(200), fly(200, 600), fly(200, 400), stand(200)], { winds: steadyWind(14) }),
    );
    expect(roughly((await flight()).stoppedAt)).toBe(780);
  });

  it.each([3, 15, 25])(
    "follows a flat track at %d m/s, when nothing else is a flight",
    async (speedMs) => {
      const { feed, flight } = await startRecorderRig();
      await feed(simulate([stand(200), move(200, speedMs), stand(200)]));
      const { takeoffAt, landingAt, stoppedAt } = await flight();
      expect([takeoffAt, landingAt, stoppedAt].map(roughly)).toEqual([200, 400, 580]);
    },
  );
});

describe("the watch after an automatic stop", () => {
  it("resumes the same flight after a passenger swap, with nothing missing", async () => {
    const { until, state, flight, points, connection, flightId } = await landThen(
      stand(400),
      ...HOP,
      stand(200),
    );
    await until(1000);
    await connection.query("UPDATE flights SET notes = 'Typed in Review'", []);
    await until(1030);
    expect(state()).toMatchObject({ flightId, phase: "flying" });
    expect(await flight()).toMatchObject({ status: "recording", stoppedAt: null });
    await until(1600);
    const stored = await flight();
    expect(stored).toMatchObject({ status: "review", landings: 2, notes: "Typed in Review" });
    expect([stored.takeoffAt, stored.landingAt, stored.stoppedAt].map(roughly)).toEqual([
      200, 1400, 1580,
    ]);
    expect(await points()).toHaveLength(800);
  });

  it("outlasts the way to the launch field, farm track and road", async () => {
    const { feed, flight } = await startRecorderRig();
    const way = [stand(100), move(100, 5), stand(400), ...DRIVE, stand(400)];
    await feed(simulate([...way, ...HOP, stand(200)]));
    expect(roughly((await flight()).takeoffAt)).toBe(1400);
  });

  it("outlasts a two-hour wait after a drive alone", async () => {
    const { feed, flight } = await startRecorderRig();
    const readings = simulate([stand(100), ...DRIVE, stand(7200), ...HOP, stand(200)]);
    await feed([...between(readings, 0, 800), ...between(readings, 7500, 8300)]);
    expect(roughly((await flight()).takeoffAt)).toBe(7700);
  });

  it.each([
    ["a road journey begins", ({ until }) => until(1100)],
    ["the pilot saves or discards", ({ recorder }) => recorder.stop()],
    [
      "90 minutes pass",
      ({ recorder, clock }) => {
        clock.set(at(790 + 90 * 60));
        return recorder.tick();
      },
    ],
  ])("ends when %s, and leaves the flight as it was", async (_name, act) => {
    const rig = await landThen(stand(400), ...DRIVE);
    await rig.until(1000);
    const stored = await rig.flight();
    await act(rig);
    expect([rig.state(), rig.seen.tracking]).toEqual([null, false]);
    expect(await rig.flight()).toEqual(stored);
    expect(rig.stops()).toHaveLength(1);
  });

  it("ends when a new flight starts", async () => {
    const { until, recorder, state, flight, flightId, seen } = await landThen(stand(200));
    await until(800);
    const nextId = await recorder.start({ balloon: null, passengers: 0 });
    expect(nextId).not.toBe(flightId);
    expect(state()).toMatchObject({ flightId: nextId, phase: "waiting", latest: null });
    expect([(await flight()).status, seen.tracking]).toEqual(["review", true]);
  });

  it("ends quietly when the flight is deleted under it", async () => {
    const { until, connection, state, seen } = await landThen(stand(300));
    await until(800);
    await connection.query("DELETE FROM flights", []);
    await until(810);
    expect([state(), seen.tracking, seen.crashes]).toEqual([null, false, []]);
  });
});
