import { HttpsError } from "firebase-functions/https";
import { getTotpSecretPath, getUserPath } from "../../../domain/paths.js";
import { normalizeTotpCode } from "../../../domain/twoFactor.js";
import { evaluateAttempt } from "./attempts.js";

const createRefusal = ({ retryAfterMs }) =>
  retryAfterMs > 0
    ? new HttpsError("resource-exhausted", "Too many invalid codes.", { retryAfterMs })
    : new HttpsError("invalid-argument", "Code invalid");

/**
 * Checks `code` and counts the attempt in one transaction, so concurrent calls can neither exceed
 * the limit nor use a code twice. For a valid code it runs `onAccepted(transaction, documents)` in
 * that transaction and returns the result.
 */
export const redeemCode = async (firestore, { userId, code, onAccepted }) => {
  if (typeof code !== "string") {
    throw new HttpsError("invalid-argument", "code must be a string.");
  }
  const userRef = firestore.doc(getUserPath(userId));
  const enrolmentRef = firestore.doc(getTotpSecretPath(userId));

  // The refusal is thrown after the commit: throwing inside would roll back the failure count.
  const { attempt, result } = await firestore.runTransaction(async (transaction) => {
    const [enrolment, user] = await transaction.getAll(enrolmentRef, userRef);
    if (!enrolment.exists) {
      throw new HttpsError("failed-precondition", `User ${userId} has no TOTP enrolment.`);
    }
    const attempt = evaluateAttempt(enrolment.data(), normalizeTotpCode(code), Date.now());
    if (attempt.changes) {
      transaction.update(enrolmentRef, attempt.changes);
    }
    if (!attempt.isAccepted) {
      return { attempt };
    }
    const documents = { user: user.data(), userRef, enrolmentRef };
    return { attempt, result: onAccepted(transaction, documents) };
  });

  if (!attempt.isAccepted) {
    throw createRefusal(attempt);
  }
  return result;
};
