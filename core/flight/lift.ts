import type { Balloon } from "../records/balloon";
import type { LoadFigures } from "../records/load";
import { pressureAltitudeM, standardPressureHpa } from "./atmosphere";

export const ZERO_C_IN_KELVIN = 273.15;
/** J/(kg·K) */
export const AIR_GAS_CONSTANT = 287.05;
const LAPSE_C_PER_M = 0.0065;

export const STANDARD_QNH_HPA = standardPressureHpa(0);

/** The pressure `riseM` higher on an altimeter. From QNH, a field's elevation gives its pressure. */
export const pressureAbove = (pressureHpa: number, riseM: number): number =>
  standardPressureHpa(pressureAltitudeM(pressureHpa) + riseM);

export const temperatureAbove = (tempC: number, riseM: number): number =>
  tempC - LAPSE_C_PER_M * riseM;

const grossLiftKg = (balloon: Balloon, tempC: number, pressureHpa: number): number => {
  const ambientK = tempC + ZERO_C_IN_KELVIN;
  const density = (pressureHpa * 100) / (AIR_GAS_CONSTANT * ambientK);
  return (
    balloon.volumeM3 * density * (1 - ambientK / (balloon.maxEnvelopeTempC + ZERO_C_IN_KELVIN))
  );
};

export type Air = {
  ambientTempC: number;
  /** At the field, never QNH. */
  pressureHpa: number;
} & (
  | { elevationM: null }
  /** Without a temperature aloft, the standard lapse rate gives one. */
  | { elevationM: number; ceilingM: number | null; tempAloftC: number | null }
);

const atCeiling = (balloon: Balloon, air: Air): LoadFigures["ceiling"] => {
  if (air.elevationM === null || air.ceilingM === null) return null;
  const riseM = air.ceilingM - air.elevationM;
  const tempC = air.tempAloftC ?? temperatureAbove(air.ambientTempC, riseM);
  const liftKg = grossLiftKg(balloon, tempC, pressureAbove(air.pressureHpa, riseM));
  return { altM: air.ceilingM, tempC, liftKg };
};

type Weights = Pick<LoadFigures, "fuelKg" | "pilotKg" | "passengersKg">;
type Lift = Omit<LoadFigures, keyof Weights | "occupantsKg" | "takeoffMassKg" | "payloadKg">;

/** The most that a balloon may weigh in this air, and why. */
export const liftOf = (balloon: Balloon, air: Air): Lift => {
  const liftKg = grossLiftKg(balloon, air.ambientTempC, air.pressureHpa);
  const ceiling = atCeiling(balloon, air);
  const { maxTakeoffMassKg } = balloon;
  const limitKg = Math.min(liftKg, ceiling?.liftKg ?? Infinity, maxTakeoffMassKg ?? Infinity);
  return {
    balloonId: balloon.id,
    balloonName: balloon.name,
    emptyWeightKg: balloon.emptyWeightKg,
    envelopeTempC: balloon.maxEnvelopeTempC,
    maxTakeoffMassKg,
    ambientTempC: air.ambientTempC,
    elevationM: air.elevationM,
    pressureHpa: air.pressureHpa,
    liftKg,
    ceiling,
    limit: limitKg === maxTakeoffMassKg ? "takeoffMass" : limitKg === liftKg ? "field" : "ceiling",
    limitKg,
  };
};

export const loadWith = (lift: Lift, weights: Weights): LoadFigures => {
  const occupantsKg = weights.passengersKg.reduce((sum, each) => sum + each, weights.pilotKg);
  const takeoffMassKg = lift.emptyWeightKg + weights.fuelKg + occupantsKg;
  return {
    ...lift,
    ...weights,
    occupantsKg,
    takeoffMassKg,
    payloadKg: lift.limitKg - takeoffMassKg,
  };
};
