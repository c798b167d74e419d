// Times are milliseconds since 1970 (UTC). Altitudes are metres above sea level.

export type Position = { lat: number; lon: number };

/** The least that draws a coloured track: what phone, crew page and track files have in common. */
export type TrackSample = Position & { t: number; altM: number };

/** What a receiver reports. Null is unknown. */
export type Fix = Position & {
  t: number;
  altM: number | null;
  accuracyM: number;
  speedMs: number | null;
  headingDeg: number | null;
};

/** A logged point. `altM` is the altitude to show, from the barometer or from GPS. */
export type TrackPoint = TrackSample & {
  gpsAltM: number;
  baroAltM: number | null;
  accuracyM: number;
  speedMs: number;
  headingDeg: number;
  vSpeedMs: number | null;
};
