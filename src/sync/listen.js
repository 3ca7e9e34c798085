import { Mutex } from "async-mutex";
import { onSnapshot } from "firebase/firestore";

/**
 * Passes each snapshot of `target` to `handleSnapshot`, one at a time. Resolves when the scope
 * stops. Rejects when the listener or a handler fails, and then handles no later snapshot, so
 * that a cursor never passes documents that were not stored.
 */
export const listen = (scope, target, handleSnapshot) => {
  const listenerScope = scope.createChild();
  const mutex = new Mutex();
  return new Promise((resolve, reject) => {
    const fail = (error) => {
      reject(error);
      listenerScope.stop();
    };
    const handleInOrder = (snapshot) =>
      mutex.runExclusive(async () => {
        if (!listenerScope.isStopped()) await handleSnapshot(snapshot).catch(fail);
      });
    listenerScope.onStop(onSnapshot(target, { includeMetadataChanges: true }, handleInOrder, fail));
    listenerScope.onStop(resolve);
  });
};

/** A transaction that is skipped when the scope stops while it waits for its turn. */
export const commitInScope = ({ scope, database }, work) =>
  database.runTransaction((transaction) => (scope.isStopped() ? undefined : work(transaction)));
