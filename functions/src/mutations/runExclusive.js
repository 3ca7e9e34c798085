// One map for the whole instance, which serves many requests at once.
const lastRunByKey = new Map();

/**
 * Runs `task` after every earlier task of this instance that shares one of `keys`.
 *
 * Transactions that read one document and then write it abort each other in Firestore, and each
 * abort costs a second or more of backoff. Waiting here leaves one contender an instance. It only
 * saves time: the transaction is what keeps the data consistent.
 */
export const runExclusive = async (keys, task) => {
  const run = Promise.allSettled(keys.map((key) => lastRunByKey.get(key))).then(task);
  for (const key of keys) lastRunByKey.set(key, run);
  try {
    return await run;
  } finally {
    for (const key of keys) if (lastRunByKey.get(key) === run) lastRunByKey.delete(key);
  }
};
