import { Mutex } from "async-mutex";
import { updateCurrentUser } from "firebase/auth";

import { getUserPath } from "../../../domain/paths.js";
import { readDocument } from "../../storage/documents.js";
import { eraseCache } from "../../storage/eraseCache.js";
import { deleteValue, readValue, writeValue } from "../../storage/keyValues.js";
import {
  isDeviceKeyLost,
  openDeviceDatabase,
  openUserDatabase,
} from "../../storage/openDatabase.js";
import { createObservable } from "../../sync/observable.js";
import { replaceDocument } from "../../sync/serverDocuments.js";
import { createUserSession } from "../userSession.js";
import { countUnsentChanges, createOutbox } from "./outbox.js";
import { createQuickUnlock } from "./quickUnlock.js";
import { requestPasswordReset, verifyPassword } from "./signIn.js";
import { watchToken } from "./tokenWatcher.js";
import { verifyCode } from "./twoFactor.js";

// In the device database: who is signed in, and whose cache is on the phone.
const ACTIVE_USER_KEY = "activeUserId";
const LAST_USER_KEY = "lastUserId";
// In the user's database.
const SELECTED_ORGANISATION_KEY = "selectedOrgId";

const NO_USER = { session: null, quickUnlock: null, selectedOrgId: null };

/**
 * Who uses the phone. `state.status` is "starting", "signedOut", "awaitingCode" or "signedIn".
 * `state.notice` names why a user was signed out, and `state.error` is a storage failure.
 */
