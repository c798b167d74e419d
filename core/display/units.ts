/** How one quantity is shown. Stored values are always metric: m, m/s, kg, m³, °C, hPa, mm. */
export type Unit = {
  symbol: string;
  decimals: number;
  /** Written with no thousands separator. */
  ungrouped?: boolean;
  fromStored: (stored: number) => number;
  toStored: (shown: number) => number;
};

const unit = (symbol: string, decimals: number, storedPerUnit = 1, zero = 0): Unit => ({
  symbol,
  decimals,
  fromStored: (stored) => stored / storedPerUnit + zero,
  toStored: (shown) => (shown - zero) * storedPerUnit,
});

const FOOT_M = 0.3048;
const MILE_M = 1609.344;

const HECTOPASCALS: Unit = { ...unit("hPa", 0), ungrouped: true };

const METRIC = {
  altitude: unit("m", 0),
  distance: unit("km", 1, 1000),
  speed: unit("km/h", 0, 1000 / 3600),
  climb: unit("m/s", 1),
  mass: unit("kg", 0),
  volume: unit("m³", 0),
  temperature: unit("°C", 0),
  pressure: HECTOPASCALS,
  rain: unit("mm", 1),
};

export type Units = typeof METRIC;

const IMPERIAL: Units = {
  altitude: unit("ft", 0, FOOT_M),
  distance: unit("mi", 1, MILE_M),
  speed: unit("mph", 0, MILE_M / 3600),
  climb: unit("ft/min", 0, FOOT_M / 60),
  mass: unit("lb", 0, 0.45359237),
  volume: unit("ft³", 0, FOOT_M ** 3),
  temperature: unit("°F", 0, 5 / 9, 32),
  pressure: unit("inHg", 2, 33.863886),
  rain: unit("in", 2, 25.4),
};

const KNOTS = unit("kt", 0, 1852 / 3600);

export const unitsFor = (system: "metric" | "imperial", speedInKnots = false): Units => {
  const units = system === "metric" ? METRIC : IMPERIAL;
  return speedInKnots ? { ...units, speed: KNOTS } : units;
};
