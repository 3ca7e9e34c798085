import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";

import { createUserSession } from "../../src/services/userSession.js";
import { countQueueEntries } from "../../src/storage/queueRows.js";
import { areFeedsLive } from "../../src/sync/feeds.js";
import { waitUntil } from "./waitUntil.js";

/** Opens `user`'s database and queue on `device`. It uses no network. */
export const createSession = ({ adapters, firebaseConfig }, user) =>
  createUserSession({
    adapters: { ...adapters, createAuthPersistence: () => inMemoryPersistence },
    firebaseConfig,
    userId: user.id,
  });

export const signInSession = (session, { email, password }) =>
  signInWithEmailAndPassword(session.getFirebase().auth, email, password);

export const startSession = async (session, user) => {
  await signInSession(session, user);
  session.sync.start();
};

/** Signs `user` in on `device` and starts syncing, without rendering anything. */
export const openSession = async (device, user) => {
  const session = await createSession(device, user);
  await startSession(session, user);
  return session;
};

export const waitUntilLive = (session, orgId) =>
  waitUntil(() => areFeedsLive(session.sync.feedStates, orgId));

export const waitUntilSent = (session) =>
  waitUntil(async () => (await countQueueEntries(session.database)).waiting === 0);
