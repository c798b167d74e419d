import { liftOf, loadWith } from "@crownline/core/flight/lift";
import { HOUR_MS } from "@crownline/core/time";
import { openRecorderRig } from "../../test/stand-ins/recorderRig";
import { saveBalloon } from "./storage/balloons";
import { findLoad, saveLoad } from "./storage/loads";
import { passLoadToNextFlight } from "./waitingLoad";

const BALLOON = {
  id: "b",
  name: "Morning Star",
  registration: "",
  volumeM3: 2600,
  emptyWeightKg: 250,
  maxEnvelopeTempC: 100,
  maxTakeoffMassKg: null,
  burners: 2,
  tanks: 3,
  createdAt: 0,
};
const lift = liftOf(BALLOON, {
  ambientTempC: 15,
  pressureHpa: 1000,
  elevationM: 100,
  ceilingM: 900,
  tempAloftC: null,
});
const waitingLoad = (id, savedAt) => ({
  ...loadWith(lift, { fuelKg: 60, pilotKg: 80, passengersKg: [70] }),
  id,
  flightId: null,
  savedAt,
});

const loadOfFlightAfter = async (hours, balloon = null) => {
  const rig = await openRecorderRig();
  const { database, clock, recorder } = rig;
  passLoadToNextFlight(rig);
  const latest = waitingLoad("latest", clock.now());
  await saveLoad(database, waitingLoad("replaced", clock.now()));
  await saveLoad(database, latest);
  clock.advance(hours * HOUR_MS);
  if (balloon) await saveBalloon(database, balloon);
  const flightId = await recorder.start({ balloon, passengers: 1 });
  return { found: await findLoad(database, flightId), expected: { ...latest, flightId } };
};

test("the load saved last joins the next recording", async () => {
  const { found, expected } = await loadOfFlightAfter(10);
  expect(found).toEqual(expected);
});

test("a load joins a flight in its own balloon, and none in another", async () => {
  expect((await loadOfFlightAfter(1, BALLOON)).found).toMatchObject({ id: "latest" });
  expect((await loadOfFlightAfter(1, { ...BALLOON, id: "smaller" })).found).toBeNull();
});

test("the load of a cancelled flight does not join one days later", async () => {
  expect((await loadOfFlightAfter(50)).found).toBeNull();
});
