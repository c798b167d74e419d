import type { Size } from "../map/mercator";
import { bandAt, colourOfBand } from "./bands";
import type { TrackSample } from "./track";

type Sample = Pick<TrackSample, "t" | "altM">;

/** Altitude against time, as SVG path data. Draw `area`, then `line` in ink, then `bands`. */
export type Profile = {
  /** Closed along the foot of the picture. */
  area: string;
  line: string;
  /** The line again, one path for each colour, cut where it crosses into another band. */
  bands: { colour: string; d: string }[];
  lowestM: number;
  highestM: number;
  xAt(t: number): number;
  yAt(altM: number): number;
  /** Never outside the track. */
  timeAt(x: number): number;
};

const COLUMN_PIXELS = 3;
// Keeps the noise of a flat track from filling the picture.
const MIN_SPAN_M = 60;

/** Keeps the ends, and the lowest and highest sample of each column, so no peak is lost. */
const thin = (samples: readonly Sample[], xAt: (t: number) => number): Sample[] => {
  const kept = new Set(samples.slice(0, 1));
  let column: { index: number; low: Sample; high: Sample } | undefined;
  const keepColumn = () => {
    if (!column) return;
    const { low, high } = column;
    for (const sample of low.t < high.t ? [low, high] : [high, low]) kept.add(sample);
  };
  for (const sample of samples) {
    const index = Math.floor(xAt(sample.t) / COLUMN_PIXELS);
    if (column?.index !== index) {
      keepColumn();
      column = { index, low: sample, high: sample };
    } else if (sample.altM < column.low.altM) column.low = sample;
    else if (sample.altM > column.high.altM) column.high = sample;
  }
  keepColumn();
  return [...new Set([...kept, ...samples.slice(-1)])];
};

/** Null without samples. `inset` leaves room at the edges for the width of the line. */
export const altitudeProfile = (
  samples: readonly Sample[],
  { width, height }: Size,
  bandHeightM: number,
  inset = 4,
): Profile | null => {
  const first = samples[0];
  const last = samples[samples.length - 1];
  if (!first || !last) return null;

  const pixelsPerMs = Math.max(1, width - 2 * inset) / Math.max(1, last.t - first.t);
  const xAt = (t: number) => inset + (t - first.t) * pixelsPerMs;
  const drawn = thin(samples, xAt);
  const altitudes = drawn.map(({ altM }) => altM);
  const lowestM = Math.min(...altitudes);
  const highestM = Math.max(...altitudes);
  const pixelsPerM = (height - 2 * inset) / Math.max(MIN_SPAN_M, highestM - lowestM);
  const yAt = (altM: number) => height - inset - (altM - lowestM) * pixelsPerM;
  const spot = ({ t, altM }: Sample) => `${xAt(t).toFixed(1)} ${yAt(altM).toFixed(1)}`;

  const paths = new Map<string, string>();
  let band = bandAt(first.altM, bandHeightM);
  const draw = (command: "M" | "L", to: Sample) => {
    const colour = colourOfBand(band);
    paths.set(colour, `${paths.get(colour) ?? ""}${command}${spot(to)}`);
  };
  draw("M", first);
  let from = first;
  for (const to of drawn) {
    const step = Math.sign(to.altM - from.altM);
    for (let left = Math.abs(bandAt(to.altM, bandHeightM) - band); left > 0; left--) {
      const altM = Math.max(band, band + step) * bandHeightM;
      const t = from.t + ((to.t - from.t) * (altM - from.altM)) / (to.altM - from.altM);
      draw("L", { t, altM });
      band += step;
      draw("M", { t, altM });
    }
    draw("L", to);
    from = to;
  }

  const line = `M${drawn.map(spot).join("L")}`;
  return {
    area: `${line}V${height}H${inset}Z`,
    line,
    bands: Array.from(paths, ([colour, d]) => ({ colour, d })),
    lowestM,
    highestM,
    xAt,
    yAt,
    timeAt: (x) => Math.min(last.t, Math.max(first.t, first.t + (x - inset) / pixelsPerMs)),
  };
};
