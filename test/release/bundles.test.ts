import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runExpo } from "../../dev/builds";

const output = mkdtempSync(join(tmpdir(), "crownline-bundles-"));

beforeAll(() => {
  runExpo(join(__dirname, "../../mobile"), [
    "export",
    "--source-maps",
    "--no-bytecode",
    "--output-dir",
    output,
  ]);
}, 900_000);
afterAll(() => rmSync(output, { recursive: true }));

test.each(["ios", "android"])(
  "the %s bundle holds the native adapters, and no stand-in",
  (platform) => {
    const folder = join(output, "_expo/static/js", platform);
    const map = readdirSync(folder).find((name) => name.endsWith(".map"));
    const { sources } = JSON.parse(readFileSync(join(folder, map), "utf8"));

    expect(sources).toEqual(
      expect.arrayContaining([
        "/mobile/services/device/locationTask.ts",
        "/mobile/services/device/map/NativeMap.tsx",
        "/mobile/app/index.tsx",
      ]),
    );
    expect(
      sources.filter((path) => /^\/(dev|test)\/|\.test\.tsx?$|\/leaflet\//.test(path)),
    ).toEqual([]);
  },
);
