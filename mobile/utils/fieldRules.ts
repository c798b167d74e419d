import { formatNumber } from "@crownline/core/display/figures";
import type { Unit } from "@crownline/core/display/units";
import { GROUP_CODE_RULE, isGroupCode } from "@crownline/core/protocol/groupCode";
import { number, string } from "yup";

/** In stored (metric) units. */
type Range = { min: number; max: number };

// Rounded inwards, so that the limits named are themselves accepted.
const describeRange = ({ fromStored, decimals, ungrouped, symbol }: Unit, { min, max }: Range) => {
  const steps = 10 ** decimals;
  const show = (stored: number, round: (value: number) => number) =>
    formatNumber(
      round(Number((fromStored(stored) * steps).toFixed(6))) / steps,
      decimals,
      ungrouped,
    );
  return `Enter ${show(min, Math.ceil)} to ${show(max, Math.floor)} ${symbol}`;
};

const ROUNDING = 1e-9;

/** For a NumberField that may stay empty. */
export const optionalQuantity = (unit: Unit, range: Range) =>
  number()
    .typeError("Enter a number")
    .defined()
    .nullable()
    .test(
      "range",
      describeRange(unit, range),
      (value) => value === null || (value >= range.min - ROUNDING && value <= range.max + ROUNDING),
    );

export const requiredQuantity = (unit: Unit, range: Range) =>
  optionalQuantity(unit, range).required(describeRange(unit, range));

export const textUpTo = (length: number) =>
  string()
    .trim()
    .defined()
    .max(length, `Use at most ${formatNumber(length)} characters`);

/** Empty is no group. */
export const groupCodeRule = string()
  .trim()
  .defined()
  .test("code", GROUP_CODE_RULE, (code) => code === "" || isGroupCode(code));
