import { simulateFlight } from "../../../dev/simulator/flight";
import { openRecorderRig } from "../../../test/stand-ins/recorderRig";
import { findFlight } from "../storage/flights";
import { loadPoints } from "../storage/trackPoints";
import { removeFlight, saveToLogbook } from "./settleFlight";

const HOP = [
  { kind: "stand", seconds: 60 },
  { kind: "fly", seconds: 150, toAltM: 250 },
  { kind: "fly", seconds: 150, toAltM: 50 },
  { kind: "stand", seconds: 240 },
];
const HOP_SECONDS = 600;

const recordTwoHops = async (seconds) => {
  const rig = await openRecorderRig();
  const id = await rig.recorder.start({ balloon: null, passengers: 0 });
  const readings = simulateFlight({
    startAt: rig.clock.now(),
    launch: { lat: 52.63, lon: -0.7, altM: 50 },
    winds: [{ fromAltM: 0, towardsDeg: 40, speedMs: 4 }],
    legs: [...HOP, ...HOP],
  });
  await rig.feed(readings.slice(0, seconds));
  const live = { removeFromServer: jest.fn(async () => undefined) };
  return { ...rig, live, id, feedTheRest: () => rig.feed(readings.slice(seconds)) };
};

test("a flight saved during the watch stays as saved when the balloon flies again", async () => {
  const rig = await recordTwoHops(HOP_SECONDS);
  expect(rig.recorder.recording.getState().phase).toBe("watching");
  await saveToLogbook(rig, rig.id, { site: "Showground", landings: 3 });
  const saved = await findFlight(rig.database, rig.id);
  await rig.feedTheRest();
  expect(saved).toMatchObject({ status: "saved", site: "Showground", landings: 3 });
  expect(await findFlight(rig.database, rig.id)).toEqual(saved);
  expect(rig.seen.tracking).toBe(false);
});

test("discarding during the watch ends it, and removes the flight here and on the server", async () => {
  const rig = await recordTwoHops(HOP_SECONDS);
  await removeFlight(rig, rig.id);
  await rig.feedTheRest();
  expect(rig.live.removeFromServer).toHaveBeenCalledWith(rig.id);
  expect(await findFlight(rig.database, rig.id)).toBeNull();
  expect(await loadPoints(rig.database, rig.id)).toEqual([]);
  expect(rig.seen).toMatchObject({ tracking: false, crashes: [] });
});

test("a flight in the air can be neither saved nor deleted", async () => {
  const rig = await recordTwoHops(200);
  await expect(saveToLogbook(rig, rig.id, {})).rejects.toThrow("being recorded");
  await expect(removeFlight(rig, rig.id)).rejects.toThrow("being recorded");
  expect(rig.live.removeFromServer).not.toHaveBeenCalled();
  expect(rig.recorder.recording.getState().phase).toBe("flying");
});

test("deleting an older flight leaves the recording alone", async () => {
  const rig = await recordTwoHops(HOP_SECONDS);
  const next = await rig.recorder.start({ balloon: null, passengers: 0 });
  await removeFlight(rig, rig.id);
  expect(rig.recorder.recording.getState().flightId).toBe(next);
});
