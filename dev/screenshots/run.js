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
import { OUTPUT_DIRECTORY, capturePage } from "./capture.js";

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, "scenarios");
const OFFLINE_ERROR = /net::ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

async function findScenarios(pattern = "") {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const matches = fileNames.filter((fileName) => new RegExp(pattern, "i").test(fileName));
  if (matches.length === 0) {
    throw new Error(`No scenario matches "${pattern}". Scenarios: ${fileNames.join(", ")}`);
  }
  return matches;
}

async function resetData() {
  await clearEmulatorData(getTestPorts());
  await seedEmulators(connectAdmin(getTestPorts()));
}

async function runScenario(browser, fileName, { allVariants }) {
  const { default: scenario } = await import(path.join(SCENARIO_DIRECTORY, fileName));
  const { context, page, errors, setOffline } = await browser.openDevice({ deviceScaleFactor: 2 });
  try {
    await scenario({
      page,
      setOffline,
      admin: connectAdmin(getTestPorts()),
      capture: (name) => capturePage(page, name, { allVariants }),
      signIn: (login = "owen") => signIn(page, TEST_LOGINS[login] ?? login),
      submitSignIn: (login) => submitSignIn(page, TEST_LOGINS[login] ?? login),
    });
  } catch (error) {
    const file = path.join(OUTPUT_DIRECTORY, `${path.basename(fileName, ".js")}.failure.png`);
    await page.screenshot({ path: file });
    console.error(`  Failed, see ${file}\n${error.stack}`);
    process.exitCode = 1;
  }
  for (const message of new Set(errors)) {
    if (!OFFLINE_ERROR.test(message)) console.log(`  console error: ${message}`);
  }
  await context.close();
}

await runCommand(async ({ defer }) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { all: { type: "boolean" } },
  });
  const fileNames = await findScenarios(positionals[0]);
  await Promise.all([buildPreview(), ensureTestEmulators(defer)]);
  const browser = await launchBrowser();
  defer(browser.close);

  for (const fileName of fileNames) {
    console.log(fileName);
    await resetData();
    await runScenario(browser, fileName, { allVariants: values.all });
  }
});
