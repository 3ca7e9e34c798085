import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { resetEnrolment } from "./provisioning/resetEnrolment.js";

const USAGE = "Usage: npm run reset-two-factor -- <email> --project <project id>";

async function runReset() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: "string" } },
  });
  if (positionals.length !== 1 || !values.project) throw new Error(USAGE);

  const [email] = positionals;
  const app = initializeApp({ projectId: values.project });
  await resetEnrolment({ auth: getAuth(app), firestore: getFirestore(app) }, email);
  console.log(`Two-factor is off for ${email}, who is signed out on every device.`);
}

try {
  await runReset();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
