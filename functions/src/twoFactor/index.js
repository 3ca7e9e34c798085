import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import { getTotpSecretPath, getUserPath } from "../../../domain/paths.js";
import { requireFirstFactor, requireUser } from "../auth/requireUser.js";
import { createEnrolment } from "./attempts.js";
import { redeemCode } from "./redeemCode.js";
import { createEnrolmentUri, generateSecret } from "./totp.js";

/** Returns the user's twoFactorVersion. The first valid code also switches two-factor on. */
const ensureTwoFactorEnabled = (transaction, { user, userRef }) => {
  if (user.twoFactorEnabled) {
    return user.twoFactorVersion;
  }
  const twoFactorVersion = (user.twoFactorVersion ?? 0) + 1;
  transaction.update(userRef, { twoFactorEnabled: true, twoFactorVersion });
  return twoFactorVersion;
};

const removeEnrolment = (transaction, { userRef, enrolmentRef }) => {
  transaction.update(userRef, { twoFactorEnabled: false });
  transaction.delete(enrolmentRef);
};

/** Returns `{ secret, uri }`. Sign-in is unchanged until `verifyTotp` accepts a code for it. */
export const enrollTotp = onCall(async (request) => {
  const firestore = getFirestore();
  const { id, email } = await requireUser(firestore, request);
  const secret = generateSecret();

  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(getUserPath(id)));
    if (user.get("twoFactorEnabled")) {
      throw new HttpsError("failed-precondition", `User ${id} already has twoFactorEnabled.`);
    }
    transaction.set(firestore.doc(getTotpSecretPath(id)), createEnrolment(secret));
  });
  return { secret, uri: createEnrolmentUri(secret, email) };
});

/** Exchanges `{ code }` for `{ customToken }`. */
export const verifyTotp = onCall(async (request) => {
  const firestore = getFirestore();
  const user = await requireFirstFactor(firestore, request);
  const twoFactorVersion = await redeemCode(firestore, {
    userId: user.id,
    code: request.data?.code,
    onAccepted: ensureTwoFactorEnabled,
  });
  // The claim belongs to this token only: setCustomUserClaims would add it to password sign-ins.
  return { customToken: await getAuth().createCustomToken(user.id, { twoFactorVersion }) };
});

/** Switches two-factor off, given a valid `{ code }`. */
export const disableTotp = onCall(async (request) => {
  const firestore = getFirestore();
  const user = await requireUser(firestore, request);
  await redeemCode(firestore, {
    userId: user.id,
    code: request.data?.code,
    onAccepted: removeEnrolment,
  });
});
