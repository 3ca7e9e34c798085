import { mkdir, readFile, rm } from "node:fs/promises";
import { runCommand, startProcess } from "./command.js";
import { ensureTestEmulators } from "./testEmulators.js";

const RESULTS_FILE = ".cache/jest-results.json";

await runCommand(async ({ defer }) => {
  await ensureTestEmulators(defer);
  await mkdir(".cache", { recursive: true });
  await rm(RESULTS_FILE, { force: true });

  const jest = startProcess("jest", [
    ...process.argv.slice(2),
    "--json",
    `--outputFile=${RESULTS_FILE}`,
  ]);
  defer(jest.stop);
  process.exitCode = await jest.exited;

  const results = JSON.parse(await readFile(RESULTS_FILE));
  // A suite that fails to load reports no failed test of its own.
  const failedCount = results.numFailedTests + results.numRuntimeErrorTestSuites;
  console.log(`${results.numPassedTests} passed, ${failedCount} failed`);
});
