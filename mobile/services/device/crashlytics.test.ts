import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { openCrashlytics } from "./crashlytics";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE = new TypeError("No room for Manton meadow at 52.63");

beforeEach(() => jest.resetAllMocks());

test("a build without Firebase never calls it", () => {
  openCrashlytics(false).report(PRIVATE, "recorder");
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test("errors and crashes reach Crashlytics without their messages", () => {
  const crashlytics = { isCrashlyticsCollectionEnabled: true };
  const sendCrash = jest.fn();
  let handler;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  getCrashlytics.mockImplementation(() => {
    handler = sendCrash;
    return crashlytics;
  });

  openCrashlytics(true).report(PRIVATE, "recorder");
  handler(PRIVATE, true);

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error("TypeError"), "recorder");
  expect(sendCrash).toHaveBeenCalledWith(new Error("TypeError"), true);
});
