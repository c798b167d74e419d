import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import type { BuildSettings } from "./types/build";

const { env } = process;
const production = env.APP_PROFILE === "production";

if (production) {
  const keys = [
    "GOOGLE_MAPS_ANDROID_KEY",
    "GOOGLE_MAPS_IOS_KEY",
    "GOOGLE_SERVICES_JSON",
    "GOOGLE_SERVICES_PLIST",
  ];
  const faults = [
    ...["SERVER_URL", "TILE_URL"]
      .filter((name) => !/^https:\/\/\S+$/.test(env[name] ?? ""))
      .map((name) => `${name} must be an https address`),
    ...keys.filter((name) => !env[name]).map((name) => `${name} is not set`),
  ];
  if (faults.length > 0)
    throw new Error(`Cannot make a production build: ${faults.join("; ")}. See docs/releasing.md.`);
}

const APP_ID = "app.crownline";
const BUILD_NUMBER = env.BUILD_NUMBER || "1";
const SKY = "#006699";
const NOTIFICATION_ICON = "./assets/notification-icon.png";

const WHILE_IN_USE =
  "Crownline uses your location to record your balloon's track, show it on the map, and share it with your crew if you choose to.";
const ALWAYS =
  "Crownline keeps recording your flight while the screen is off. It uses your location in the background only for a recording that you start.";
const MOTION =
  "Crownline reads the barometer to show your altitude and your rate of climb in flight.";

const extra: BuildSettings = {
  serverUrl: (env.SERVER_URL || "http://localhost:3000").replace(/\/+$/, ""),
  ...(env.TILE_URL && { tileUrl: env.TILE_URL }),
  userAgent: `Crownline/${version} (${APP_ID})`,
  hasFirebase: Boolean(env.GOOGLE_SERVICES_JSON && env.GOOGLE_SERVICES_PLIST),
};

// Beside Google Maps, Firebase builds on iOS only as static CocoaPods frameworks.
const FIREBASE_PLUGINS: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

const config: ExpoConfig = {
  name: "Crownline",
  slug: "crownline",
  scheme: "crownline",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: SKY,
  primaryColor: SKY,
  icon: "./assets/icon.png",
  extra,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIRequiredDeviceCapabilities: ["arm64", "location-services", "gps"] },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    ...(extra.hasFirebase && { googleServicesFile: String(env.GOOGLE_SERVICES_PLIST) }),
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: SKY,
    },
    // The location task's jobs are persisted, which Android allows only with the boot permission.
    permissions: ["RECEIVE_BOOT_COMPLETED", "POST_NOTIFICATIONS", "VIBRATE"],
    blockedPermissions: [
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
    ...(extra.hasFirebase && { googleServicesFile: String(env.GOOGLE_SERVICES_JSON) }),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHILE_IN_USE,
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: ALWAYS,
        motionUsagePermission: MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ["expo-sensors", { motionPermission: MOTION }],
    // Plugins act last to first, and this one undoes a part of the next.
    "./plugins/withoutPush.ts",
    ["expo-notifications", { icon: NOTIFICATION_ICON, color: SKY }],
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: SKY },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ["./plugins/withTileUserAgent.ts", { userAgent: extra.userAgent }],
    "./plugins/withoutTileBackup.ts",
    ...(extra.hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
