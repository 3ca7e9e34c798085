const BASE_PORT = 20000;
const PORT_NAMES = [
  "metro",
  "auth",
  "firestore",
  "firestoreWebsocket",
  "functions",
  "hub",
  "logging",
  "eventarc",
  "tasks",
  "portal",
  "office",
];

export const HOST = "127.0.0.1";
export const PROJECT_ID = "demo-laurel";
export const FUNCTIONS_REGION = "us-central1";

/** Added to a checkout's offset, so that its tests can run beside its dev server. */
export const TEST_PORT_OFFSET = 50;

/** Returns each service's port by name. Checkouts use offsets that are multiples of 100. */
export function getPorts(offset = 0) {
  const firstPort = BASE_PORT + Number(offset);
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, firstPort + index]));
}
