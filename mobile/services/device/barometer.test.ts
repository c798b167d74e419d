import { Barometer } from "expo-sensors";
import { createBarometer } from "./barometer";

/** As on Android: it stops in the background, and starts when it gets its first listener. */
jest.mock("expo-sensors", () => {
  const listeners = [];
  let running = false;
  return {
    Barometer: {
      setUpdateInterval: () => undefined,
      addListener: (listener) => (running = listeners.push(listener) === 1 || running),
      removeAllListeners: () => listeners.splice(0),
      leaveFront: () => (running = false),
      measure: (pressure) =>
        running && listeners.forEach((listener) => listener({ pressure, timestamp: 12.5 })),
    },
  };
});

test("dates readings by the app's clock, and comes back after Android stopped it", () => {
  const barometer = createBarometer({ now: () => 5000 });
  const readings = [];
  const listen = () => barometer.listen((reading) => readings.push(reading));

  listen();
  Barometer.measure(1000);
  Barometer.leaveFront();
  Barometer.measure(999);
  listen();
  Barometer.measure(998);
  barometer.stop();
  Barometer.measure(997);

  expect(readings).toEqual([
    { t: 5000, pressureHpa: 1000 },
    { t: 5000, pressureHpa: 998 },
  ]);
});
