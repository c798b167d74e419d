import type { CrashReports } from "../../types/system";
import { anonymousError } from "../../utils/anonymousError";

type Firebase = typeof import("@react-native-firebase/crashlytics");

/** Crashlytics keeps reports on the phone until it can send them. */
export const openCrashlytics = (linked: boolean): CrashReports => {
  if (!linked) return { report: () => undefined };
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in a development build without Firebase
  const { getCrashlytics, recordError }: Firebase = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();

  // The handler that Crashlytics has just installed would send a crash's message as it is.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    reportCrash(crashlytics.isCrashlyticsCollectionEnabled ? anonymousError(error) : error, fatal),
  );
  return { report: (error, area) => recordError(crashlytics, anonymousError(error), area) };
};
