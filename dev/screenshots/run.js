import { readdir } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { launchBrowser, signIn, submitSignIn } from "../../tests/browser/support/browser.js";
import { buildPreview } from "../../tests/browser/support/previewBuild.js";
import { connectAdmin } from "../admin.js";
import { runCommand } from "../cli/command.js";
import { clearEmulatorData } from "../cli/emulatorData.js";
import { ensureTestEmulators } from "../cli/testEmulators.js";
import { getTestPorts } from "../environment.js";
import { seedEmulators } from "../seed/index.js";
import { TEST_LOGINS } from "../testLogins.js";
import { OUTPUT_DIRECTORY, VARIANT_NAMES, capturePage } from "./capture.js";
import { watchConsole } from "./consoleProblems.js";

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, "scenarios");

async function findScenarios(pattern = "") {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const matches = fileNames.filter((fileName) => new RegExp(pattern, "i").test(fileName));
  if (matches.length === 0) {
    throw new Error(`No scenario matches "${pattern}". Scenarios: ${fileNames.join(", ")}`);
  }
  return matches;
}

async function resetData() {
  await clearEmulatorData(getTestPorts()).catch((error) => {
    throw new Error(`${error.message} Stop "npm run emulators"; this command then starts its own.`);
  });
  await seedEmulators(connectAdmin(getTestPorts()));
}

function parseVariantNames(list) {
  const names = list?.split(",") ?? VARIANT_NAMES;
  const unknownName = names.find((name) => !VARIANT_NAMES.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown variant "${unknownName}". Variants: ${VARIANT_NAMES.join(", ")}`);
  }
  return names;
}

/** Delays the page's requests to `url` until the returned function is called. */
async function holdRequests(page, url) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Resolves with the number of distinct problems, each of which it has printed. */
async function runScenario(browser, fileName, variantNames) {
  const { default: scenario } = await import(path.join(SCENARIO_DIRECTORY, fileName));
  const { context, page, setOffline } = await browser.openDevice({ deviceScaleFactor: 2 });
  const problems = new Set();
  const expectedErrors = [];
  const onProblem = (problem) => {
    if (expectedErrors.some((pattern) => pattern.test(problem))) return;
    if (!problems.has(problem)) console.error(`    ${problem}`);
    problems.add(problem);
  };
  let hasBeenOffline = false;
  await watchConsole(page, { hasBeenOffline: () => hasBeenOffline, onProblem });

  try {
    await scenario({
      page,
      setOffline: (isOffline) => {
        hasBeenOffline ||= isOffline;
        return setOffline(isOffline);
      },
      holdRequests: (url) => holdRequests(page, url),
      expectError: (pattern) => expectedErrors.push(pattern),
      admin: connectAdmin(getTestPorts()),
      capture: (name) => capturePage(page, name, { variantNames, onProblem }),
      signIn: (login = "owen") => signIn(page, TEST_LOGINS[login] ?? login),
      submitSignIn: (login) => submitSignIn(page, TEST_LOGINS[login] ?? login),
    });
  } catch (error) {
    const file = path.join(OUTPUT_DIRECTORY, `${path.basename(fileName, ".js")}.failure.png`);
    await page.screenshot({ path: file });
    onProblem(`Failed, see ${file}\n${error.stack}`);
  }
  await context.close();
  return problems.size;
}

await runCommand(async ({ defer }) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: "string" } },
  });
  const variantNames = parseVariantNames(values.variants);
  const fileNames = await findScenarios(positionals[0]);
  await Promise.all([buildPreview(), ensureTestEmulators(defer)]);
  const browser = await launchBrowser();
  defer(browser.close);

  let problemCount = 0;
  for (const fileName of fileNames) {
    console.log(fileName);
    await resetData();
    problemCount += await runScenario(browser, fileName, variantNames);
  }
  console.log(`Saved in ${OUTPUT_DIRECTORY}`);
  if (problemCount > 0) throw new Error(`Problems found: ${problemCount}`);
});
