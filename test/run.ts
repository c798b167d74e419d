import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { chromiumOptions } from "./chromium";
import { createScratchDatabase } from "./scratchDatabase";

const RUNNERS = [
  [require.resolve("jest/bin/jest")],
  [require.resolve("@playwright/test/cli"), "test"],
];

const run = async () => {
  if (existsSync(".env")) process.loadEnvFile();
  chromiumOptions();
  await (await createScratchDatabase()).drop();

  for (const runner of RUNNERS) {
    const { status } = spawnSync(process.execPath, runner, { stdio: "inherit" });
    if (status !== 0) process.exitCode = 1;
  }
};

run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
