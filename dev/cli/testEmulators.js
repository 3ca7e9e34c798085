import { existsSync } from "node:fs";
import path from "node:path";
import { getTestPorts } from "../environment.js";
import { PROJECT_ID } from "../ports.js";
import { startStandIns } from "../standIns/index.js";
import { getSuiteDirectory, startEmulatorSuite } from "./emulatorSuite.js";
import { isPortInUse } from "./prerequisites.js";

/** Starts the test emulators with the stand-ins that every test file shares. */
export async function startTestEmulators({ defer, watch }) {
  const ports = getTestPorts();
  const suite = await startEmulatorSuite({ name: "test", ports, defer, watch });
  defer((await startStandIns({ ports })).close);
  return suite;
}

/** Starts the test emulators, unless this checkout's `npm run emulators` already has. */
export async function ensureTestEmulators(defer) {
  const ports = getTestPorts();
  const hubLocatorFile = path.join(getSuiteDirectory("test"), `hub-${PROJECT_ID}.json`);
  if (existsSync(hubLocatorFile) && (await isPortInUse(ports.hub))) return;
  console.log("Starting the emulators...");
  await startTestEmulators({ defer });
}
