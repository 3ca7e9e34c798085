import {
  inMemoryPersistence,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from "firebase/auth";

import { fetchUser } from "../../sync/fetchUser.js";
import { createFirebaseClient } from "../../sync/firebaseClient.js";

// The token stays in memory until every factor has passed, so a kill cannot skip the code.
const createTemporaryClient = ({ adapters, firebaseConfig }) =>
  createFirebaseClient({
    firebaseConfig,
    name: adapters.random.createId(),
    persistence: inMemoryPersistence,
  });

/** Resolves with `{ firebase, user }`. The caller closes `firebase`. */
export const verifyPassword = async (environment, { email, password }) => {
  const firebase = createTemporaryClient(environment);
  try {
    await signInWithEmailAndPassword(firebase.auth, email, password);
    const user = await fetchUser(firebase);
    if (!user) {
      const message = `users/${firebase.auth.currentUser.uid} does not exist`;
      throw Object.assign(new Error(message), { code: "account/not-provisioned" });
    }
    return { firebase, user };
  } catch (error) {
    await firebase.close();
    throw error;
  }
};

export const requestPasswordReset = async (environment, email) => {
  const firebase = createTemporaryClient(environment);
  try {
    await sendPasswordResetEmail(firebase.auth, email);
  } catch (error) {
    // The answer must not reveal which addresses have an account.
    if (error.code !== "auth/user-not-found") throw error;
  } finally {
    await firebase.close();
  }
};
