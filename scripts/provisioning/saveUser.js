import { FieldValue } from "firebase-admin/firestore";
import { getMemberPath, getUserPath } from "../../domain/paths.js";

const INITIAL_USER_FIELDS = { orgIds: [], twoFactorEnabled: false, twoFactorVersion: 0 };

function getMemberReference(firestore, orgId, userId) {
  return firestore.doc(getMemberPath(orgId, userId));
}

/** An unchanged member keeps its `version` and `updatedAt`, so no phone downloads it again. */
function writeMember(transaction, snapshot, fields) {
  if (Object.entries(fields).every(([name, value]) => snapshot.get(name) === value)) return;
  const version = (snapshot.get("version") ?? 0) + 1;
  const updatedAt = FieldValue.serverTimestamp();
  transaction.set(snapshot.ref, { ...fields, version, updatedAt }, { merge: true });
}

export async function findAccount(auth, email) {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (error.code === "auth/user-not-found") return null;
    throw error;
  }
}

/**
 * Creates or updates the account with this `email` and its user document, and returns its id.
 * `id` and `password` apply to a new account only. Memberships and two-factor fields are kept.
 */
export async function saveAccount({ auth, firestore }, { id, email, password, displayName, role }) {
  const account =
    (await findAccount(auth, email)) ?? (await auth.createUser({ uid: id, email, password }));
  await auth.updateUser(account.uid, { displayName });

  const reference = firestore.doc(getUserPath(account.uid));
  await firestore.runTransaction(async (transaction) => {
    const user = { ...INITIAL_USER_FIELDS, ...(await transaction.get(reference)).data() };
    // A name and a role belong to the user, so every staff directory that lists them follows.
    const members = await Promise.all(
      user.orgIds.map((orgId) =>
        transaction.get(getMemberReference(firestore, orgId, account.uid)),
      ),
    );
    transaction.set(reference, { ...user, email, displayName, role });
    members.forEach((member, index) => {
      const orgId = user.orgIds[index];
      writeMember(transaction, member, { orgId, displayName, email, role, isActive: true });
    });
  });
  return account.uid;
}

export async function saveMembership({ firestore }, { orgId, userId }) {
  await firestore.runTransaction(async (transaction) => {
    const [user, member] = await transaction.getAll(
      firestore.doc(getUserPath(userId)),
      getMemberReference(firestore, orgId, userId),
    );
    const { displayName, email, role } = user.data();
    transaction.update(user.ref, { orgIds: FieldValue.arrayUnion(orgId) });
    writeMember(transaction, member, { orgId, displayName, email, role, isActive: true });
  });
}

/** Ends the user's access. The member stays, inactive, so that their past work keeps its author. */
export async function removeMembership({ firestore }, { orgId, userId }) {
  await firestore.runTransaction(async (transaction) => {
    const [user, member] = await transaction.getAll(
      firestore.doc(getUserPath(userId)),
      getMemberReference(firestore, orgId, userId),
    );
    if (user.exists) transaction.update(user.ref, { orgIds: FieldValue.arrayRemove(orgId) });
    writeMember(transaction, member, { isActive: false });
  });
}
