import { toIso } from "@crownline/core/time";
import { connectCrew } from "../../../test/server/clients";
import {
  CREW_ONLY,
  DESCEND,
  NOBODY,
  openLiveRig,
  roomAt,
  stand,
  TAKE_OFF,
} from "../../../test/stand-ins/liveRig";
import { findFlight, updateFlight } from "../storage/flights";

let rig;
beforeEach(async () => void (rig = await openLiveRig()));
afterEach(() => rig.close());

test("with sharing off, a whole flight opens no socket", async () => {
  const phone = await rig.openPhone();
  const { flightId } = await phone.takeOff(NOBODY);
  await phone.feed(phone.readingsFor(DESCEND, stand(240)), phone.live.tick);
  await phone.recorder.stop();
  phone.live.tick();

  expect(phone.sockets).toEqual([]);
  expect(phone.state()).toMatchObject({ connection: "off", crewUrl: null });
  expect(await phone.live.isOnServer(flightId)).toBe(false);
  expect(await findFlight(phone.database, flightId)).toMatchObject({
    liveRoomId: null,
    groupCode: null,
  });
});

test("the crew gets the position, status and band height, and is counted", async () => {
  const phone = await rig.openPhone();
  const { flightId, crewUrl } = await phone.takeOff({ withCrew: true, groupCode: "long-leat 26" });
  await phone.untilStatus(crewUrl, "flying");

  const { latest, takeoffAt } = phone.recorder.recording.getState();
  const { lat, lon, altM, vSpeedMs } = latest;
  const room = await roomAt(crewUrl);
  expect(room.statusAt).toBe(toIso(takeoffAt));
  expect(room.points).toEqual([
    {
      t: toIso(latest.t),
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
      altM: expect.closeTo(altM, 0),
      vSpeedMs: expect.closeTo(vSpeedMs, 1),
    },
  ]);
  const { liveRoomId, groupCode } = await findFlight(phone.database, flightId);
  expect([crewUrl, groupCode]).toEqual([`${rig.server.url}/f/${liveRoomId}`, "LONGLEAT26"]);

  const crew = await connectCrew(rig.server.url, liveRoomId);
  await phone.settings.update({ bandHeightM: 50 });
  await phone.tickUntil(() => crew.all("bands").length > 0 && phone.state().watchers === 1);
  expect((await roomAt(crewUrl)).bandHeightM).toBe(50);
});

test.each([
  ["Blue Two", "Morning Star", "Blue Two"],
  ["  ", "Morning Star", "Morning Star"],
  ["", "", "Balloon"],
  ["", "M".repeat(60), "M".repeat(40)],
])("display name %j and balloon %j are sent as %j", async (displayName, balloonName, name) => {
  const phone = await rig.openPhone();
  await phone.settings.update({ displayName });
  const { flightId } = await phone.takeOff(NOBODY);
  await updateFlight(phone.database, flightId, { balloonName });
  await phone.live.share(CREW_ONLY);
  await phone.untilStatus(phone.state().crewUrl, "flying");

  expect((await roomAt(phone.state().crewUrl)).name).toBe(name);
});

test("turned off in flight, it says so without a position; turned on, the link lives again", async () => {
  const phone = await rig.openPhone();
  const { crewUrl } = await phone.takeOff(CREW_ONLY);
  await phone.untilStatus(crewUrl, "flying");

  await phone.live.share(NOBODY);
  await phone.record({ kind: "fly", seconds: 60, toAltM: 450 });
  await phone.untilStatus(crewUrl, "ended");
  expect(phone.state()).toMatchObject({ connection: "off", crewUrl: null });
  expect(phone.sentPositions()).toHaveLength(1);

  await phone.live.share(CREW_ONLY);
  await phone.untilStatus(crewUrl, "flying");
  expect(phone.state().crewUrl).toBe(crewUrl);
  expect((await roomAt(crewUrl)).points).toHaveLength(2);
});

test("a crew that is shut out sees nothing of what the group still gets", async () => {
  const phone = await rig.openPhone();
  const { crewUrl } = await phone.takeOff({ withCrew: true, groupCode: "MEADOW" });
  await phone.untilStatus(crewUrl, "flying");

  await phone.live.share({ withCrew: false, groupCode: "MEADOW" });
  await phone.record(DESCEND, stand(240));
  await phone.tickUntil(() => {
    const landed = phone.sent.find(({ status }) => status === "landed");
    return landed && phone.heard.some(({ of, t }) => of === "status" && t === landed.t);
  });

  expect(phone.sentPositions().length).toBeGreaterThan(1);
  expect(await roomAt(crewUrl)).toMatchObject({ status: "ended", points: [expect.anything()] });
});

test("a stop in mid-air is not reported as a landing", async () => {
  const phone = await rig.openPhone();
  const { crewUrl } = await phone.takeOff(CREW_ONLY);
  await phone.recorder.stop();
  await phone.untilStatus(crewUrl, "ended");

  expect(phone.sent.map(({ status }) => status)).not.toContain("landed");
});

test.each([false, true])(
  "an automatic stop ends sharing, and flying on brings the same link alive (restarted: %s)",
  async (isRestarted) => {
    let phone = await rig.openPhone();
    const { crewUrl } = await phone.takeOff(CREW_ONLY);
    await phone.record(DESCEND, stand(240));
    await phone.tickUntil(() => !phone.state().owesLastPosition);
    expect((await roomAt(crewUrl)).status).toBe("landed");
    if (isRestarted) {
      await phone.kill();
      phone = await rig.openPhone(phone);
    }

    const sentBefore = phone.sent.length;
    await phone.feed(phone.readingsFor(stand(120)), phone.live.tick);
    expect(phone.sent).toHaveLength(sentBefore);
    expect(phone.state().connection).toBe("off");

    await phone.record(...TAKE_OFF);
    await phone.untilStatus(crewUrl, "flying");
    expect(phone.state().crewUrl).toBe(crewUrl);
  },
);

test("a flight keeps its server until sharing is turned off and on", async () => {
  const other = await rig.startServer();
  const phone = await rig.openPhone();
  const { crewUrl } = await phone.takeOff(CREW_ONLY);
  await phone.untilStatus(crewUrl, "flying");

  await phone.settings.update({ serverUrl: other.url });
  await phone.live.share({ withCrew: true, groupCode: "MEADOW" });
  expect(phone.state().crewUrl).toBe(crewUrl);

  await phone.live.share(NOBODY);
  await phone.live.share(CREW_ONLY);
  expect(phone.state().crewUrl).toContain(other.url);
  await phone.untilStatus(phone.state().crewUrl, "flying");
  await phone.untilStatus(crewUrl, "ended");
});
