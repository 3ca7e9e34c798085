const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only from the layers after it.
const LAYERS = [
  "src/navigation",
  "src/screens",
  "src/components",
  "src/hooks",
  "src/services",
  "src/sync",
  "src/storage",
  "domain",
];
const SHIPPED_FILES = ["index.js", "App.js", "{src,domain,functions,scripts}/**/*.{js,mjs}"];
const TEST_FILES = ["**/*.test.js", "tests/**"];
const REACT_PACKAGES = ["react", "react-native", "react-native-*", "expo", "expo-*"];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(", ")}.`,
  })),
  {
    target: ["App.js", "src/constants", ...LAYERS],
    from: "src/adapters",
    message: "Only index.js imports adapters. Other code receives them as an argument.",
  },
  { target: "domain", from: ["src", "functions"], message: "domain/ imports only itself." },
  { target: ["functions", "scripts"], from: "src", message: "Share code through domain/." },
  {
    target: ".",
    from: ["dev", "tests", "bench"],
    message: "Shipped code imports nothing from dev/, tests/ or bench/.",
  },
];

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/.cache/",
    "**/dist/",
    "tmp/",
    "functions/lib/",
    "android/",
    "ios/",
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-empty": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      // These parse every imported package, which takes most of the run. The bundlers and the
      // tests report the same mistakes.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.config.js", "{dev,functions,scripts,tests,bench}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }] },
  },
  restrictPackages(["src/{services,sync,storage}/**"], REACT_PACKAGES, "This layer has no React."),
  restrictPackages(
    ["domain/**"],
    [...REACT_PACKAGES, "firebase", "firebase-*"],
    "domain/ imports neither React nor Firebase.",
  ),
]);
