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
    const response = await send(batch);
    await queue.settle(response);

    for (const result of response.results) {
      if (result.status === "conflict") events.emit("conflict", result);
      if (result.status === "rejected") events.emit("rejected", result);
    }
    return response.results;
  };

  const createLane = (send, isInLane) => {
    // Only an unanswered request shrinks the batch. If a deferral did, the deferred mutation would
    // end up alone in every batch, and nothing behind it would be sent.
    let unansweredCount = 0;
    // Requests that failed without a signal say nothing about the one that has returned.
    events.on("online", () => {
      unansweredCount = 0;
    });
    const readBatch = async () =>
      selectBatch((await readQueue(database)).filter(isInLane), unansweredCount);

    return scope.createWorker(async ({ resetBackoff }) => {
      let batch = await readBatch();
      while (batch.length > 0 && !scope.isStopped()) {
        unansweredCount += 1;
        const results = await sendBatch(send, batch);
        unansweredCount = 0;
        const deferredResult = results.find(({ status }) => status === "deferred");
        if (deferredResult) throw new Error(`Mutation deferred: id=${deferredResult.id}`);
        resetBackoff();
        batch = await readBatch();
      }
    });
  };

  const lanes = [
    createLane(
      (batch) => serverClock.measureRequest(() => sendThroughFunction(firebase, batch)),
      (entry) => !isPersonal(entry),
    ),
    createLane((batch) => sendDirectly(firebase, batch), isPersonal),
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
