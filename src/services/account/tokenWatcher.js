import { Mutex } from "async-mutex";
import { onAuthStateChanged, reload } from "firebase/auth";

import { isTokenCurrent } from "../../../domain/twoFactor.js";
import { fetchUser } from "../../sync/fetchUser.js";
import { createTaskScope } from "../../sync/taskScope.js";

// A refused request only triggers a check: a failed token refresh causes the same refusal.
const REFUSAL_CODES = ["functions/unauthenticated", "permission-denied"];

const isTokenRevoked = async (firebase) => {
  await firebase.auth.authStateReady();
  if (!firebase.auth.currentUser) return true;
  const user = await fetchUser(firebase);
  const { claims } = await firebase.auth.currentUser.getIdTokenResult();
  return !user || !isTokenCurrent(claims, user);
};

/**
 * Calls `onRevoked` when the session's token can no longer be used: Auth has dropped it after a
 * password change, or two-factor was switched on or reset elsewhere. Offline it never does.
 */
export const watchToken = (session, onRevoked) => {
  const { events } = session.sync;
  const firebase = session.getFirebase();
  const scope = createTaskScope(events);
  const mutex = new Mutex();

  const checkToken = scope.createWorker(async () => {
    const isRevoked = await mutex.runExclusive(() => isTokenRevoked(firebase));
    if (isRevoked && !scope.isStopped()) {
      scope.stop();
      onRevoked();
    }
  });

  const handleError = (error) => {
    if (REFUSAL_CODES.includes(error.code)) checkToken();
  };

  // Auth would otherwise learn of a password change only at the hourly token refresh. A reload
  // restarts every listener, so it is made only when they restart anyway.
  const reloadAccount = scope.createWorker(async () => {
    if (firebase.auth.currentUser) await reload(firebase.auth.currentUser);
  });

  events.on("reconnect", reloadAccount);
  scope.onStop(() => events.off("reconnect", reloadAccount));
  events.on("error", handleError);
  scope.onStop(() => events.off("error", handleError));

  scope.onStop(
    onAuthStateChanged(firebase.auth, (user) => {
      if (!user) checkToken();
    }),
  );
  scope.onStop(
    session.database.subscribe((changes) => {
      if (changes.some(({ collection }) => collection === "users")) checkToken();
    }),
  );

  return {
    /** Holds back checks while `replace` runs, during which the old token is already outdated. */
    replaceToken: (replace) => mutex.runExclusive(replace),
    stop: scope.stop,
  };
};
