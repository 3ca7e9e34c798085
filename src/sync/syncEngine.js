import { disableNetwork, enableNetwork } from "firebase/firestore";
import mitt from "mitt";

import { loadCaseDetails, loadNextDetailPage } from "./caseDetails.js";
import { createObservable } from "./observable.js";
import { startSender } from "./sender.js";
import { createTaskScope } from "./taskScope.js";
import { sendThroughFunction } from "./transports.js";
import { startUserSync } from "./userSync.js";
import { withTimeout } from "./withTimeout.js";

const MAX_LISTENER_DELAY_MS = 3_000;

/**
 * A user's background work. Nothing touches the network until `start` or `startSending`.
 *
 * - `events`: "conflict" and "rejected" with the server's result; "error" for each failed attempt.
 *   "saveFailed" when a change could not be queued; "reconnect" when the listeners restart;
 *   "online" when the signal returns.
 * - `connection`: an observable `{ isOnline }`.
 * - `feedStates`: an observable whose feed marker keys are true while that listener is current.
 */
export const createSyncEngine = ({
  adapters,
  database,
  queue,
  serverClock,
  userId,
  getFirebase,
}) => {
  const events = mitt();
  const connection = createObservable({ isOnline: true });
  const feedStates = createObservable({});
  const scope = createTaskScope(events);
  let flushQueue = null;
  let getDetailContext = null;

  // Firestore's own backoff reaches 90 s, and React Native tells it nothing about the network.
  const restartFirestore = scope.createWorker(async () => {
    const { firestore } = getFirebase();
    await disableNetwork(firestore);
    // Unsent entries get the returning signal first. Each snapshot would also replay the queue.
    await Promise.allSettled([withTimeout(flushQueue(), MAX_LISTENER_DELAY_MS)]);
    if (scope.isStopped()) return;
    await enableNetwork(firestore);
    events.emit("resume");
  });

  // An empty batch returns the server's time, and warms the function for the first save.
  const measureClockOffset = scope.createWorker(async () => {
    await getFirebase().auth.authStateReady();
    await serverClock.measureRequest(() => sendThroughFunction(getFirebase(), []));
  });

  /** Retries everything that is waiting, without further delay. */
  const resume = () => {
    events.emit("resume");
    if (!getDetailContext) return;
    events.emit("reconnect");
    restartFirestore();
    measureClockOffset();
  };

  const watchDevice = () => {
    scope.onStop(
      adapters.connectivity.subscribe((isOnline) => {
        const wasOnline = connection.getSnapshot().isOnline;
        connection.update({ isOnline });
        if (!isOnline || wasOnline) return;
        events.emit("online");
        resume();
      }),
    );
    let wasInBackground = false;
    scope.onStop(
      adapters.appState.subscribe((appState) => {
        if (appState === "inactive") return;
        if (appState === "active" && wasInBackground) resume();
        wasInBackground = appState === "background";
      }),
    );
  };

  /** Sends the queue without reading anything. Resolves once nothing sendable is left. */
  const startSending = () => {
    if (scope.isStopped()) return Promise.resolve();
    if (!flushQueue) {
      watchDevice();
      const firebase = getFirebase();
      flushQueue = startSender({ scope, firebase, database, queue, serverClock, events });
    }
    return flushQueue();
  };

  const start = () => {
    if (scope.isStopped() || getDetailContext) return;
    startSending();
    const { firestore, restFirestore } = getFirebase();
    getDetailContext = startUserSync({
      scope,
      database,
      firestore,
      restFirestore,
      userId,
      events,
      feedStates,
    });
    measureClockOffset();
  };

  const fetchDetails = async (load, { orgId, caseId, collection }) => {
    const context = getDetailContext?.(orgId);
    if (!context) throw new Error(`Sync of organisation ${orgId} is not initialised`);
    await load(context, caseId, collection);
  };

  /** Fetches a case's documents in one collection, retrying until the returned function is called. */
  const requestCaseDetails = (request) => {
    const requestScope = scope.createChild();
    requestScope.retry(() => fetchDetails(loadCaseDetails, request));
    return requestScope.stop;
  };

  return {
    events,
    connection,
    feedStates,
    start,
    startSending,
    resume,
    requestCaseDetails,
    fetchNextDetailPage: (request) => fetchDetails(loadNextDetailPage, request),
    stop: scope.stop,
  };
};
