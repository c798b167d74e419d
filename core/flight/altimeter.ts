import { SECOND_MS } from "../time";
import { median } from "./series";
import type { Fix, TrackPoint } from "./track";
import { readVariometer, type Variometer } from "./variometer";

const CALIBRATION = { fixes: 30, goodAccuracyM: 15 };
/** GPS altitude that changes faster than this is held until it has lasted. */
const GPS_JUMP = { slackM: 10, rateMs: 10 };
/** A barometer that comes back this far from the altitude shown is wrong. */
const WORST_DISAGREEMENT_M = 150;
/** How fast the step between two sources is worked off: too slowly to pass for a take-off. */
const EASE_MS = { toBarometer: 0.25, toGps: 0.02 };
/** Vertical speed stays on show through a doubt as short as a press on the screen. */
const V_SPEED_HELD_MS = 10 * SECOND_MS;

export type Altimeter = {
  variometer: Variometer;
  /** GPS minus pressure altitude at the most accurate fixes so far. Null once calibrated. */
  samples: { offsetM: number; accuracyM: number }[] | null;
  offsetM: number | null;
  gps: { t: number; altM: number } | null;
  barometerAt: number | null;
  /** What is added to each source, so that changing between them leaves no step. */
  gpsStepM: number;
  barometerStepM: number;
};

export type Altitude = Pick<TrackPoint, "altM" | "gpsAltM" | "baroAltM" | "vSpeedMs">;

export const newAltimeter = (): Altimeter => ({
  variometer: { heights: [], gpsAltAtLastChangeM: 0 },
  samples: [],
  offsetM: null,
  gps: null,
  barometerAt: null,
  gpsStepM: 0,
  barometerStepM: 0,
});

const shrink = (value: number, by: number) => Math.sign(value) * Math.max(0, Math.abs(value) - by);

const steadyGpsAltM = (altimeter: Altimeter, { t, altM }: Fix) => {
  const { gps } = altimeter;
  if (altM !== null && Number.isFinite(altM)) {
    const jumped =
      gps &&
      Math.abs(altM - gps.altM) > GPS_JUMP.slackM + (GPS_JUMP.rateMs * (t - gps.t)) / SECOND_MS;
    if (!jumped) altimeter.gps = { t, altM };
  }
  return altimeter.gps?.altM ?? null;
};

const calibrate = (altimeter: Altimeter, offsetM: number, accuracyM: number) => {
  if (!altimeter.samples) return;
  const best = [...altimeter.samples, { offsetM, accuracyM }]
    .sort((a, b) => a.accuracyM - b.accuracyM)
    .slice(0, CALIBRATION.fixes);
  const good = best.filter((sample) => sample.accuracyM <= CALIBRATION.goodAccuracyM);
  altimeter.offsetM = median((good.length > 0 ? good : best).map((sample) => sample.offsetM));
  altimeter.samples = good.length < CALIBRATION.fixes ? best : null;
};

/** The altitude at a fix that follows the point `last`. Null until GPS has given one. */
export const readAltimeter = (
  altimeter: Altimeter,
  fix: Fix,
  pressureHpa: number | null,
  last: TrackPoint | undefined,
): Altitude | null => {
  const gpsAltM = steadyGpsAltM(altimeter, fix);
  if (gpsAltM === null) return null;
  const seconds = (fix.t - (last?.t ?? fix.t)) / SECOND_MS;
  altimeter.gpsStepM = shrink(altimeter.gpsStepM, EASE_MS.toGps * seconds);
  altimeter.barometerStepM = shrink(altimeter.barometerStepM, EASE_MS.toBarometer * seconds);
  const byGpsM = gpsAltM + altimeter.gpsStepM;

  const wasByGps = last?.baroAltM === null;
  const reading = readVariometer(altimeter.variometer, fix.t, pressureHpa, gpsAltM, !wasByGps);
  if (reading && gpsAltM === fix.altM)
    calibrate(altimeter, gpsAltM - reading.pressureAltM, fix.accuracyM);
  if (reading && altimeter.offsetM !== null) {
    const baroAltM = reading.pressureAltM + altimeter.offsetM;
    const stepM = wasByGps ? byGpsM - baroAltM : altimeter.barometerStepM;
    if (Math.abs(stepM) <= WORST_DISAGREEMENT_M) {
      const altM = baroAltM + stepM;
      altimeter.barometerAt = fix.t;
      altimeter.barometerStepM = stepM;
      altimeter.gpsStepM = altM - gpsAltM;
      return { altM, gpsAltM, baroAltM, vSpeedMs: reading.vSpeedMs };
    }
  }
  const isBrief = fix.t - (altimeter.barometerAt ?? -Infinity) <= V_SPEED_HELD_MS;
  return {
    altM: byGpsM,
    gpsAltM,
    baroAltM: null,
    vSpeedMs: isBrief ? (last?.vSpeedMs ?? null) : null,
  };
};
