import { z } from "zod";
import type { TrackSample } from "../flight/track";

export const PILOT_FUNCTIONS = ["inCommand", "dual", "solo", "instructor", "examiner"] as const;

/** What follows from the points between take-off and landing. Null is unknown. */
const flightFiguresSchema = z.object({
  distanceM: z.number(),
  maxAltM: z.number().nullable(),
  maxClimbMs: z.number().nullable(),
  /** Positive. */
  maxSinkMs: z.number().nullable(),
  /** A few dozen [lat, lon, altM] from take-off to landing, so that lists need not load points. */
  outline: z.array(z.tuple([z.number(), z.number(), z.number()])),
});

export const flightSchema = flightFiguresSchema.extend({
  id: z.string(),
  status: z.enum(["recording", "review", "saved"]),
  startedAt: z.number(),
  stoppedAt: z.number().nullable(),
  /** The trim markers. Null while none has been found; a saved flight has both. */
  takeoffAt: z.number().nullable(),
  landingAt: z.number().nullable(),
  landings: z.int(),
  balloonId: z.string().nullable(),
  /** Copies, which outlive the balloon. */
  balloonName: z.string(),
  balloonRegistration: z.string(),
  passengers: z.int(),
  site: z.string(),
  landingPlace: z.string(),
  notes: z.string(),
  pilotFunction: z.enum(PILOT_FUNCTIONS),
  night: z.boolean(),
  tethered: z.boolean(),
  liveRoomId: z.string().nullable(),
  groupCode: z.string().nullable(),
});

export type FlightFigures = z.infer<typeof flightFiguresSchema>;
export type Flight = z.infer<typeof flightSchema>;

export const blankFlight = (id: string, status: Flight["status"], startedAt: number): Flight => ({
  id,
  status,
  startedAt,
  stoppedAt: null,
  takeoffAt: null,
  landingAt: null,
  landings: 1,
  balloonId: null,
  balloonName: "",
  balloonRegistration: "",
  passengers: 0,
  site: "",
  landingPlace: "",
  notes: "",
  pilotFunction: "inCommand",
  night: false,
  tethered: false,
  liveRoomId: null,
  groupCode: null,
  distanceM: 0,
  maxAltM: null,
  maxClimbMs: null,
  maxSinkMs: null,
  outline: [],
});

/** An outline as a track to draw. It has no times, and so no gaps. */
export const outlineTrack = (outline: Flight["outline"]): TrackSample[] =>
  outline.map(([lat, lon, altM]) => ({ t: 0, lat, lon, altM }));
