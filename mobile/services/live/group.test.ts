import { MINUTE_MS, SECOND_MS, toIso } from "@crownline/core/time";
import { connectPilot } from "../../../test/server/clients";
import { NOBODY, openLiveRig } from "../../../test/stand-ins/liveRig";
import { createGroup } from "./group";

let rig;
beforeEach(async () => void (rig = await openLiveRig()));
afterEach(() => rig.close());

const MEADOW = { withCrew: false, groupCode: "MEADOW" };

const joinMeadow = async (phone) => {
  await phone.takeOff(MEADOW);
  await phone.untilConnection("online");
  return phone.live.group.getState;
};

test("two phones with one code see each other, and a third with another sees nobody", async () => {
  const phones = [await rig.openPhone(), await rig.openPhone(), await rig.openPhone()];
  for (const [index, groupCode] of ["mea-dow", "MEADOW", "VALLEY"].entries()) {
    await phones[index].settings.update({ displayName: `Blue ${index}` });
    await phones[index].takeOff({ withCrew: false, groupCode });
    await phones[index].untilConnection("online");
  }
  const seen = () => phones.map(({ live }) => live.group.getState().map(({ name }) => name));
  await phones[0].tickUntil(() => seen().flat().length >= 2);
  expect(seen()).toEqual([["Blue 1"], ["Blue 0"], []]);
});

test.each([0, 20])(
  "a silent pilot is grey after 2 minutes and gone after 10, with the server %d minutes ahead",
  async (minutes) => {
    const serverClock = { now: () => rig.clock.now() + minutes * MINUTE_MS };
    const server = await rig.startServer(serverClock);
    const phone = await rig.openPhone();
    await phone.settings.update({ serverUrl: server.url });
    const group = await joinMeadow(phone);
    const heardAt = rig.clock.now();
    await (await connectPilot(server.url, MEADOW)).report(serverClock.now());
    await phone.tickUntil(() => group().length === 1);

    const staleAfter = (seconds) => {
      rig.clock.set(heardAt + seconds * SECOND_MS);
      phone.live.tick();
      return group().map(({ stale }) => stale);
    };
    expect([100, 140, 580, 620].map(staleAfter)).toEqual([[false], [true], [true], []]);
  },
);

test.each([NOBODY, { ...MEADOW, groupCode: "VALLEY" }])(
  "changing to %j clears the group",
  async (sharing) => {
    const phone = await rig.openPhone();
    const group = await joinMeadow(phone);
    await (await connectPilot(rig.server.url, MEADOW)).report(rig.clock.now());
    await phone.tickUntil(() => group().length === 1);

    await phone.live.share(sharing);
    expect(group()).toEqual([]);
  },
);

describe("trails", () => {
  const hear = (group, pilotIds, { outOfView = [], status = "flying" } = {}) => {
    const t = toIso(rig.clock.now());
    const positions = pilotIds.map((pilotId) => ({
      pilotId,
      name: pilotId,
      status,
      t,
      lat: 51,
      lon: 0,
      altM: 300,
    }));
    group.hear({ positions, outOfView }, 0);
    return group.pilots.getState();
  };

  test("stay bounded over a long flight", () => {
    const group = createGroup(rig.clock);
    for (let point = 0; point < 4000; point++) {
      rig.clock.advance(5 * SECOND_MS);
      expect(hear(group, ["a"])[0].trail.length).toBeLessThanOrEqual(360);
    }
    expect(group.pilots.getState()[0].trail.at(-1).t).toBe(rig.clock.now());
  });

  test("a repeated position changes the status alone, and other pilots stay the same object", () => {
    const group = createGroup(rig.clock);
    const [a, b] = hear(group, ["a", "b"]);
    const after = hear(group, ["a"], { status: "landed" });
    expect(after[0]).toEqual({ ...a, status: "landed" });
    expect(after[1]).toBe(b);
  });

  test("are kept while a pilot is out of view", () => {
    const group = createGroup(rig.clock);
    hear(group, ["a"]);
    expect(hear(group, [], { outOfView: ["a"] })).toEqual([]);
    rig.clock.advance(MINUTE_MS);
    expect(hear(group, ["a"])[0].trail).toHaveLength(2);
  });
});
