// A queue entry is `{ mutation, state, result }`. `state` is "waiting", "conflict" or "failed";
// `result` is the server's answer in the last two.

export const MUTATIONS = "mutations";

const toEntry = (row) => ({
  mutation: JSON.parse(row.payload),
  state: row.state,
  result: JSON.parse(row.result),
});

const changeQueue = async (transaction, sql, params) => {
  await transaction.run(sql, params);
  transaction.recordChange({ collection: MUTATIONS });
};

const selectEntries = async (executor, condition, params) => {
  const rows = await executor.all(
    `SELECT payload, state, result FROM mutations WHERE ${condition} ORDER BY sequence`,
    params,
  );
  return rows.map(toEntry);
};

export const readQueue = (executor) => selectEntries(executor, "true");

export const readBlockedEntries = (executor) => selectEntries(executor, "state != 'waiting'");

export const readQueueEntry = async (executor, mutationId) =>
  (await selectEntries(executor, "id = ?", [mutationId]))[0] ?? null;

/** Returns `{ waiting, conflict, failed }`. */
export const countQueueEntries = async (executor) => {
  const rows = await executor.all("SELECT state, count(*) AS count FROM mutations GROUP BY state");
  const counts = Object.fromEntries(rows.map(({ state, count }) => [state, count]));
  return { waiting: 0, conflict: 0, failed: 0, ...counts };
};

export const insertMutation = (transaction, mutation) =>
  changeQueue(transaction, "INSERT INTO mutations (id, state, payload) VALUES (?, 'waiting', ?)", [
    mutation.id,
    JSON.stringify(mutation),
  ]);

/** The replacement keeps the queue position of `mutationId`. */
export const replaceMutation = (transaction, mutationId, mutation) =>
  changeQueue(
    transaction,
    "UPDATE mutations SET id = ?, state = 'waiting', payload = ?, result = NULL WHERE id = ?",
    [mutation.id, JSON.stringify(mutation), mutationId],
  );

export const blockMutation = (transaction, result) =>
  changeQueue(transaction, "UPDATE mutations SET state = ?, result = ? WHERE id = ?", [
    result.status === "conflict" ? "conflict" : "failed",
    JSON.stringify(result),
    result.id,
  ]);

export const deleteMutations = (transaction, mutationIds) =>
  changeQueue(transaction, "DELETE FROM mutations WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(mutationIds),
  ]);
