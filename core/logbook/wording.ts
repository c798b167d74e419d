import type { Flight } from "../records/flight";

export const PILOT_FUNCTION_NAMES: Record<Flight["pilotFunction"], string> = {
  inCommand: "In command",
  dual: "Dual",
  solo: "Solo",
  instructor: "Instructor",
  examiner: "Examiner",
};

export const flightTitle = ({ site }: Pick<Flight, "site">): string => site || "Balloon flight";

/** Joins the parts that are not empty: "Morning Star · G-DAWN" */
export const dotted = (...parts: string[]): string => parts.filter(Boolean).join(" · ");

/** "Day · Free flight" */
export const describeKind = ({ night, tethered }: Pick<Flight, "night" | "tethered">): string =>
  dotted(night ? "Night" : "Day", tethered ? "Tethered" : "Free flight");
