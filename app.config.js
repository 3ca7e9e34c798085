const { version } = require("./package.json");

const REQUIRED_VARIABLE_NAMES = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN",
  "EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION",
];
const EMULATOR_VARIABLE_NAMES = [
  "EXPO_PUBLIC_FIREBASE_EMULATOR_AUTH_PORT",
  "EXPO_PUBLIC_FIREBASE_EMULATOR_FIRESTORE_PORT",
  "EXPO_PUBLIC_FIREBASE_EMULATOR_FUNCTIONS_PORT",
];
const APPLICATION_ID = "app.laurel.staff";
// The stores require a higher number for every upload.
const BUILD_NUMBER = 2;
// The theme's header colours.
const LIGHT_BRAND_COLOR = "#0B4F8F";
const DARK_BRAND_COLOR = "#10263D";

const validateEnvironment = () => {
  const names = process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST
    ? [...REQUIRED_VARIABLE_NAMES, ...EMULATOR_VARIABLE_NAMES]
    : REQUIRED_VARIABLE_NAMES;
  const missingNames = names.filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(", ")}. See .env.example.`);
  }
};

module.exports = () => {
  validateEnvironment();
  return {
    name: "Laurel",
    slug: "laurel",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./src/assets/icon.png",
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      infoPlist: {
        // HTTPS only, except for Metro and the emulators on the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./src/assets/adaptive-icon.png",
        monochromeImage: "./src/assets/adaptive-icon.png",
        backgroundColor: LIGHT_BRAND_COLOR,
      },
      // The libraries declare these for features that Laurel does not use. DETECT_SCREEN_CAPTURE
      // must stay: expo-screen-capture registers a callback that requires it at start-up.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_IMAGES",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    // The icon font has no entry: react-native-paper imports the package's dynamic entry, which
    // loads the font through expo-font. Its config plugin is for the static entry only.
    plugins: [
      [
        "expo-camera",
        {
          cameraPermission:
            "Laurel uses the camera to scan the tags on people and belongings in your care.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-local-authentication",
        {
          faceIDPermission: "Laurel uses Face ID so that you can unlock it without your password.",
        },
      ],
      [
        "expo-notifications",
        { icon: "./src/assets/notification-icon.png", color: LIGHT_BRAND_COLOR },
      ],
      "expo-secure-store",
      [
        "expo-splash-screen",
        {
          image: "./src/assets/splash-icon.png",
          imageWidth: 160,
          backgroundColor: LIGHT_BRAND_COLOR,
          dark: { image: "./src/assets/splash-icon.png", backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      ["expo-sqlite", { useSQLCipher: true }],
    ],
  };
};
