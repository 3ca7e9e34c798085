import { provisionOrganisation } from "../../scripts/provisioning/provisionOrganisation.js";
import { TEST_LOGINS, TWO_FACTOR_LOGIN } from "../testLogins.js";
import { seedCaseData } from "./caseData.js";
import alderCreek from "./organisations/alderCreek.js";
import riviere from "./organisations/riviere.js";
import willowBend from "./organisations/willowBend.js";
import { seedTwoFactor } from "./twoFactor.js";

export const ORGANISATIONS = [alderCreek, riviere, willowBend];

function listUsers(orgId) {
  return Object.values(TEST_LOGINS)
    .filter((login) => login.orgIds.includes(orgId))
    .map(({ orgIds, ...user }) => user);
}

/** Fills empty emulators. Dates are relative to `now`, in epoch milliseconds. */
export async function seedEmulators({ auth, firestore, now = Date.now() }) {
  for (const organisation of ORGANISATIONS) {
    const users = listUsers(organisation.id);
    await provisionOrganisation({ auth, firestore }, { organisation, users });
  }
  await seedTwoFactor({ auth, firestore, email: TWO_FACTOR_LOGIN.email });
  await seedCaseData({ firestore, now });
}
