import { FieldValue } from "firebase-admin/firestore";
import { getTotpSecretPath, getUserPath } from "../../domain/paths.js";
import { findAccount } from "./saveUser.js";

/** Switches two-factor off for the user with `email`, and signs them out on every device. */
export async function resetEnrolment({ auth, firestore }, email) {
  const account = await findAccount(auth, email);
  if (!account) throw new Error(`No user has the email "${email}".`);

  await auth.revokeRefreshTokens(account.uid);
  // An ID token outlives revocation by up to an hour. The new twoFactorVersion refuses it at once.
  await firestore
    .batch()
    .update(firestore.doc(getUserPath(account.uid)), {
      twoFactorEnabled: false,
      twoFactorVersion: FieldValue.increment(1),
    })
    .delete(firestore.doc(getTotpSecretPath(account.uid)))
    .commit();
}
