import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { readSettings } from "./settings";

const example = readFileSync(join(__dirname, "../.env.example"), "utf8");
const required = parseEnv(example);

test(".env.example works as it is, and shows the true defaults", () => {
  const uncommented = parseEnv(example.replace(/^# (?=\w+=)/gm, ""));
  expect(Object.keys(uncommented)).toHaveLength(Object.keys(readSettings(required)).length);
  expect(readSettings(uncommented)).toEqual(readSettings({ ...required, PORT: " " }));
});

test("keeps a tile address as it was written", () => {
  const TILE_URL = "http://localhost:8080/{z}/{x}/{y}@2x.png?key=a";
  expect(readSettings({ ...required, TILE_URL }).tileUrl).toBe(TILE_URL);
});

test.each([
  ["true", true],
  ["false", false],
  ["10.0.0.0/8, ::1,loopback", ["10.0.0.0/8", "::1", "loopback"]],
])("reads TRUST_PROXY=%s", (TRUST_PROXY, trustProxy) => {
  expect(readSettings({ ...required, TRUST_PROXY })).toMatchObject({ trustProxy });
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/crownline"],
  ["TILE_URL", undefined],
  ["TILE_URL", "tiles.example.org/{z}/{x}/{y}.png"],
  ["TILE_URL", "https://tiles.example.org/"],
  ["TILE_URL", "https://{s}.tiles.example.org/{z}/{x}/{y}.png"],
  ["PORT", "70000"],
  ["RETENTION_DAYS", "0"],
  ["FORECAST_URL", "open-meteo"],
  ["TRUST_PROXY", "nginx"],
])("refuses %s=%s by name", (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(
    RegExp(`^${name} must be [^;]+$`),
  );
});
