import { mkdir } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { connectAdmin } from "../admin.js";
import { getDevPortOffset } from "../environment.js";
import { getPorts } from "../ports.js";
import { ORGANISATIONS, seedEmulators } from "../seed/index.js";
import { TWO_FACTOR_SECRET } from "../seed/twoFactor.js";
import { startStandIns } from "../standIns/index.js";
import { TEST_LOGINS, TEST_PASSWORD, TWO_FACTOR_LOGIN } from "../testLogins.js";
import { runCommand } from "./command.js";
import { DEV_DATA_DIRECTORY } from "./devData.js";
import { clearEmulatorData } from "./emulatorData.js";
import { startEmulatorSuite } from "./emulatorSuite.js";
import { startPreviewCli } from "./previewCli.js";

const SEED_MARKER_PATH = "development/seed";
const POLL_INTERVAL_MS = 250;

/** The marker is written last, so a seed that was interrupted starts over. */
async function seedOnce(ports) {
  const admin = connectAdmin(ports);
  const marker = admin.firestore.doc(SEED_MARKER_PATH);
  if ((await marker.get()).exists) return;
  console.log("Seeding...");
  await clearEmulatorData(ports);
  await seedEmulators(admin);
  await marker.set({ seededAt: new Date() });
}

async function waitUntilServing(url) {
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

function printSummary({ appUrl, standInUrls, logFile }) {
  const getOrganisationName = (orgId) => ORGANISATIONS.find(({ id }) => id === orgId).name;
  const addresses = { app: appUrl, ...standInUrls, "emulator log": logFile };
  const lines = [
    "",
    "Laurel is running.",
    ...Object.entries(addresses).map(([name, address]) => `  ${name.padEnd(14)}${address}`),
    "",
    `Test logins (password ${TEST_PASSWORD})`,
    ...Object.values(TEST_LOGINS).map(
      ({ email, role, orgIds }) =>
        `  ${email.padEnd(20)}${role.padEnd(10)}${orgIds.map(getOrganisationName).join(", ")}`,
    ),
    "",
    `${TWO_FACTOR_LOGIN.email} has two-factor on (secret ${TWO_FACTOR_SECRET}).`,
    "`npm run dev:code` prints the current code. Press Ctrl-C to stop.",
    "",
  ];
  console.log(lines.join("\n"));
}

await runCommand(async ({ defer, waitForStop }) => {
  const ports = getPorts(getDevPortOffset());

  console.log("Starting the emulators...");
  await mkdir(DEV_DATA_DIRECTORY, { recursive: true });
  const suite = await startEmulatorSuite({
    name: "dev",
    ports,
    defer,
    watch: true,
    dataDirectory: DEV_DATA_DIRECTORY,
  });
  const standIns = await startStandIns({ ports });
  defer(() => standIns.close());
  await seedOnce(ports);

  const metro = startPreviewCli(["start", "--localhost", "--port", String(ports.metro)], {
    // Without a terminal for input, Expo prints no menu for a phone that this entry cannot serve.
    stdio: ["ignore", "pipe", "inherit"],
  });
  metro.child.stdout.pipe(process.stdout);
  defer(metro.stop);
  defer(() => console.log("\nSaving the data and stopping..."));

  const failure = Promise.race([
    suite.exited.then(() => `The emulators stopped. See ${suite.logFile}`),
    metro.exited.then((exitCode) => `Metro exited with code ${exitCode}.`),
  ]).then((message) => Promise.reject(new Error(message)));

  const appUrl = `http://localhost:${ports.metro}`;
  await Promise.race([waitUntilServing(appUrl), failure]);
  printSummary({ appUrl, standInUrls: standIns.urls, logFile: suite.logFile });
  await Promise.race([waitForStop(), failure]);
});
