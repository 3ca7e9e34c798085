import { linkDependencies } from "../../domain/mutations/dependencies.js";
import { MAX_BATCH_LENGTH, MAX_BATCH_MUTATION_COUNT } from "../../domain/mutations/envelope.js";

/** The queue's entries, each with `dependsOn` filled in and `isHeld` behind a refused mutation. */
export const linkQueueEntries = (queueEntries) => {
  const mutations = linkDependencies(queueEntries.map(({ mutation }) => mutation));
  const blockedIds = new Set();
  return queueEntries.map((entry, index) => {
    const mutation = mutations[index];
    const isHeld = mutation.dependsOn.some((id) => blockedIds.has(id));
    if (isHeld || entry.state !== "waiting") blockedIds.add(mutation.id);
    return { ...entry, mutation, isHeld };
  });
};

/** The batch halves with each failure, so that one eventually fits through a weak signal. */
export const selectBatch = (queueEntries, failureCount) => {
  const maxCount = Math.ceil(MAX_BATCH_MUTATION_COUNT / 2 ** Math.min(failureCount, 8));
  const batch = [];
  let batchLength = "[]".length;
  for (const { mutation, state, isHeld } of linkQueueEntries(queueEntries)) {
    if (state !== "waiting" || isHeld) continue;
    batchLength += JSON.stringify(mutation).length + ",".length;
    if (batch.length === maxCount || batchLength > MAX_BATCH_LENGTH) break;
    batch.push(mutation);
  }
  return batch;
};
