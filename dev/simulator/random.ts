/** The same number from 0 to 1 for the same whole numbers, every time. */
export const hashToUnit = (...values: number[]): number => {
  let hash = 0x9e3779b9;
  for (const value of values) {
    hash = Math.imul(hash ^ value, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
};

export type Random = { uniform(): number; normal(): number };

export const seededRandom = (seed: number): Random => {
  let drawn = 0;
  const uniform = () => hashToUnit(seed, drawn++);
  return {
    uniform,
    normal: () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform()),
  };
};
