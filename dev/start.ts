import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { buildCrewPage, EXPO_CLI, EXPO_ENVIRONMENT } from "./builds";
import { startStack } from "./hub/stack";

const PUBLIC_SOURCES = {
  tileUrl: "https://tile.openstreetmap.org/{z}/{x}/{y}.png",
  forecastUrl: "https://api.open-meteo.com/v1/forecast",
};

const start = async () => {
  if (existsSync(".env")) process.loadEnvFile();
  const { values } = parseArgs({
    options: { online: { type: "boolean" }, port: { type: "string", default: "8081" } },
  });
  const port = Number(values.port);
  const databaseUrl = process.env.DATABASE_URL;

  buildCrewPage();
  const stack = await startStack({
    databaseUrl,
    ports: { server: port + 1, standIn: port + 2, hub: port + 3 },
    sources: values.online ? PUBLIC_SOURCES : undefined,
  });

  console.log(`
  App       http://localhost:${port}
  Server    ${databaseUrl ? stack.serverUrl : "not started, since DATABASE_URL is not set: only the stand-in runs"}
  Stand-in  ${stack.standIn.url}
  Crew page open it from "Crew link" while recording
`);

  const metro = spawn(process.execPath, [EXPO_CLI, "start", "--localhost", "--port", values.port], {
    cwd: __dirname,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_HUB_URL: stack.hubUrl },
    stdio: ["ignore", "inherit", "inherit"],
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => metro.kill(signal));
  metro.on("exit", (code) => void stack.close().finally(() => process.exit(code ?? 0)));
};

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
