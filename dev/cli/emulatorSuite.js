import { createWriteStream } from "node:fs";
import { copyFile, mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { context } from "esbuild";
import { getBuildOptions } from "../../functions/buildOptions.mjs";
import { PORTAL_SIGNING_KEY } from "../environment.js";
import { HOST, PROJECT_ID } from "../ports.js";
import { startProcess } from "./command.js";
import { assertEmulatorsInstalled, assertPortsAvailable } from "./prerequisites.js";

const EMULATOR_NAMES = ["auth", "firestore", "functions", "hub", "logging", "eventarc", "tasks"];
const READY_MESSAGE = "All emulators ready";
const LOAD_FAILURE_MESSAGE = "Failed to load function definition";

// Not under .cache: the Functions emulator does not watch a path that has a hidden segment.
export function getSuiteDirectory(name) {
  return path.resolve("tmp/emulators", name);
}

/** The CLI reads ports only from firebase.json, so each suite gets a copy with its own. */
async function writeFirebaseConfig(directory, ports) {
  const { firestore, functions, emulators } = JSON.parse(await readFile("firebase.json"));
  for (const name of EMULATOR_NAMES) emulators[name] = { host: HOST, port: ports[name] };
  emulators.firestore.websocketPort = ports.firestoreWebsocket;
  const config = { firestore: { rules: path.resolve(firestore.rules) }, functions, emulators };
  await writeFile(path.join(directory, "firebase.json"), JSON.stringify(config, null, 2));
}

async function writeFunctionsPackage(directory, ports) {
  await mkdir(directory, { recursive: true });
  await copyFile("functions/package.json", path.join(directory, "package.json"));
  await writeFile(
    path.join(directory, ".env.local"),
    `PORTAL_URL=http://${HOST}:${ports.portal}\n`,
  );
  await writeFile(
    path.join(directory, ".secret.local"),
    `PORTAL_SIGNING_KEY=${PORTAL_SIGNING_KEY}\n`,
  );
}

function waitUntilReady({ child, exited }, logFile) {
  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
      if (line.includes(LOAD_FAILURE_MESSAGE)) {
        reject(new Error(`The functions failed to load. See ${logFile}`));
      }
    });
    exited.then((exitCode) => {
      reject(new Error(`The emulators exited with code ${exitCode}. See ${logFile}`));
    }, reject);
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators in a directory of their own, and registers
 * their shutdown with `defer`. With `dataDirectory`, data is loaded from it and saved to it on exit.
 */
export async function startEmulatorSuite({ name, ports, defer, watch = false, dataDirectory }) {
  assertEmulatorsInstalled();
  await assertPortsAvailable(ports);

  const directory = getSuiteDirectory(name);
  await writeFunctionsPackage(path.join(directory, "functions"), ports);
  await writeFirebaseConfig(directory, ports);

  const bundler = await context(getBuildOptions(path.join(directory, "functions/lib")));
  defer(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();

  const args = ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID];
  if (dataDirectory) args.push("--import", dataDirectory, "--export-on-exit");
  const cli = startProcess("firebase", args, {
    cwd: directory,
    stdio: ["ignore", "pipe", "pipe"],
    // Its own process group keeps Ctrl-C from it: a second SIGINT would abort the data export.
    detached: true,
    env: {
      // The CLI keeps one hub locator file per project id in TMPDIR.
      TMPDIR: directory,
      METADATA_SERVER_DETECTION: "none",
      NO_UPDATE_NOTIFIER: "1",
      FUNCTIONS_DISCOVERY_TIMEOUT: "90",
    },
  });
  defer(cli.stop);

  const logFile = path.join(directory, "emulators.log");
  const log = createWriteStream(logFile);
  cli.child.stdout.pipe(log, { end: false });
  cli.child.stderr.pipe(log, { end: false });
  await waitUntilReady(cli, logFile);
  return { logFile, exited: cli.exited };
}
