// Packages that ship ES modules or untranspiled source, which Jest must transform.
const ES_MODULES = ["ky", "flatbush", "flatqueue", "suncalc", "saxen", "@exodus/bytes"];
const NATIVE_SOURCES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "standard-navigation",
  "@shopify",
];

const transformOnly = (packages) => [`/node_modules/(?!${packages.join("|")})`];
const PHONE_TESTS = [
  "<rootDir>/mobile/**/*.test.tsx",
  "<rootDir>/mobile/services/device/**/*.test.ts",
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/mobile/services/device/"],
      transform: { "\\.[jt]s$": "@swc/jest" },
      transformIgnorePatterns: transformOnly(ES_MODULES),
    },
    ...["ios", "android"].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: PHONE_TESTS,
      transform: {
        "\\.[jt]sx?$": [
          "babel-jest",
          { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
        ],
      },
      transformIgnorePatterns: transformOnly([...ES_MODULES, ...NATIVE_SOURCES]),
    })),
  ],
};
