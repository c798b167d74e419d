import { indexAt } from "@crownline/core/flight/series";
import { MINUTE_MS, SECOND_MS } from "@crownline/core/time";

/** Fixes can be delivered minutes late, and each needs the pressure of its own moment. */
const KEPT_MS = 10 * MINUTE_MS;
const FRESH_MS = 1.5 * SECOND_MS;
/** Deliveries that all lag by more than this are late, rather than on another clock. */
const LONGEST_CLOCK_LEAD_MS = 10 * SECOND_MS;

type Reading = { t: number; pressureHpa: number };

/** Pairs barometer readings, which are on the app's clock, with fixes, which are on the receiver's. */
export const createPressureLog = () => {
  const readings: Reading[] = [];
  let leastLagMs = Infinity;

  return {
    add(reading: Reading): void {
      // Readings from the future are left over from before the clock was set back.
      readings.length = indexAt(readings, reading.t);
      readings.push(reading);
      if (reading.t - (readings[0] ?? reading).t > 2 * KEPT_MS)
        readings.splice(0, indexAt(readings, reading.t - KEPT_MS));
    },

    /** The promptest delivery shows how far apart the two clocks are. */
    noteDeliveryLag(lagMs: number): void {
      leastLagMs = Math.min(leastLagMs, lagMs);
    },

    atFix(fixT: number): number | null {
      const t = fixT + (leastLagMs > LONGEST_CLOCK_LEAD_MS ? 0 : leastLagMs);
      const index = Math.min(indexAt(readings, t), readings.length - 1);
      const [older, newer] = [readings[index - 1], readings[index]];
      const nearest = [newer, older].find(
        (reading) => reading && Math.abs(reading.t - t) <= FRESH_MS,
      );
      if (!nearest) return null;
      if (!older || !newer || newer.t === t || newer.t - older.t > 2 * FRESH_MS)
        return nearest.pressureHpa;
      // The two sensors beat against each other, which would ripple the vertical speed.
      const share = (t - older.t) / (newer.t - older.t);
      return older.pressureHpa + share * (newer.pressureHpa - older.pressureHpa);
    },
  };
};
