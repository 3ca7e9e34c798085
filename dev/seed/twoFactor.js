import { getTotpSecretPath, getUserPath } from "../../domain/paths.js";
import { createEnrolment } from "../../functions/src/twoFactor/attempts.js";

export const TWO_FACTOR_SECRET = "LAURELDEVELOPMENTSECRET234567ABC";

/** Switches two-factor on for the seeded user with `email`, using `TWO_FACTOR_SECRET`. */
export const seedTwoFactor = async ({ auth, firestore, email }) => {
  const { uid } = await auth.getUserByEmail(email);
  await firestore
    .batch()
    .set(firestore.doc(getTotpSecretPath(uid)), createEnrolment(TWO_FACTOR_SECRET))
    .update(firestore.doc(getUserPath(uid)), { twoFactorEnabled: true, twoFactorVersion: 1 })
    .commit();
};
