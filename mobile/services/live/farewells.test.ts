import { DAY_MS, toIso } from "@crownline/core/time";
import { toFix } from "@crownline/dev/simulator/flight";
import {
  CREW_ONLY,
  DESCEND,
  NOBODY,
  openLiveRig,
  roomAt,
  stand,
  TAKE_OFF,
} from "../../../test/stand-ins/liveRig";
import { findFlight } from "../storage/flights";
import { listSharesOf } from "../storage/shares";

let rig;
beforeEach(async () => void (rig = await openLiveRig()));
afterEach(() => rig.close());

const flyingPhone = async (sharing = CREW_ONLY) => {
  const phone = await rig.openPhone();
  const flight = await phone.takeOff(sharing);
  await phone.tickUntil(() => phone.heard.some(({ of }) => of === "status"));
  return { phone, ...flight };
};

const untilAllIsSaid = (phone, flightId) =>
  phone.tickUntil(async () => {
    const [{ stage, farewells }] = await listSharesOf(phone.database, flightId);
    return stage === "resting" && farewells.length === 0;
  });

test("a phone that died in the air reports no landing when it is next opened", async () => {
  const { phone, flightId, crewUrl } = await flyingPhone();
  await phone.kill();
  rig.clock.advance(DAY_MS);
  await untilAllIsSaid(await rig.openPhone(phone), flightId);

  expect((await roomAt(crewUrl)).status).toBe("ended");
});

test("arriving at the launch field by road is no landing", async () => {
  const phone = await rig.openPhone();
  const flightId = await phone.recorder.start({ balloon: null, passengers: 0 });
  const drive = { kind: "move", seconds: 240, towardsDeg: 200, speedMs: 20, toAltM: 100 };
  await phone.record(stand(30), drive, stand(150));
  expect(phone.recorder.recording.getState().phase).toBe("landed");
  await phone.live.share(CREW_ONLY);
  await phone.untilStatus(phone.state().crewUrl, "waiting");
  await phone.record(stand(90));
  await untilAllIsSaid(phone, flightId);

  expect(phone.sent.map(({ status }) => status)).not.toContain("landed");
});

test("fixes that come in one late batch give the landing place, and nothing after the stop", async () => {
  const { phone, flightId, crewUrl } = await flyingPhone();
  const readings = phone.readingsFor(DESCEND, stand(300));
  readings.forEach(phone.sense);
  await phone.recorder.deliver(readings.map(toFix));
  await untilAllIsSaid(phone, flightId);

  const { landingAt, stoppedAt } = await findFlight(phone.database, flightId);
  const { status, points } = await roomAt(crewUrl);
  expect(status).toBe("landed");
  expect(Date.parse(points.at(-1).t)).toBeGreaterThan(landingAt);
  expect(Date.parse(points.at(-1).t)).toBeLessThanOrEqual(stoppedAt);
});

test("turning sharing off after the landing leaves the crew with the landing", async () => {
  const { phone, flightId, crewUrl } = await flyingPhone();
  await phone.record(DESCEND, stand(150));
  await phone.recorder.keepRecording();
  await phone.untilStatus(crewUrl, "landed");
  await phone.live.share(NOBODY);
  await untilAllIsSaid(phone, flightId);

  const { landingAt } = phone.recorder.recording.getState();
  expect(await roomAt(crewUrl)).toMatchObject({ status: "landed", statusAt: toIso(landingAt) });
});

describe("a group that is left after an automatic stop", () => {
  const leaveUnheard = async () => {
    const flight = await flyingPhone({ withCrew: true, groupCode: "MEADOW" });
    rig.server.refuse(true);
    await flight.phone.untilConnection("offline");
    await flight.phone.record(DESCEND, stand(240));
    await flight.phone.live.share(CREW_ONLY);
    flight.phone.sent.length = 0;
    rig.server.refuse(false);
    return flight;
  };
  const groupsJoinedBy = ({ sent }) => sent.flatMap(({ groupCode }) => groupCode || []);

  test("is not sent the landing that the crew is still owed", async () => {
    const { phone, crewUrl } = await leaveUnheard();
    await phone.untilStatus(crewUrl, "landed");

    expect((await roomAt(crewUrl)).points).toHaveLength(2);
    expect(groupsJoinedBy(phone)).toEqual([]);
    expect(phone.state().connection).toBe("off");
  });

  test("does not see the balloon fly on", async () => {
    const { phone, crewUrl } = await leaveUnheard();
    await phone.untilStatus(crewUrl, "landed");
    phone.sent.length = 0;
    await phone.record(...TAKE_OFF);
    await phone.untilStatus(crewUrl, "flying");

    expect(groupsJoinedBy(phone)).toEqual([]);
  });
});
