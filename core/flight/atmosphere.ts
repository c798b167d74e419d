// The ICAO standard atmosphere, which holds up to 11,000 m.
const SEA_LEVEL_HPA = 1013.25;
const SCALE_M = 44_330.77;
const EXPONENT = 5.25588;

export const standardPressureHpa = (altM: number): number =>
  SEA_LEVEL_HPA * (1 - altM / SCALE_M) ** EXPONENT;

export const pressureAltitudeM = (pressureHpa: number): number =>
  SCALE_M * (1 - (pressureHpa / SEA_LEVEL_HPA) ** (1 / EXPONENT));
