import { Barometer as Sensor } from "expo-sensors";
import type { Barometer } from "../../types/sensors";
import type { Clock } from "../../types/system";

// iOS ignores this, and reports about once a second.
const INTERVAL_MS = 500;

export const createBarometer = (clock: Clock): Barometer => ({
  listen: (onReading) => {
    // Android stops the sensor when the app leaves the front. Only a first listener restarts it.
    Sensor.removeAllListeners();
    Sensor.setUpdateInterval(INTERVAL_MS);
    // The sensor's own timestamps count from when the phone was switched on.
    Sensor.addListener(({ pressure }) => onReading({ t: clock.now(), pressureHpa: pressure }));
  },
  stop: () => Sensor.removeAllListeners(),
});
