import { formatNumber, formatQuantity, NO_FIGURE } from "@crownline/core/display/figures";
import type { Unit, Units } from "@crownline/core/display/units";
import type { LoadFigures } from "@crownline/core/records/load";
import type { Reckoning } from "./reckon";

const CONVERSION_NOISE = 1e-6;

// Lift and payload are rounded down, so that the screen never promises more than there is.
const roundedDown = (kg: number, mass: Unit) => Math.floor(mass.fromStored(kg) + CONVERSION_NOISE);

export const formatCapacity = (kg: number | undefined, mass: Unit): string =>
  kg === undefined ? NO_FIGURE : formatNumber(roundedDown(kg, mass));

export type Verdict = {
  kind: "info" | "good" | "warning" | "danger";
  title: string;
  detail: string;
};

const nameLimit = ({ limit, ceiling }: LoadFigures, { altitude }: Units): string => {
  if (limit === "takeoffMass") return "max take-off mass";
  return `lift at ${limit === "ceiling" && ceiling ? formatQuantity(ceiling.altM, altitude) : "the field"}`;
};

export const verdictOn = (load: LoadFigures, units: Units): Verdict => {
  const { mass } = units;
  const spare = roundedDown(load.payloadKg, mass);
  const amount = `${formatNumber(Math.abs(spare))} ${mass.symbol}`;
  const detail = `Limited by ${nameLimit(load, units)}, ${formatCapacity(load.limitKg, mass)} ${mass.symbol}`;
  if (spare < 0) return { kind: "danger", title: `Too heavy by ${amount}`, detail };
  if (spare === 0) return { kind: "warning", title: "At the limit, nothing to spare", detail };
  return { kind: "good", title: `${amount} to spare`, detail };
};

const DOUBTS = {
  otherTime: "Check the temperature and pressure first",
  qnh: "Enter the QNH: a low one leaves nothing",
  field: "Nothing, if that pressure is the QNH",
};

/** A margin that rests on doubtful air is amber, never green. */
export const verdictOnDraft = (reckoning: Reckoning, units: Units, airHolds: boolean): Verdict => {
  if (!reckoning.load) {
    const { label, message, empty } = reckoning.gap;
    return { kind: "info", title: `${empty ? "Next" : "Check"}: ${label}`, detail: message };
  }
  const verdict = verdictOn(reckoning.load, units);
  const doubt = airHolds ? reckoning.restsOn : "otherTime";
  return doubt && verdict.kind === "good"
    ? { kind: "warning", title: `Perhaps ${verdict.title}`, detail: DOUBTS[doubt] }
    : verdict;
};
