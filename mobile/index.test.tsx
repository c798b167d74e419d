// The real entry file, routes and adapters. Only what would cross into native code is replaced.
import "expo-router/testing-library";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { router } from "expo-router";
import { defineTask } from "expo-task-manager";
import { AppRegistry, AppState } from "react-native";
import { Polyline } from "react-native-maps";
import { at, fly, simulate, stand } from "../test/fixtures/simulatedFlights";
import { openNodeSqlite } from "../test/stand-ins/sqlite";
import { routes } from "./components/shell/routes";

// `require.context` is the bundler's.
jest.mock("./components/shell/routes", () => ({
  routes: jest.requireActual("expo-router/testing-library").getMockContext(`${__dirname}/app`),
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: jest.requireActual("./app.config").default },
}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => {
    const { exec, query } = mockSqlite;
    const prepareAsync = async (sql) => ({
      executeForRawResultAsync: async (params) => ({ getAllAsync: () => query(sql, params) }),
      finalizeAsync: async () => undefined,
    });
    return { execAsync: exec, prepareAsync };
  },
}));
jest.mock("expo-location", () => {
  const granted = async () => ({ granted: true, ios: { accuracy: "full" } });
  return {
    ...jest.requireActual("expo-location"),
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: granted,
    getBackgroundPermissionsAsync: granted,
    getLastKnownPositionAsync: async () => ({ coords: { latitude: 47.05, longitude: 15.2 } }),
    hasStartedLocationUpdatesAsync: async () => false,
    startLocationUpdatesAsync: jest.fn(),
  };
});
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
jest.mock("expo-sensors", () => ({
  Barometer: {
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    setUpdateInterval: jest.fn(),
  },
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../test/stand-ins/memoryKeyValues").createMemoryKeyValues(),
);

const mockSqlite = openNodeSqlite();
jest.useFakeTimers({ now: at(0) });
jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No signal"));
const registered = jest.spyOn(AppRegistry, "registerComponent");
const complaints = jest.spyOn(console, "error");
AppState.currentState = "active";

// Loaded out here, since compiling the whole app can take longer than a test may.
// Libraries that find a `Buffer` take it that they run in Node, with its full `TextDecoder`.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual("./index");
routes.keys().forEach((route) => routes(route));
globalThis.Buffer = Buffer;

const deliver = async (readings) => {
  for (const { t, lat, lon, altM } of readings) {
    jest.setSystemTime(t);
    const coords = {
      latitude: lat,
      longitude: lon,
      altitude: altM,
      accuracy: 5,
      altitudeAccuracy: 5,
    };
    await defineTask.mock.calls[0][1]({ data: { locations: [{ timestamp: t, coords }] } });
  }
};

const settle = (work = () => undefined) =>
  act(async () => {
    await work();
    await jest.advanceTimersByTimeAsync(500);
  });

const tellViews = (handler, nativeEvent) =>
  settle(() =>
    screen.root
      .findAll(({ type, props }) => typeof type === "string" && props[handler])
      .forEach(({ props }) => props[handler]({ nativeEvent, persist: jest.fn() })),
  );

const layOut = async () => {
  await tellViews("onLayout", { layout: { x: 0, y: 0, width: 390, height: 600 } });
  await tellViews("onMapReady");
};

const press = async (name) => {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
};

test("the app starts, records a flight from the location task, saves it, and opens every screen", async () => {
  const readings = simulate([stand(40), fly(60, 550), fly(60, 400), stand(200)]);
  // As in a headless start, the task runs before any screen is mounted.
  await deliver(readings.slice(0, 1));

  const App = registered.mock.calls[0][1]();
  render(<App />);
  expect(await screen.findByText("No flights yet")).toBeOnTheScreen();
  await press("Start recording");
  await press("Start");
  await screen.findByRole("button", { name: "Hold to stop" });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

  await layOut();
  await settle(() => deliver(readings.slice(10, 150)));
  expect(screen.UNSAFE_getAllByType(Polyline).length).toBeGreaterThan(1);

  await settle(() => deliver(readings.slice(150)));
  await press("Save to logbook");
  await screen.findByRole("button", { name: "Share flight" });
  const [[id, status]] = await mockSqlite.query("SELECT id, status FROM flights", []);
  expect(status).toBe("saved");

  for (const file of routes.keys().filter((name) => !name.includes("_layout"))) {
    const path = file.replace(/^\.|(\/index)?\.tsx$/g, "").replace("[id]", id) || "/";
    await settle(() => router.push(path));
    await layOut();
    await settle(() => router.back());
  }
  expect(complaints).not.toHaveBeenCalled();
}, 300_000);
