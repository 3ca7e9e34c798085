const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const SUPPORT = "<rootDir>/tests/support/jest";
const SOURCE_FILE = ".*\\.(m?js|jsx|tsx?)$";

// Prefixes of package names. A package in neither list is CommonJS and loads untransformed.
const ES_MODULE_PACKAGES = [
  "@noble/",
  "@react-navigation/",
  "@shopify/flash-list/",
  "react-error-boundary/",
  "react-native-paper/",
  "standard-navigation/",
];
// These resolve to ES modules only under React Native's export conditions.
const NATIVE_ES_MODULE_PACKAGES = ["@firebase/", "firebase/", "otpauth/"];
const NATIVE_PACKAGES = ["@expo", "@react-native", "expo", "react-native"];

const sharedOptions = {
  globalSetup: `${SUPPORT}/globalSetup.js`,
  modulePathIgnorePatterns: ["<rootDir>/(tmp|dist|\\.cache|functions/lib)/"],
};

function createTransformOptions(esModulePackages, platform) {
  const babelOptions = { caller: { name: "metro", bundler: "jest", platform } };
  return {
    // The first pattern that matches applies.
    transform: {
      "\\.(png|jpg|ttf|otf)$": "jest-expo/src/preset/assetFileTransformer.js",
      [`/node_modules/(${esModulePackages.join("|")})${SOURCE_FILE}`]: `${SUPPORT}/transformEsModule.cjs`,
      [`/node_modules/${SOURCE_FILE}`]: [`${SUPPORT}/transformNativePackage.cjs`, babelOptions],
      [SOURCE_FILE]: ["babel-jest", babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...esModulePackages, ...NATIVE_PACKAGES].join("|")})`,
    ],
  };
}

function createNodeProject(displayName, testMatch, options) {
  return {
    ...sharedOptions,
    ...createTransformOptions(ES_MODULE_PACKAGES, "ios"),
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
    ...createTransformOptions(
      [...ES_MODULE_PACKAGES, ...NATIVE_ES_MODULE_PACKAGES],
      preset.haste.defaultPlatform,
    ),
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
  setupFilesAfterEnv: [`${SUPPORT}/setUpFlows.js`, `${SUPPORT}/silenceFirestore.js`],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  // A worker grows with each file that renders the app, which slows its garbage collection.
  workerIdleMemoryLimit: "900MB",
  projects: [
    createNodeProject("unit", [
      "{domain,functions/src,scripts,dev,bench,tests/support}/**/*.test.js",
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
    createNodeProject("rules", ["tests/rules/**/*.test.js"], {
      setupFilesAfterEnv: [`${SUPPORT}/silenceFirestore.js`],
    }),
    createNodeProject("functions", ["tests/functions/**/*.test.js"]),
    createNodeProject("faults", ["tests/faults/**/*.test.js"], {
      setupFilesAfterEnv: ["<rootDir>/tests/faults/support/restartCorruptStreams.js"],
    }),
    createNodeProject("browser", ["tests/browser/**/*.test.js"], {
      globalSetup: "<rootDir>/tests/browser/support/globalSetup.js",
    }),
  ],
};
