import {
  type Air,
  liftOf,
  loadWith,
  pressureAbove,
  STANDARD_QNH_HPA,
} from "@crownline/core/flight/lift";
import type { Balloon } from "@crownline/core/records/balloon";
import { BLANK_LOAD_DRAFT, type LoadDraft, type LoadFigures } from "@crownline/core/records/load";
import { type InferType, type Schema, ValidationError } from "yup";
import type { loadRules } from "./loadRules";

type Rules = ReturnType<typeof loadRules>;

/** In the form's order. */
export const FIELD_LABELS = {
  balloonId: "Balloon",
  elevationM: "Field elevation",
  ambientTempC: "Temperature",
  qnhHpa: "QNH",
  fieldPressureHpa: "Pressure at the field",
  fuelKg: "Fuel",
  pilotKg: "Pilot",
  passengers: "Passenger weights",
  ceilingM: "Ceiling",
  tempAloftC: "Air aloft",
} satisfies Partial<Record<keyof LoadDraft, string>>;

/** The first field that stands in the way of a result. */
type Gap = { label: string; message: string; empty: boolean };

const check = <Valid>(rules: Schema<Valid>, draft: LoadDraft): { valid: Valid } | { gap: Gap } => {
  try {
    return { valid: rules.validateSync(draft, { abortEarly: false, disableStackTrace: true }) };
  } catch (error) {
    const faults = ValidationError.isError(error) ? error.inner : [];
    for (const [name, label] of Object.entries(FIELD_LABELS)) {
      const fault = faults.find(({ path }) => path?.startsWith(name));
      if (fault)
        return { gap: { label, message: fault.message, empty: fault.params?.value === null } };
    }
    throw error;
  }
};

const airOf = (fields: InferType<Rules["air"]>): Air => {
  const { elevationM, pressureKind, qnhHpa, fieldPressureHpa } = fields;
  if (elevationM === null) return { ...fields, elevationM, pressureHpa: fieldPressureHpa };
  const pressureHpa =
    pressureKind === "field"
      ? fieldPressureHpa
      : pressureAbove(qnhHpa ?? STANDARD_QNH_HPA, elevationM);
  return { ...fields, elevationM, pressureHpa };
};

/** About the lowest in weather that balloons fly in. */
const LOW_QNH_HPA = 985;

/** The pressure at the field if an empty QNH is in fact low, or a field pressure is in fact the QNH. */
const fearedPressureHpa = (fields: InferType<Rules["air"]>): number | null => {
  const { elevationM, pressureKind, qnhHpa, fieldPressureHpa } = fields;
  if (elevationM === null) return null;
  if (pressureKind === "qnh")
    return qnhHpa === null ? pressureAbove(LOW_QNH_HPA, elevationM) : null;
  return fieldPressureHpa >= LOW_QNH_HPA ? pressureAbove(fieldPressureHpa, elevationM) : null;
};

export type Reckoning = { liftKg?: number } & (
  | { load: null; gap: Gap }
  /** `restsOn` is the kind of pressure that is unsure, if the margin depends on it. */
  | { load: LoadFigures; restsOn: LoadDraft["pressureKind"] | null }
);

/** As much of the result as the draft allows. There is no margin until every field is sound. */
export const reckon = (draft: LoadDraft, rules: Rules, balloons: readonly Balloon[]): Reckoning => {
  const balloon = balloons.find(({ id }) => id === draft.balloonId);
  if (!balloon) {
    return { load: null, gap: { label: "Balloon", message: "Choose one below", empty: true } };
  }
  const air = check(rules.air, draft);
  if ("gap" in air) return { load: null, ...air };

  const lift = liftOf(balloon, airOf(air.valid));
  const weights = check(rules.weights, draft);
  if ("gap" in weights) return { liftKg: lift.liftKg, load: null, ...weights };

  const { fuelKg, pilotKg, passengers } = weights.valid;
  const passengersKg = passengers.map(({ weightKg }) => weightKg);
  const load = loadWith(lift, { fuelKg, pilotKg, passengersKg });

  const pressureHpa = fearedPressureHpa(air.valid);
  const unsure =
    pressureHpa !== null &&
    liftOf(balloon, { ...airOf(air.valid), pressureHpa }).limitKg < load.takeoffMassKg;
  return { liftKg: lift.liftKg, load, restsOn: unsure ? draft.pressureKind : null };
};

export const freshDraft = ([only, another]: readonly Balloon[]): LoadDraft => ({
  ...BLANK_LOAD_DRAFT,
  balloonId: only && !another ? only.id : null,
});
