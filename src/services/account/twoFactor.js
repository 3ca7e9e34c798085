import { signInWithCustomToken } from "firebase/auth";
import { httpsCallable } from "firebase/functions";

const REQUEST_TIMEOUT_MS = 20_000;

const callFunction = async ({ functions }, name, data) =>
  (await httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS })(data)).data;

/** Replaces the client's token with one that has the second-factor claim. */
export const verifyCode = async (firebase, code) => {
  const { customToken } = await callFunction(firebase, "verifyTotp", { code });
  await signInWithCustomToken(firebase.auth, customToken);
};

/** Resolves with `{ secret, uri }`. */
export const startEnrolment = (session) => callFunction(session.getFirebase(), "enrollTotp");

export const disableTwoFactor = (session, code) =>
  callFunction(session.getFirebase(), "disableTotp", { code });
