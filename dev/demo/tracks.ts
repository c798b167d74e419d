import { bearingDeg, distanceM } from "@crownline/core/flight/geo";
import type { TrackPoint } from "@crownline/core/flight/track";
import { type FlightPlan, type Leg, simulateFlight } from "../simulator/flight";
import { seededRandom } from "../simulator/random";

const LEG_SECONDS = 30;
const LOG_SECONDS = 2;
const LAYER_M = 25;
export const GROUND_SECONDS = 240;

/** A recording that starts at time 0: a wait, two or three climbs through veering winds, a wait. */
export const demoTrack = (launch: FlightPlan["launch"], seed: number): TrackPoint[] => {
  const { uniform } = seededRandom(seed);
  const between = (low: number, high: number) => low + (high - low) * uniform();

  const ceilingM = between(280, 620);
  const [surfaceDeg, veerDeg, surfaceMs] = [between(0, 360), between(-60, 130), between(1.6, 3.2)];
  const winds = Array.from({ length: Math.ceil(ceilingM / LAYER_M) }, (_, layer) => {
    const height = (layer * LAYER_M) / ceilingM;
    return {
      fromAltM: launch.altM + layer * LAYER_M,
      towardsDeg: surfaceDeg + (veerDeg + Math.sign(veerDeg) * 40) * height,
      speedMs: surfaceMs + 1.8 * height,
    };
  });

  const [climbs, phase] = [between(1.4, 3), between(0, 2 * Math.PI)];
  const legCount = Math.round((between(38, 95) * 60) / LEG_SECONDS);
  const aloft = Array.from({ length: legCount }, (_, leg): Leg => {
    const done = (leg + 1) / legCount;
    const swell = 0.62 + 0.38 * Math.sin(2 * Math.PI * climbs * done + phase);
    const toAltM = launch.altM + ceilingM * swell * Math.abs(Math.sin(Math.PI * done)) ** 0.8;
    return { kind: "fly", seconds: LEG_SECONDS, toAltM };
  });
  const wait: Leg = { kind: "stand", seconds: GROUND_SECONDS };

  return simulateFlight({
    startAt: 0,
    launch,
    winds,
    legs: [wait, ...aloft, wait],
    seed,
    gpsNoiseM: 0.3,
  })
    .filter((_, second) => (second + 1) % LOG_SECONDS === 0)
    .map((reading, index, logged) => {
      const { t, lat, lon, altM, accuracyM } = reading;
      const previous = logged[index - 1] ?? reading;
      return {
        t,
        lat,
        lon,
        altM,
        gpsAltM: altM,
        baroAltM: altM,
        accuracyM,
        speedMs: distanceM(previous, reading) / LOG_SECONDS,
        headingDeg: bearingDeg(previous, reading),
        vSpeedMs: (altM - previous.altM) / LOG_SECONDS,
      };
    });
};
