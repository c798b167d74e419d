import { execFileSync, spawn } from "node:child_process";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LOCAL_ENV } from "./localEnv";

const ROOT = join(__dirname, "../..");

/** Builds the production server, and returns the arguments with which `npm start` runs it. */
export const buildServer = (): string[] => {
  execFileSync("npm", ["run", "build", "--workspace", "server"], { cwd: ROOT });
  return ["--max-old-space-size=1024", join(ROOT, "server/dist/main.js")];
};

/** Runs a server in a process of its own, away from any .env file. */
export const spawnServer = (nodeArguments: string[], env: Record<string, string>) => {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: tmpdir(),
    env: { NODE_ENV: "production", ...LOCAL_ENV, ...env },
  });
  let output = "";
  const exited = new Promise<number | null>((resolve) => child.on("close", resolve));
  const listening = new Promise<string>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (text) => {
        const url = (output += text).match(/listening at (http:\/\/[\d.:]+)/)?.[1];
        if (url) resolve(url);
      });
    }
  });
  return {
    pid: child.pid ?? NaN,
    exited,
    output: () => output,
    url: () => Promise.race([listening, exited.then(() => Promise.reject(new Error(output)))]),
    signal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
};
