const expoConfig = require("eslint-config-expo/flat");
const prettier = require("eslint-plugin-prettier/recommended");
const unusedImports = require("eslint-plugin-unused-imports");
const { defineConfig, globalIgnores } = require("eslint/config");

const TESTS = ["**/*.test.ts", "**/*.test.tsx"];
const PHONE_LAYERS = ["app", "components", "hooks", "providers", "services"];

const from = (folders, message) => ({
  regex: `^((\\.\\./)+|@crownline/)(${folders.join("|")})(/|$)`,
  message,
});
const noTooling = from(["dev", "test"], "Nothing that ships imports dev/ or test/.");
const noAdapters = {
  regex: "^\\..*/device/",
  message: "Only mobile/index.ts imports the native adapters.",
};
const onlyCore = {
  regex: "^@crownline/(?!core/)|^(\\.\\./)+(core|mobile|server)/",
  message: "Workspaces share code through @crownline/core alone.",
};
const noReact = {
  regex: "^(react|react-native|expo)($|[-/])",
  message: "This runs outside React.",
};
const noInputOutput = { regex: "^node:", message: "core/ does no I/O." };

const restrict = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { "no-restricted-imports": ["error", { patterns: [noTooling, onlyCore, ...patterns] }] },
});
const noLayerAbove = (layer) =>
  from(
    PHONE_LAYERS.slice(0, PHONE_LAYERS.indexOf(layer)),
    `Imports run one way: ${PHONE_LAYERS.join(" → ")} → core.`,
  );

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "mobile/android", "mobile/ios", "**/expo-env.d.ts"]),
  expoConfig,
  prettier,
  {
    plugins: { "unused-imports": unusedImports },
    rules: {
      "unused-imports/no-unused-imports": "error",
      "no-console": "error",
      // The type checker covers these, many times faster.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.ts", "**/*.tsx"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["dev/**", "test/**"], rules: { "no-console": "off" } },
  restrict(["core/**"], [noReact, noInputOutput]),
  restrict(["server/**", "crew/**", "mobile/index.ts"], []),
  restrict(["mobile/**"], [noAdapters], ["mobile/index.ts"]),
  ...["components", "hooks", "providers"].map((layer) =>
    restrict([`mobile/${layer}/**`], [noAdapters, noLayerAbove(layer)]),
  ),
  restrict(["mobile/{theme,types,utils}/**"], [noAdapters, noLayerAbove("services")]),
  restrict(["mobile/services/**"], [noAdapters, noReact, noLayerAbove("services")]),
  restrict(["mobile/services/device/**"], [noLayerAbove("services")]),
]);
