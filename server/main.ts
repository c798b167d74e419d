import { SECOND_MS } from "@crownline/core/time";
import { existsSync } from "node:fs";
import { readSettings } from "./settings";
import { startServer } from "./start";

/** Whatever was acknowledged is committed, so giving up on a clean stop loses nothing. */
const STOP_LIMIT_MS = 20 * SECOND_MS;

const main = async () => {
  if (existsSync(".env")) process.loadEnvFile();
  const server = await startServer({ settings: readSettings(process.env), logTo: process.stdout });
  const stop = () => {
    AbortSignal.timeout(STOP_LIMIT_MS).addEventListener("abort", () => process.exit(1));
    void server.close();
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);
};

main().catch((error: Error) => {
  process.stderr.write(`Crownline cannot start: ${error.message}\n`);
  process.exitCode = 1;
});
