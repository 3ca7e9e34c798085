const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const SUPPORT = "<rootDir>/tests/support/jest";

// Packages that ship ES modules, JSX or Flow. Every other package loads untransformed.
const ES_MODULE_PACKAGES = ["@noble/"];
const NATIVE_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  "react-native",
  "@react-native",
  "@react-navigation/",
  "standard-navigation/",
  "expo",
  "@expo",
  "@formatjs/",
  "@shopify/flash-list/",
  "react-error-boundary/",
  "firebase/",
  "@firebase/",
];

const sharedOptions = {
  globalSetup: `${SUPPORT}/globalSetup.js`,
  modulePathIgnorePatterns: ["<rootDir>/(tmp|dist|\\.cache|functions/lib)/"],
};

function createTransformOptions({ packages, platform }) {
  return {
    transform: {
      "\\.(m?js|jsx|tsx?)$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform } },
      ],
      "\\.(png|jpg|ttf|otf)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [`/node_modules/(?!${packages.join("|")})`],
  };
}

function createNodeProject(displayName, testMatch, options) {
  return {
    ...sharedOptions,
    ...createTransformOptions({ packages: ES_MODULE_PACKAGES, platform: "ios" }),
    displayName,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    testEnvironment: "node",
    ...options,
  };
}

function createNativeProject(
  displayName,
  testMatch,
  { preset, setupFilesAfterEnv = [], ...options },
) {
  const { watchPlugins, ...presetOptions } = preset;
  return {
    ...presetOptions,
    ...sharedOptions,
    ...createTransformOptions({
      packages: NATIVE_PACKAGES,
      platform: preset.haste.defaultPlatform,
    }),
    displayName,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    resolver: `${SUPPORT}/resolver.cjs`,
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      `${SUPPORT}/mockNativeLibraries.js`,
      `${SUPPORT}/failOnConsole.js`,
      ...setupFilesAfterEnv,
    ],
    ...options,
  };
}

const flowOptions = {
  testEnvironment: `${SUPPORT}/FlowEnvironment.cjs`,
  setupFilesAfterEnv: [`${SUPPORT}/setUpFlows.js`],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    createNodeProject("unit", [
      "{domain,functions/src,scripts,dev,bench}/**/*.test.js",
      "src/{storage,sync,services,constants}/**/*.test.js",
    ]),
    createNativeProject(
      "components",
      ["src/{components,hooks,screens,adapters,navigation}/**/*.test.js"],
      { preset: iosPreset },
    ),
    createNativeProject("flows", ["tests/flows/**/*.test.js"], {
      preset: iosPreset,
      ...flowOptions,
    }),
    createNativeProject("android", ["tests/flows/entry.test.js"], {
      preset: androidPreset,
      ...flowOptions,
    }),
    createNodeProject("rules", ["tests/rules/**/*.test.js"]),
    createNodeProject("functions", ["tests/functions/**/*.test.js"]),
    createNodeProject("faults", ["tests/faults/**/*.test.js"]),
    createNodeProject("browser", ["tests/browser/**/*.test.js"]),
  ],
};
