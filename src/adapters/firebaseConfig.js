// The bundler inlines each `process.env.EXPO_PUBLIC_*` expression, so the names must be written
// out. app.config.js fails the build when a required one is missing.

const readEmulatorConfig = () => ({
  host: process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST,
  authPort: Number(process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_AUTH_PORT),
  firestorePort: Number(process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_FIRESTORE_PORT),
  functionsPort: Number(process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_FUNCTIONS_PORT),
});

export const readFirebaseConfig = () => ({
  options: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  },
  functionsRegion: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
  emulators: process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST ? readEmulatorConfig() : undefined,
});
