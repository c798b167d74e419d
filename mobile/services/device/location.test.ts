import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import { createLocationSource } from "./location";

jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const android = Platform.OS === "android";
const PRECISE = { granted: true, [Platform.OS]: { accuracy: android ? "fine" : "full" } };
const APPROXIMATE = { granted: true, [Platform.OS]: { accuracy: android ? "coarse" : "reduced" } };

const phoneThatAnswers = ({ foreground = PRECISE, always = false, switchedOn = true } = {}) => {
  const questions = [];
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  Location.requestForegroundPermissionsAsync.mockImplementation(() => questions.push("foreground"));
  Location.requestBackgroundPermissionsAsync.mockImplementation(() => questions.push("always"));
  Location.getForegroundPermissionsAsync.mockImplementation(async () =>
    questions.length > 0 ? foreground : { granted: false, canAskAgain: true },
  );
  Location.getBackgroundPermissionsAsync.mockImplementation(async () => ({
    granted: always && questions.includes("always"),
  }));
  return { questions, source: createLocationSource(createStore(() => true)) };
};

test.each([
  ["always", { always: true }, ["foreground", "always"]],
  ["foreground", {}, ["foreground", "always"]],
  ["approximate", { foreground: APPROXIMATE }, ["foreground"]],
  ["denied", { foreground: { granted: false, canAskAgain: android } }, ["foreground"]],
])("asks in order, and reports %s", async (access, answers, asked) => {
  const { source, questions } = phoneThatAnswers(answers);
  expect(await source.access()).toBe("notAsked");
  expect(await source.requestAccess("always")).toBe(access);
  expect(questions).toEqual(asked);
});

test("asks again once a permission for one time has run out", async () => {
  const { source } = phoneThatAnswers();
  // Android ends the app when it takes the permission back. iOS lets it live on.
  if (!android) await source.requestAccess("always");
  const status = android ? "denied" : "undetermined";
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
  expect(await source.access()).toBe("notAsked");
});

test("centring a map does not ask for the background permission", async () => {
  const { source, questions } = phoneThatAnswers({ always: true });
  expect(await source.requestAccess("foreground")).toBe("foreground");
  expect(questions).toEqual(["foreground"]);
});

test("with location switched off, leads to the switch", async () => {
  const open = jest.spyOn(Linking, android ? "sendIntent" : "openSettings").mockResolvedValue();
  const { source } = phoneThatAnswers({ switchedOn: false });
  expect(await source.requestAccess("always")).toBe("switchedOff");
  await source.openSystemSettings();
  expect(open.mock.calls).toEqual([android ? ["android.settings.LOCATION_SOURCE_SETTINGS"] : []]);
});

test("the current position is a recent one, else a new one, else none", async () => {
  const { source } = phoneThatAnswers();
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 1, longitude: 2 },
  });
  expect(await source.currentPosition()).toEqual({ lat: 1, lon: 2 });

  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 3, longitude: 4 } });
  expect(await source.currentPosition()).toEqual({ lat: 3, lon: 4 });

  Location.getLastKnownPositionAsync.mockRejectedValueOnce(new Error("Not authorized"));
  expect(await source.currentPosition()).toBeNull();

  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  const indoors = source.currentPosition();
  await jest.runAllTimersAsync();
  expect(await indoors).toBeNull();
});
