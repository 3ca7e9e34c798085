import { getHandler } from "../../domain/mutations/registry.js";
import { MUTATIONS, readQueue } from "../storage/queueRows.js";
import { selectBatch } from "./selectBatch.js";
import { sendDirectly, sendThroughFunction } from "./transports.js";

const isPersonal = ({ mutation }) => Boolean(getHandler(mutation).isPersonal);

/**
 * Sends the queue whenever it changes, with one request in flight per transport. Returns a
 * function that resolves once nothing sendable is left, or the scope has stopped.
 */
export const startSender = ({ scope, firebase, database, queue, serverClock, events }) => {
  const sendBatch = async (send, batch) => {
    await firebase.auth.authStateReady();
    // Firestore would refuse a signed-out write, which must pause the queue and fail nothing.
    if (!firebase.auth.currentUser) throw new Error("Cannot send mutations: no current user");
    const response = await send(firebase, batch);
    if (response.serverTime) await serverClock.recordServerTime(response.serverTime);
    await queue.settle(response);

    for (const result of response.results) {
      if (result.status === "conflict") events.emit("conflict", result);
      if (result.status === "rejected") events.emit("rejected", result);
    }
    const deferredResult = response.results.find(({ status }) => status === "deferred");
    if (deferredResult) throw new Error(`Mutation deferred: id=${deferredResult.id}`);
  };

  const createLane = (send, isInLane) =>
    scope.createWorker(async ({ failureCount, resetBackoff }) => {
      const readBatch = async (count) =>
        selectBatch((await readQueue(database)).filter(isInLane), count);
      let batch = await readBatch(failureCount);
      while (batch.length > 0 && !scope.isStopped()) {
        await sendBatch(send, batch);
        resetBackoff();
        batch = await readBatch(0);
      }
    });

  const lanes = [
    createLane(sendThroughFunction, (entry) => !isPersonal(entry)),
    createLane(sendDirectly, isPersonal),
  ];
  const flush = () => Promise.all(lanes.map((startLane) => startLane()));

  scope.onStop(
    database.subscribe((changes) => {
      if (changes.some(({ collection }) => collection === MUTATIONS)) flush();
    }),
  );
  flush();
  return flush;
};
