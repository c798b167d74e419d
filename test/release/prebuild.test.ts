import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runExpo } from "../../dev/builds";

const ROOT = join(__dirname, "../..");
const PREBUILD_MS = 240_000;

const PRODUCTION = {
  APP_PROFILE: "production",
  SERVER_URL: "https://live.example.org/",
  TILE_URL: "https://tiles.example.org/{z}/{x}/{y}.png",
  GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
  GOOGLE_SERVICES_JSON: "./google-services.json",
  GOOGLE_SERVICES_PLIST: "./GoogleService-Info.plist",
};
const NOTHING_SET = Object.fromEntries(Object.keys(PRODUCTION).map((name) => [name, ""]));

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

const scratchProject = () => {
  const folder = mkdtempSync(join(tmpdir(), "crownline-prebuild-"));
  folders.push(folder);
  for (const name of [
    "app.config.ts",
    "package.json",
    "react-native.config.js",
    "assets",
    "plugins",
  ]) {
    cpSync(join(ROOT, "mobile", name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"));
  writeFileSync(join(folder, "google-services.json"), "{}");
  writeFileSync(
    join(folder, "GoogleService-Info.plist"),
    '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  );
  return folder;
};

const prebuild = (environment) => {
  const folder = scratchProject();
  runExpo(folder, ["prebuild", "--no-install"], environment);
  return (path) => readFileSync(join(folder, path), "utf8");
};

describe("a production build", () => {
  let read;
  beforeAll(() => void (read = prebuild(PRODUCTION)), PREBUILD_MS);

  test("may record in the background on Android, and asks for nothing more", () => {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    const granted = [...manifest.matchAll(/"android\.permission\.(\w+)"\/>/g)].map(
      ([, name]) => name,
    );
    expect(granted.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
    expect(manifest).toContain('ACTIVITY_RECOGNITION" tools:node="remove"');
    expect(manifest).toContain('geo.API_KEY" android:value="android-maps-key"');
    expect(manifest).toContain('firebase_messaging_auto_init_enabled" android:value="false"');
  });

  test("names itself to tile servers, and keeps tiles out of Android's backup", () => {
    expect(read("android/app/src/main/java/app/crownline/MainApplication.kt")).toMatch(
      /setProperty\("http.agent", "Crownline\/\d/,
    );
    for (const rules of ["backup_rules", "data_extraction_rules"]) {
      expect(read("android/app/src/main/AndroidManifest.xml")).toContain(`"@xml/${rules}"`);
      expect(read(`android/app/src/main/res/xml/${rules}.xml`)).toContain(
        '<exclude domain="file" path="tiles"/>',
      );
    }
  });

  test("says on iOS why it needs each permission, and registers for no push", () => {
    const plist = read("ios/Crownline/Info.plist");
    const reasons = Object.fromEntries(
      [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)].map((match) =>
        match.slice(1),
      ),
    );
    expect(reasons).toMatchObject({
      LocationWhenInUse: expect.stringContaining("record your balloon"),
      LocationAlwaysAndWhenInUse: expect.stringContaining("while the screen is off"),
      Motion: expect.stringContaining("barometer"),
    });
    expect(plist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location</,
    );
    expect(read("ios/Crownline/Crownline.entitlements")).not.toContain("aps-environment");
  });

  test("links Firebase beside Google Maps", () => {
    expect(read("ios/Podfile")).toContain("react-native-maps/Google");
    expect(read("ios/Podfile")).toMatch(/DisableSPM = true/i);
    expect(JSON.parse(read("ios/Podfile.properties.json"))).toMatchObject({
      "ios.useFrameworks": "static",
      "ios.forceStaticLinking": '["RNFBApp","RNFBCrashlytics"]',
    });
    expect(read("ios/Crownline/AppDelegate.swift")).toContain("FirebaseApp.configure()");
    expect(read("ios/Crownline/AppDelegate.swift")).toContain('provideAPIKey("ios-maps-key")');
    expect(read("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
  });

  test("is refused without its keys, or without https", () => {
    const environment = {
      ...PRODUCTION,
      SERVER_URL: "http://live.example.org",
      GOOGLE_MAPS_IOS_KEY: "",
    };
    expect(() => prebuild(environment)).toThrow(
      "SERVER_URL must be an https address; GOOGLE_MAPS_IOS_KEY is not set",
    );
  });
});

test(
  "a development build needs no keys, and leaves Firebase out",
  () => {
    const read = prebuild(NOTHING_SET);
    expect(read("ios/Crownline/AppDelegate.swift")).not.toContain("Firebase");
    expect(read("android/app/build.gradle")).not.toContain("google-services");
  },
  PREBUILD_MS,
);
