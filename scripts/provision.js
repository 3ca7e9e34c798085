import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { parseProvisioningFile } from "./provisioning/provisioningFile.js";
import { provisionOrganisation } from "./provisioning/provisionOrganisation.js";

const USAGE = "Usage: npm run provision -- <file.json> (--project <project id> | --check)";

async function runProvisioning() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: "string" }, check: { type: "boolean" } },
  });
  if (positionals.length !== 1 || !(values.project || values.check)) throw new Error(USAGE);

  const data = parseProvisioningFile(await readFile(positionals[0]));
  if (values.check) {
    console.log(`"${data.organisation.name}" is valid. Users: ${data.users.length}.`);
    return;
  }

  const app = initializeApp({ projectId: values.project });
  const admin = { auth: getAuth(app), firestore: getFirestore(app) };
  const result = await provisionOrganisation(admin, data);
  console.log(`Provisioned "${result.orgId}". Users: ${result.userIds.length}.`);
  for (const email of result.createdEmails) console.log(`Created the account ${email}.`);
  for (const userId of result.removedUserIds) console.log(`Removed the member ${userId}.`);
}

try {
  await runProvisioning();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
