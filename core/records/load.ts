import { z } from "zod";

const maybe = z.number().nullable();

/** The calculator as it was left. Null is an empty field. */
export const loadDraftSchema = z.object({
  balloonId: z.string().nullable(),
  ambientTempC: maybe,
  elevationM: maybe,
  /** Which of the next two counts. They are kept apart so that one is never read as the other. */
  pressureKind: z.enum(["qnh", "field"]),
  qnhHpa: maybe,
  fieldPressureHpa: maybe,
  /** The launch time that the temperature and pressure were entered or confirmed for. */
  airCheckedAt: maybe,
  ceilingM: maybe,
  tempAloftC: maybe,
  fuelKg: maybe,
  pilotKg: maybe,
  passengers: z.array(z.object({ weightKg: maybe })),
});

export type LoadDraft = z.infer<typeof loadDraftSchema>;

export const BLANK_LOAD_DRAFT: LoadDraft = {
  balloonId: null,
  ambientTempC: null,
  elevationM: null,
  pressureKind: "qnh",
  qnhHpa: null,
  fieldPressureHpa: null,
  airCheckedAt: null,
  ceilingM: null,
  tempAloftC: null,
  fuelKg: null,
  pilotKg: null,
  passengers: [],
};

/** A finished calculation. It copies the balloon's figures, so later edits leave it as it was. */
export const loadSchema = z.object({
  id: z.string(),
  /** Null while it waits for the next recording. */
  flightId: z.string().nullable(),
  savedAt: z.number(),
  balloonId: z.string(),
  balloonName: z.string(),
  emptyWeightKg: z.number(),
  envelopeTempC: z.number(),
  maxTakeoffMassKg: maybe,
  ambientTempC: z.number(),
  elevationM: maybe,
  /** At the field. */
  pressureHpa: z.number(),
  /** Gross lift at the field. */
  liftKg: z.number(),
  ceiling: z.object({ altM: z.number(), tempC: z.number(), liftKg: z.number() }).nullable(),
  /** The lowest of the three limits. */
  limit: z.enum(["field", "ceiling", "takeoffMass"]),
  limitKg: z.number(),
  fuelKg: z.number(),
  pilotKg: z.number(),
  passengersKg: z.array(z.number()),
  occupantsKg: z.number(),
  takeoffMassKg: z.number(),
  /** What is left below the limit. Negative when too heavy. */
  payloadKg: z.number(),
});

export type Load = z.infer<typeof loadSchema>;
export type LoadFigures = Omit<Load, "id" | "flightId" | "savedAt">;
