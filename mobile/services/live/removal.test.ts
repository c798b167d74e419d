import { CREW_ONLY, DESCEND, openLiveRig, roomAt, stand } from "../../../test/stand-ins/liveRig";
import { deleteFlight, findFlight } from "../storage/flights";
import { listSharesOf } from "../storage/shares";
import { flights } from "../storage/tables/flights";

let rig;
beforeEach(async () => void (rig = await openLiveRig()));
afterEach(() => rig.close());

const shareAFlight = async (phone) => {
  const flight = await phone.takeOff(CREW_ONLY);
  await phone.recorder.stop();
  await phone.tickUntil(() => !phone.state().owesLastPosition);
  return flight;
};

const expectRemoval = async (phone, { flightId, crewUrl }) => {
  await phone.tickUntil(async () => (await listSharesOf(phone.database, flightId)).length === 0);
  expect(await roomAt(crewUrl)).toMatchObject({ code: "room_removed" });
};

test("a track is removed from the server that it was sent to, days later", async () => {
  const before = await rig.openPhone();
  const flight = await shareAFlight(before);
  await before.settings.update({ serverUrl: (await rig.startServer()).url });
  await before.kill();

  const phone = await rig.openPhone(before);
  expect(await phone.live.isOnServer(flight.flightId)).toBe(true);
  await phone.live.removeFromServer(flight.flightId);
  expect(await phone.live.isOnServer(flight.flightId)).toBe(false);
  await expectRemoval(phone, flight);
  expect((await findFlight(phone.database, flight.flightId)).liveRoomId).toBeNull();
});

test("a hotspot's sign-in page is not taken for a removal", async () => {
  const phone = await rig.openPhone();
  const flight = await shareAFlight(phone);
  const hotspot = jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(new Response("Sign in"));
  await phone.live.removeFromServer(flight.flightId);
  await expectRemoval(phone, flight).finally(() => hotspot.mockRestore());
});

test("removing in flight ends sharing, and sharing again makes a new link", async () => {
  const phone = await rig.openPhone();
  const flight = await phone.takeOff(CREW_ONLY);
  await phone.untilStatus(flight.crewUrl, "flying");
  await phone.live.removeFromServer(flight.flightId);
  expect(phone.state()).toMatchObject({ connection: "off", withCrew: false, crewUrl: null });
  await expectRemoval(phone, flight);

  await phone.live.share(CREW_ONLY);
  expect(phone.state().crewUrl).not.toBe(flight.crewUrl);
  await phone.untilStatus(phone.state().crewUrl, "flying");
});

test("a flight deleted without signal is removed after a restart, and its landing never sent", async () => {
  const before = await rig.openPhone();
  const flight = await before.takeOff(CREW_ONLY);
  await before.untilStatus(flight.crewUrl, "flying");
  rig.server.refuse(true);
  await before.record(DESCEND, stand(150));
  await before.recorder.stop();
  await deleteFlight(before.database, flight.flightId);
  await before.kill();

  const phone = await rig.openPhone(before);
  const returnsAt = rig.clock.now() + 5000;
  await phone.tickUntil(() => rig.clock.now() >= returnsAt);
  rig.server.refuse(false);
  await expectRemoval(phone, flight);
  expect(phone.sockets).toEqual([]);
});

test("when all flights are replaced, only those that did not come back are removed", async () => {
  const phone = await rig.openPhone();
  const [kept, lost] = [await shareAFlight(phone), await shareAFlight(phone)];
  const backedUp = await findFlight(phone.database, kept.flightId);
  await phone.database.transaction(async (orm) => {
    await orm.delete(flights);
    await orm.insert(flights).values(backedUp);
  });

  await expectRemoval(phone, lost);
  expect((await roomAt(kept.crewUrl)).points).toHaveLength(1);
  expect(await phone.live.isOnServer(kept.flightId)).toBe(true);
});
