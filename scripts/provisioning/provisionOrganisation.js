import { randomUUID } from "node:crypto";
import { validateProvisioningData } from "./provisioningFile.js";
import { saveOrganisation } from "./saveOrganisation.js";
import { findAccount, removeMembership, saveAccount, saveMembership } from "./saveUser.js";

async function assertIdsMatchAccounts(auth, users) {
  for (const [index, { id, email }] of users.entries()) {
    if (!id) continue;
    const { users: accounts } = await auth.getUsers([{ uid: id }, { email }]);
    const other = accounts.find((account) => account.uid !== id || account.email !== email);
    if (other) {
      throw new Error(
        `users[${index}]: id "${id}" and email "${email}" conflict with the account "${other.uid}" (${other.email})`,
      );
    }
  }
}

async function listActiveMemberIds(firestore, orgId) {
  const members = firestore.collection(`organisations/${orgId}/members`);
  const snapshot = await members.where("isActive", "==", true).get();
  return snapshot.docs.map((member) => member.id);
}

/**
 * Makes the backend match `data`, the content of a provisioning file, and returns
 * `{ orgId, createdEmails, userIds, removedUserIds }`. Invalid data writes nothing.
 */
export async function provisionOrganisation(admin, data) {
  const { organisation, users } = validateProvisioningData(data);
  const orgId = organisation.id;
  await assertIdsMatchAccounts(admin.auth, users);
  await saveOrganisation(admin, organisation);

  const userIds = [];
  const createdEmails = [];
  for (const user of users) {
    if (!(await findAccount(admin.auth, user.email))) createdEmails.push(user.email);
    // With a password that nobody knows, the user sets their own through the reset email.
    const userId = await saveAccount(admin, { password: randomUUID(), ...user });
    await saveMembership(admin, { orgId, userId });
    userIds.push(userId);
  }

  const activeMemberIds = await listActiveMemberIds(admin.firestore, orgId);
  const removedUserIds = activeMemberIds.filter((userId) => !userIds.includes(userId));
  for (const userId of removedUserIds) await removeMembership(admin, { orgId, userId });

  return { orgId, createdEmails, userIds, removedUserIds };
}