export const createAccountStore = ({ adapters, firebaseConfig }) => {
  const environment = { adapters, firebaseConfig };
  const state = createObservable({ ...NO_USER, status: "starting", notice: null, error: null });
  const mutex = new Mutex();
  let deviceDatabase = null;
  let outbox = null;
  let tokenWatcher = null;
  let pendingSignIn = null;

  const runTransition = (transition) =>
    mutex.runExclusive(transition).catch((error) => state.update({ error }));

  const openUser = async (userId) => {
    const session = await createUserSession({ ...environment, userId });
    const quickUnlock = await createQuickUnlock(adapters, userId);
    return { session, quickUnlock };
  };

  const closeUser = async ({ session, quickUnlock }) => {
    tokenWatcher?.stop();
    tokenWatcher = null;
    quickUnlock?.close();
    await session?.close();
  };

  const eraseUserCache = async (userId) => {
    await outbox.stopSending(userId);
    const database = await openUserDatabase(adapters, userId);
    await eraseCache(database).finally(database.close);
  };

  /** Returns to Sign-in. The user's queue and token pass to the outbox. */
  const releaseUser = async (user, { notice = null, shouldEraseCache }) => {
    const { userId, database } = user.session;
    await deleteValue(deviceDatabase, ACTIVE_USER_KEY);
    await outbox.addUser(userId, await countUnsentChanges(database));
    state.update({ ...NO_USER, status: "signedOut", notice });
    await closeUser(user);
    if (shouldEraseCache) await eraseUserCache(userId);
    await outbox.sendAll();
  };

  const endSession = (options) => {
    const user = state.getSnapshot();
    return runTransition(async () => {
      if (user.session && user.session === state.getSnapshot().session) {
        await releaseUser(user, options);
      }
    });
  };

  const resumeUser = async (userId) => {
    const user = await openUser(userId);
    const { database } = user.session;
    // Sign-in stores this document, so without it the database was replaced for lack of its key.
    if (!(await readDocument(database, getUserPath(userId)))) {
      await releaseUser(user, { notice: "storageReset", shouldEraseCache: false });
    } else if (user.quickUnlock.isExhausted()) {
      await releaseUser(user, { notice: "unlockFailed", shouldEraseCache: false });
    } else {
      const selectedOrgId = await readValue(database, SELECTED_ORGANISATION_KEY);
      state.update({ ...user, selectedOrgId, status: "signedIn" });
    }
  };

  const start = () =>
    runTransition(async () => {
      const notice = (await isDeviceKeyLost(adapters)) ? "storageReset" : null;
      deviceDatabase = await openDeviceDatabase(adapters);
      outbox = await createOutbox({ ...environment, deviceDatabase, runTransition });
      state.update({ deviceDatabase, outbox });
      const userId = await readValue(deviceDatabase, ACTIVE_USER_KEY);
      if (userId) await resumeUser(userId);
      else state.update({ status: "signedOut", notice });
      await outbox.sendAll();
    });

  const closePendingSignIn = async () => {
    const firebase = pendingSignIn?.firebase;
    pendingSignIn = null;
    await firebase?.close();
  };

  const completeSignIn = ({ firebase, user: userDocument }) =>
    runTransition(async () => {
      // The sign-in was cancelled, or the store closed, while the server was answering.
      if (pendingSignIn?.firebase !== firebase) return;
      const userId = userDocument.id;
      const lastUserId = await readValue(deviceDatabase, LAST_USER_KEY);
      if (lastUserId && lastUserId !== userId) await eraseUserCache(lastUserId);
      await writeValue(deviceDatabase, LAST_USER_KEY, userId);
      await outbox.removeUser(userId);

      const user = await openUser(userId);
      await updateCurrentUser(user.session.getFirebase().auth, firebase.auth.currentUser);
      await user.session.database.runTransaction(async (transaction) => {
        await replaceDocument(transaction, userDocument);
        await deleteValue(transaction, SELECTED_ORGANISATION_KEY);
      });
      await user.quickUnlock.unlock();
      await writeValue(deviceDatabase, ACTIVE_USER_KEY, userId);
      state.update({ ...user, status: "signedIn", notice: null });
      await closePendingSignIn();
      await outbox.sendAll();
    });

  const submitPassword = async (credentials) => {
    const signIn = await verifyPassword(environment, credentials);
    // The keyboard can submit the form again while the first request is in flight.
    if (pendingSignIn || state.getSnapshot().status !== "signedOut") {
      await signIn.firebase.close();
      return;
    }
    pendingSignIn = signIn;
    if (pendingSignIn.user.twoFactorEnabled) state.update({ status: "awaitingCode" });
    else await completeSignIn(pendingSignIn);
  };

  const submitCode = async (code) => {
    const signIn = pendingSignIn;
    await verifyCode(signIn.firebase, code);
    await completeSignIn(signIn);
  };

  const cancelSignIn = () =>
    runTransition(async () => {
      if (!pendingSignIn) return;
      state.update({ status: "signedOut" });
      await closePendingSignIn();
    });

  /** Connects the signed-in user. Call it once the first screen has rendered from the cache. */
  const startSync = () => {
    const { session } = state.getSnapshot();
    if (!session || tokenWatcher) return;
    session.sync.start();
    tokenWatcher = watchToken(session, () =>
      endSession({ notice: "tokenRevoked", shouldEraseCache: true }),
    );
  };

  const confirmEnrolment = async (code) => {
    const { session } = state.getSnapshot();
    await tokenWatcher.replaceToken(() => verifyCode(session.getFirebase(), code));
    session.sync.resume();
  };

  const selectOrganisation = (orgId) =>
    runTransition(async () => {
      const { session } = state.getSnapshot();
      if (!session) return;
      await writeValue(session.database, SELECTED_ORGANISATION_KEY, orgId);
      state.update({ selectedOrgId: orgId });
    });

  const close = () =>
    runTransition(async () => {
      const user = state.getSnapshot();
      state.update({ ...NO_USER, status: "starting" });
      await closePendingSignIn();
      await closeUser(user);
      await outbox?.close();
      await deviceDatabase?.close();
    });

  return {
    state,
    start,
    close,
    actions: {
      submitPassword,
      submitCode,
      cancelSignIn,
      requestPasswordReset: (email) => requestPasswordReset(environment, email),
      startSync,
      confirmEnrolment,
      selectOrganisation,
      signOut: () => endSession({ shouldEraseCache: true }),
      switchUser: () => endSession({ shouldEraseCache: false }),
      requireFullSignIn: () => endSession({ notice: "unlockFailed", shouldEraseCache: false }),
    },
  };
};
