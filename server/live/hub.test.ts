import { newFlightKeys, until } from "../../test/server/clients";
import { createMemoryRooms } from "../../test/stand-ins/memoryRoomStore";
import { createHub } from "./hub";

test("a flight removed while its group is being read does not come back", async () => {
  const [removed, kept, own] = [newFlightKeys(), newFlightKeys(), newFlightKeys()];
  const rooms = createMemoryRooms()();
  const readGroup = async (groupId, since) => {
    const writes = await rooms.readGroup(groupId, since);
    await hub.remove(removed.roomId);
    return writes;
  };
  const hub = createHub({ store: { ...rooms, readGroup }, clock: Date, log: console });
  const audience = { forCrew: true, groupId: "meadow" };
  const point = { kind: "pos", name: "", t: Date.now(), lat: 0, lon: 0, altM: 0, vSpeedMs: 0 };
  for (const { roomId } of [removed, kept]) await hub.commit({ ...point, ...audience, roomId });

  const heard = [];
  hub.addPilot({ ...audience, ...own }, { send: (text) => heard.push(JSON.parse(text)) });
  const { positions } = await until(() => heard[0]).finally(hub.close);
  expect(positions).toMatchObject([{ pilotId: kept.pilotId }]);
});
