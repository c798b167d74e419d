import { execFileSync, execSync } from "node:child_process";
import { join } from "node:path";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Lets Expo's commands work without internet. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export const BROWSER_APP_FOLDER = join(__dirname, "dist");

/** Prints nothing unless it fails. */
export const runExpo = (
  project: string,
  words: string[],
  environment: Record<string, string> = {},
): string =>
  execFileSync(process.execPath, [EXPO_CLI, ...words], {
    cwd: project,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    encoding: "utf8",
    stdio: "pipe",
  });

export const buildCrewPage = (): void => {
  execSync("npm run build", { cwd: join(__dirname, "../crew"), stdio: "pipe" });
};

/** What browser tests, screenshots and screen benchmarks open. */
export const buildPages = (): void => {
  buildCrewPage();
  runExpo(__dirname, [
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    BROWSER_APP_FOLDER,
  ]);
};
