import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { PORTAL_SIGNING_KEY } from "../environment.js";
import { PROJECT_ID } from "../ports.js";
import { TEST_LOGINS, TEST_PASSWORD } from "../testLogins.js";
import { runCommand } from "./command.js";

const DEVELOPMENT_SOURCE = /^\/?(dev|tests|bench)\//;
const DEVELOPMENT_STRINGS = [
  PROJECT_ID,
  PORTAL_SIGNING_KEY,
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
];

async function checkBundle(platform) {
  const directory = path.join("dist/_expo/static/js", platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith(".map"));
  const mapFile = path.join(directory, mapName);
  const { sources } = JSON.parse(await readFile(mapFile));
  const bundle = await readFile(mapFile.replace(/\.map$/, ""));

  if (!sources.includes("/index.js")) {
    throw new Error(`${mapFile} does not list /index.js, so its source paths cannot be checked.`);
  }
  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    ...DEVELOPMENT_STRINGS.filter((value) => bundle.includes(value)),
  ];
  if (findings.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${findings.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, and no test login.`);
}

await runCommand(async () => {
  await checkBundle("ios");
  await checkBundle("android");
});
