import { FULL_TURN, HALF_TURN } from "../../map/paths";
import { type Path, PATH_UNITS_PER_DEGREE } from "../../records/overlay";

const QUARTER_TURN = HALF_TURN / 2;

/** Takes the short way at each step, and starts between 180° west and 180° east. */
const acrossDateLine = (path: Path): Path => {
  const lons = path.filter((_, at) => at % 2 === 0);
  let previous = lons[0] ?? 0;
  const near = lons.map(
    (lon) => (previous = lon - FULL_TURN * Math.round((lon - previous) / FULL_TURN)),
  );
  const west = near.reduce((a, b) => Math.min(a, b));
  const width = near.reduce((a, b) => Math.max(a, b)) - west;
  // A band round the whole earth does step from 180° west to 180° east.
  const isBand = lons.length > 2 && (width === 0 || width === FULL_TURN);
  if (isBand && lons.every((lon) => Math.abs(lon) <= HALF_TURN)) return path;
  const shift = FULL_TURN * Math.floor((west + HALF_TURN) / FULL_TURN);
  return path.map((value, at) => (at % 2 === 0 ? (near[at / 2] ?? 0) - shift : value));
};

/** Reads "lon,lat" or "lon,lat,alt" tuples, less repeats. Null when one is anything else. */
const readTuples = (tuples: readonly string[]): Path | null => {
  // Most of an import is spent in this loop, so it makes as few calls as it can.
  const units = PATH_UNITS_PER_DEGREE;
  const half = HALF_TURN;
  const { round } = Math;
  const path: Path = [];
  let lastLon = NaN;
  let lastLat = NaN;
  let crosses = false;
  for (let index = 0; index < tuples.length; index++) {
    const tuple = tuples[index];
    if (!tuple) continue;
    const first = tuple.indexOf(",");
    let second = tuple.indexOf(",", first + 1);
    if (second < 0) second = tuple.length;
    else if (tuple.length - second > 3 && tuple.includes(",", second + 1)) return null;
    if (first < 1 || second === first + 1) return null;
    const lon = round(+tuple.slice(0, first) * units);
    const lat = round(+tuple.slice(first + 1, second) * units);
    if (!(lat >= -QUARTER_TURN && lat <= QUARTER_TURN)) return null;
    if (!(lon >= -half && lon <= half) || lon - lastLon > half || lastLon - lon > half) {
      if (!(Math.abs(lon) <= FULL_TURN)) return null;
      crosses = true;
    }
    if (lon !== lastLon || lat !== lastLat) path.push(lon | 0, lat | 0);
    lastLon = lon;
    lastLat = lat;
  }
  return crosses ? acrossDateLine(path) : path;
};

const lengthOf = (path: Path): number =>
  path.reduce((sum, value, at) => sum + Math.abs(value - (path[at - 2] ?? value)), 0);

/** Numbers with nothing to mark the tuples: pairs or triples, whichever draws the shorter line. */
const readRun = (numbers: readonly string[]): Path | null => {
  const readings = [3, 2].flatMap((size) => {
    if (numbers.length % size !== 0) return [];
    const path = readTuples(
      Array.from(
        { length: numbers.length / size },
        (_, index) => `${numbers[index * size]},${numbers[index * size + 1]}`,
      ),
    );
    return path ? [path] : [];
  });
  return readings.sort((a, b) => lengthOf(a) - lengthOf(b))[0] ?? null;
};

/** Null when the text is not longitudes and latitudes. */
export const readCoordinates = (text: string): Path | null => {
  const words = text.includes("\n") || text.includes("\t") ? text.split(/\s+/) : text.split(" ");
  const path = readTuples(words);
  if (path) return path;

  const tidy = text
    .replace(/[\s;]+/g, " ")
    .replace(/ ?, ?/g, ",")
    .replace(/^ |[ ,]$/g, "");
  // Without a decimal point, "8,5,47,3" could as well be 8.5, 47.3.
  const isRun = tidy.includes(".") && tidy.includes(",") !== tidy.includes(" ");
  return isRun ? readRun(tidy.split(/[ ,]/)) : readTuples(tidy.split(" "));
};
