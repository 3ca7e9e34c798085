import { HttpsError } from "firebase-functions/https";
import { getUserPath } from "../../../domain/paths.js";
import { isTokenCurrent } from "../../../domain/twoFactor.js";

const createStaleTokenError = () =>
  new HttpsError("unauthenticated", "The token lacks the current twoFactorVersion claim.");

const loadCaller = async (firestore, request) => {
  if (!request.auth) {
    throw new HttpsError("unauthenticated", "The request has no ID token.");
  }
  const snapshot = await firestore.doc(getUserPath(request.auth.uid)).get();
  if (!snapshot.exists) {
    throw new HttpsError("unauthenticated", `users/${request.auth.uid} does not exist.`);
  }
  return { ...snapshot.data(), id: snapshot.id };
};

/** Returns `{ id, ...userDocument }` for a fully signed-in caller, or throws "unauthenticated". */
export const requireUser = async (firestore, request) => {
  const user = await loadCaller(firestore, request);
  if (!isTokenCurrent(request.auth.token, user)) {
    throw createStaleTokenError();
  }
  return user;
};

/** As `requireUser`, but also admits a password-only token. For `verifyTotp` alone. */
export const requireFirstFactor = async (firestore, request) => {
  const user = await loadCaller(firestore, request);
  const isPasswordOnly = request.auth.token.twoFactorVersion === undefined;
  if (!isPasswordOnly && !isTokenCurrent(request.auth.token, user)) {
    throw createStaleTokenError();
  }
  return user;
};
