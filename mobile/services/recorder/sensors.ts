import { SECOND_MS } from "@crownline/core/time";
import type { Foundation } from "../foundation";
import { createPressureLog } from "./pressureLog";

const BAROMETER_STALE_MS = 3 * SECOND_MS;
const BAROMETER_RETRY_MS = 20 * SECOND_MS;

export type SensorNeeds = Pick<
  Foundation,
  "clock" | "inFront" | "location" | "barometer" | "crashReports"
>;

/** Keeps location and barometer running from `start` or `resume` until `stop`. */
export const createSensors = ({
  clock,
  inFront,
  location,
  barometer,
  crashReports,
}: SensorNeeds) => {
  let pressures = createPressureLog();
  let running = false;
  let listenedAt = -Infinity;
  let heardAt = -Infinity;

  const report = (error: unknown) => crashReports.report(error, "recorder");

  const listen = () => {
    listenedAt = clock.now();
    try {
      barometer.listen((reading) => {
        heardAt = reading.t;
        pressures.add(reading);
      });
    } catch (error) {
      // The flight goes on by GPS.
      report(error);
    }
  };

  // Android starts its location service only from the front, and may have ended it meanwhile.
  const revive = () => {
    listen();
    if (inFront.getState()) location.startTracking().catch(report);
  };
  inFront.subscribe((isInFront) => {
    if (running && isInFront) revive();
  });

  return {
    async start(): Promise<void> {
      await location.startTracking();
      running = true;
      listen();
    },

    resume(): void {
      running = true;
      revive();
    },

    async stop(): Promise<void> {
      running = false;
      pressures = createPressureLog();
      barometer.stop();
      await location.stopTracking().catch(report);
    },

    /** Deliveries are the only pulse while the screen is off, which is when Android stops the barometer. */
    noteDelivery(newestFixT: number): void {
      const now = clock.now();
      pressures.noteDeliveryLag(now - newestFixT);
      if (now - heardAt > BAROMETER_STALE_MS && now - listenedAt > BAROMETER_RETRY_MS) listen();
    },

    pressureAt: (fixT: number): number | null => pressures.atFix(fixT),
  };
};
