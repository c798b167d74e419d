import { HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from "@crownline/core/time";
import { setTimeout as sleep } from "node:timers/promises";
import { until } from "../../../test/server/clients";
import {
  CREW_ONLY,
  DESCEND,
  NOBODY,
  openLiveRig,
  roomAt,
  stand,
  TAKE_OFF,
} from "../../../test/stand-ins/liveRig";
import { createManualClock } from "../../../test/stand-ins/manualClock";
import { openRecorderRig } from "../../../test/stand-ins/recorderRig";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { findFlight } from "../storage/flights";
import { listSharesOf } from "../storage/shares";

let rig;
beforeEach(async () => void (rig = await openLiveRig()));
afterEach(() => rig.close());

const latestOf = (phone) => phone.recorder.recording.getState().latest;
const timesIn = async (crewUrl) => (await roomAt(crewUrl)).points.map(({ t }) => Date.parse(t));

const flyingPhone = async () => {
  const phone = await rig.openPhone();
  const flight = await phone.takeOff(CREW_ONLY);
  await phone.untilStatus(flight.crewUrl, "flying");
  await phone.untilConnection("online");
  return { phone, ...flight };
};

test.each(["refuse", "refusePilots", "goSilent"])(
  "a server told to %s shows as offline, and recording goes on",
  async (fault) => {
    const { phone, crewUrl } = await flyingPhone();
    rig.server[fault](true);
    await phone.record({ kind: "fly", seconds: 10, toAltM: 400 });
    await phone.untilConnection("offline");

    await phone.record({ kind: "fly", seconds: 60, toAltM: 400 });
    expect(rig.clock.now() - latestOf(phone).t).toBeLessThanOrEqual(2 * SECOND_MS);

    rig.server[fault](false);
    await phone.untilConnection("online");
    expect(await timesIn(crewUrl)).toContain(latestOf(phone).t);
  },
);

test("a silent socket is found out even when there are no fixes to send", async () => {
  const { phone } = await flyingPhone();
  rig.server.goSilent(true);
  await phone.untilConnection("offline");
  expect(phone.sentPositions()).toHaveLength(1);
});

test("after a gap only the newest point is sent, as soon as the phone has signal", async () => {
  const { phone, crewUrl } = await flyingPhone();
  const before = await timesIn(crewUrl);
  phone.online.setState(false);
  expect(phone.state()).toMatchObject({ connection: "offline", crewUrl });
  await phone.record({ kind: "fly", seconds: 300, toAltM: 500 });

  phone.online.setState(true);
  await until(() => phone.state().connection === "online");
  expect(await timesIn(crewUrl)).toEqual([...before, latestOf(phone).t]);
});

test("attempts come ever more slowly, but at least every 20 s", async () => {
  rig.server.refuse(true);
  const phone = await rig.openPhone();
  await phone.takeOff(CREW_ONLY);
  const waits = [];
  for (let attempt = 1; attempt <= 8; attempt++) {
    await until(() => phone.heard.length === attempt);
    const failedAt = rig.clock.now();
    while (phone.sockets.length === attempt) {
      rig.clock.advance(100);
      phone.live.tick();
    }
    waits.push((rig.clock.now() - failedAt) / SECOND_MS);
  }

  [2, 4, 8, 16, 20, 20, 20, 20].forEach((longest, attempt) => {
    expect(waits[attempt]).toBeLessThanOrEqual(longest);
    expect(waits[attempt]).toBeGreaterThanOrEqual(longest / 2);
  });
});

test("a point goes every 5 s while acknowledgements are late, but never a flood of them", async () => {
  const { phone, crewUrl } = await flyingPhone();
  rig.server.goSilent(true);
  // In real time too, since the server's limit counts the messages of the join.
  await sleep(SECOND_MS / 2);
  rig.clock.advance(10 * SECOND_MS);
  await phone.feed(phone.readingsFor({ kind: "fly", seconds: 10, toAltM: 400 }), phone.live.tick);
  expect(phone.sentPositions()).toHaveLength(3);
  for (let batch = 0; batch < 6; batch++) {
    await phone.record({ kind: "fly", seconds: 5, toAltM: 400 });
    phone.live.tick();
  }
  expect(phone.sentPositions()).toHaveLength(7);

  rig.server.goSilent(false);
  await until(async () => (await timesIn(crewUrl)).includes(latestOf(phone).t));
  expect(phone.sockets).toHaveLength(1);
  expect(phone.state().connection).toBe("online");
});

test("a pause of the app is not taken for a dead socket", async () => {
  const { phone } = await flyingPhone();
  await phone.record({ kind: "fly", seconds: 10, toAltM: 400 });
  phone.live.tick();
  rig.clock.advance(5 * MINUTE_MS);
  phone.live.tick();
  expect(phone.state().connection).toBe("online");
});

test("a restart in flight keeps the crew link", async () => {
  const { phone, crewUrl } = await flyingPhone();
  await phone.kill();
  const restarted = await rig.openPhone(phone);
  expect(restarted.state().crewUrl).toBe(crewUrl);

  await restarted.record({ kind: "fly", seconds: 20, toAltM: 400 });
  await restarted.tickUntil(async () => (await timesIn(crewUrl)).includes(latestOf(restarted).t));
});

describe("a landing in a valley with no signal reaches the crew", () => {
  const landUnheard = async () => {
    const flight = await flyingPhone();
    rig.server.refuse(true);
    await flight.phone.record(DESCEND, stand(150));
    return { ...flight, last: latestOf(flight.phone) };
  };

  const expectDelivery = async (phone, { flightId, crewUrl, last }) => {
    expect(phone.state().owesLastPosition).toBe(true);
    rig.server.refuse(false);
    await phone.tickUntil(() => !phone.state().owesLastPosition);
    const { landingAt } = await findFlight(phone.database, flightId);
    expect(await roomAt(crewUrl)).toMatchObject({
      status: "landed",
      statusAt: toIso(landingAt),
      points: [expect.anything(), { t: toIso(last.t), lat: expect.closeTo(last.lat, 5) }],
    });
  };

  test("after Stop, and then nothing more is sent", async () => {
    const flight = await landUnheard();
    await flight.phone.recorder.stop();
    await expectDelivery(flight.phone, flight);

    await flight.phone.kill();
    expect((await rig.openPhone(flight.phone)).sockets).toEqual([]);
  });

  test("after Stop and a restart", async () => {
    const flight = await landUnheard();
    await flight.phone.recorder.stop();
    await flight.phone.kill();
    rig.clock.advance(2 * HOUR_MS);
    await expectDelivery(await rig.openPhone(flight.phone), flight);
  });

  test("when the app died before the live link heard of the stop", async () => {
    const flight = await landUnheard();
    await flight.phone.kill();
    await (await openRecorderRig(flight.phone)).recorder.stop();
    await expectDelivery(await rig.openPhone(flight.phone), flight);
  });

  test("during the next flight, which is not shared", async () => {
    const flight = await landUnheard();
    await flight.phone.recorder.stop();
    await flight.phone.takeOff(NOBODY);
    await expectDelivery(flight.phone, flight);
  });

  test("unless the balloon has flown on by then", async () => {
    const { phone } = await landUnheard();
    await phone.record(stand(120), ...TAKE_OFF);
    phone.sent.length = 0;
    rig.server.refuse(false);
    await phone.tickUntil(() => phone.sent.some(({ type }) => type === "join"));
    await phone.untilConnection("online");
    expect(new Set(phone.sent.flatMap(({ status }) => status ?? []))).toEqual(new Set(["flying"]));
  });
});

test("a full disk does not stop sharing, is reported once, and the share is stored later", async () => {
  const sqlite = openNodeSqlite();
  let isFull = true;
  const query = (sql, values) =>
    isFull && sql.startsWith('insert into "shares"')
      ? Promise.reject(new Error("database or disk is full"))
      : sqlite.query(sql, values);
  const phone = await rig.openPhone({ connection: { ...sqlite, query } });
  const { flightId, crewUrl } = await phone.takeOff(CREW_ONLY);
  await phone.untilStatus(crewUrl, "flying");
  rig.clock.advance(MINUTE_MS);
  phone.live.tick();
  expect(await listSharesOf(phone.database, flightId)).toEqual([]);

  isFull = false;
  await phone.tickUntil(async () => (await listSharesOf(phone.database, flightId)).length === 1);
  expect(phone.seen.crashes.map(({ area }) => area)).toEqual(["live"]);
  expect(String(phone.seen.crashes[0].error)).not.toContain(phone.sent[0].writeKey);
});

test.each([20, -20])(
  "a phone whose clock is %d minutes out still shows as live",
  async (minutes) => {
    const phone = await rig.openPhone({ clock: createManualClock() });
    const errorMs = minutes * MINUTE_MS;
    const server = await rig.startServer({ now: () => phone.clock.now() - errorMs });
    await phone.settings.update({ serverUrl: server.url });
    const { crewUrl } = await phone.takeOff(CREW_ONLY);
    await phone.untilStatus(crewUrl, "flying");

    const [t] = await timesIn(crewUrl);
    expect(Math.abs(latestOf(phone).t - errorMs - t)).toBeLessThan(30 * SECOND_MS);
  },
);

test("a clock that jumps ahead in flight is measured again, and the landing still arrives", async () => {
  let errorMs = 0;
  const server = await rig.startServer({ now: () => rig.clock.now() - errorMs });
  const phone = await rig.openPhone();
  await phone.settings.update({ serverUrl: server.url });
  const { crewUrl } = await phone.takeOff(CREW_ONLY);
  await phone.untilStatus(crewUrl, "flying");

  await phone.record({ ...DESCEND, seconds: 600 }, stand(150));
  errorMs = 10 * MINUTE_MS;
  await phone.untilStatus(crewUrl, "landed");
  expect(phone.sockets).toHaveLength(2);
});
