import { BAND_COLOURS } from "@crownline/core/flight/bands";
import { travel } from "@crownline/core/flight/geo";
import { type Leg, simulateFlight } from "@crownline/dev/simulator/flight";
import { createStore } from "zustand/vanilla";
import { openRecorderRig } from "../../../test/stand-ins/recorderRig";
import type { GroupPilot } from "../live/types";
import { STALE_COLOUR } from "./groupFlights";
import type { Scene } from "./scene";
import { createSceneFeed } from "./sceneFeed";

const LAUNCH = { lat: 47.1, lon: 15.2, altM: 20 };
const WINDS = [0, 100, 200, 300].map((fromAltM) => ({
  fromAltM,
  towardsDeg: 30 + fromAltM / 5,
  speedMs: 4,
}));
const STAND: Leg = { kind: "stand", seconds: 60 };
const CLIMB: Leg = { kind: "fly", seconds: 330, toAltM: 350 };

const startFlight = async () => {
  const rig = await openRecorderRig();
  const group = createStore<readonly GroupPilot[]>(() => []);
  await rig.recorder.start({ balloon: null, passengers: 0 });
  const openMap = () => {
    const feed = createSceneFeed({ ...rig, live: { group } }, 100);
    feed.connect();
    const look = async () => {
      await new Promise(setImmediate);
      return feed.scene.getState();
    };
    return { ...feed, look };
  };
  const plan = (legs: Leg[], startAt = rig.clock.now()) =>
    simulateFlight({ startAt, launch: LAUNCH, winds: WINDS, legs });
  const blueTwo: GroupPilot = {
    pilotId: "blue",
    name: "Blue Two",
    status: "flying",
    stale: false,
    trail: plan([CLIMB], rig.clock.now() - 330_000),
  };
  return { rig, group, openMap, plan, blueTwo };
};

const coloursAt = ({ lineBatches }: Scene, level: string) => [
  ...new Set(
    lineBatches
      .flatMap(({ lines }) => lines)
      .filter((line) => line.level === level)
      .map(({ colour }) => colour),
  ),
];

test("a map opened in mid-flight shows the same as one open all along", async () => {
  const { rig, openMap, plan } = await startFlight();
  const readings = plan([STAND, CLIMB]);
  const allAlong = openMap();
  await rig.feed(readings.slice(0, 200));
  const late = openMap();
  await rig.feed(readings.slice(200));

  const scene = await allAlong.look();
  expect(coloursAt(scene, "track")).toEqual(BAND_COLOURS.slice(0, 4));
  expect(scene.bands.map(({ wind }) => wind?.towardsDeg)).toEqual(
    [90, 70, 50, 30].map((degrees) => expect.closeTo(degrees, -1)),
  );
  expect(scene.marks).toHaveLength(3);
  expect(await late.look()).toEqual(scene);
});

test("a walk across the launch field is no wind and has no projection", async () => {
  const { rig, openMap, plan } = await startFlight();
  const map = openMap();
  await rig.feed(plan([STAND, { kind: "move", seconds: 90, towardsDeg: 200, speedMs: 1.2 }]));
  expect(await map.look()).toMatchObject({ bands: [{ band: 0, wind: null }], marks: [] });
});

test("before take-off an airborne pilot's winds fill the table and steer to a target", async () => {
  const { rig, group, openMap, plan, blueTwo } = await startFlight();
  const map = openMap();
  await rig.feed(plan([STAND]));
  group.setState([blueTwo], true);
  map.aimAt(travel(LAUNCH, 72, 3000));
  const scene = await map.look();
  expect(scene.bands.map(({ wind }) => wind?.measuredBy)).toEqual(Array(4).fill("Blue Two"));
  expect(scene.steering?.closest?.wind.fromAltM).toBe(200);

  group.setState([{ ...blueTwo, status: "landed" }], true);
  expect((await map.look()).steering?.closest).toBeNull();
});

test("another pilot's track is coloured, grey while they are silent, and leaves with them", async () => {
  const { group, openMap, blueTwo } = await startFlight();
  const map = openMap();
  const coloursWith = async (...pilots: GroupPilot[]) => {
    group.setState(pilots, true);
    return coloursAt(await map.look(), "group");
  };
  expect(await coloursWith({ ...blueTwo, stale: true })).toEqual([STALE_COLOUR]);
  expect(await coloursWith(blueTwo)).toEqual(BAND_COLOURS.slice(0, 4));
  expect(await coloursWith()).toEqual([]);
});

test("a crowd's tracks keep their colours, lose their outlines, and are not drawn again", async () => {
  const { group, openMap, blueTwo } = await startFlight();
  const map = openMap();
  const crowd = Array.from({ length: 25 }, (_, index) => ({ ...blueTwo, pilotId: `${index}` }));
  group.setState(crowd, true);
  const scene = await map.look();
  expect(coloursAt(scene, "group")).toEqual(BAND_COLOURS.slice(0, 4));
  expect(coloursAt(scene, "groupOutline")).toEqual([]);

  group.setState(crowd.slice(0, 24), true);
  expect((await map.look()).lineBatches[0]).toBe(scene.lineBatches[0]);
  group.setState(crowd.slice(0, 2), true);
  expect(coloursAt(await map.look(), "groupOutline")).toHaveLength(1);
});

test("there is no projection from a fix that has grown old", async () => {
  const { rig, openMap, plan } = await startFlight();
  const map = openMap();
  await rig.feed(plan([STAND, CLIMB]));
  rig.clock.advance(20_000);
  await rig.recorder.tick();
  expect(await map.look()).toMatchObject({ recording: { phase: "flying" }, marks: [] });
});

test("nothing is drawn in the background, and nothing is missing on return", async () => {
  const { rig, group, openMap, plan, blueTwo } = await startFlight();
  const map = openMap();
  const before = await map.look();
  rig.inFront.setState(false);
  await rig.feed(plan([STAND, CLIMB]));
  group.setState([blueTwo], true);
  expect(await map.look()).toBe(before);

  rig.inFront.setState(true);
  expect(coloursAt(await map.look(), "track")).toHaveLength(4);
  expect(await map.look()).toEqual(await openMap().look());
});
