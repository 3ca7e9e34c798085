import { isTagConflict } from "../../domain/custody/tagConflict.js";
import { custodyHandlers } from "../../domain/mutations/handlers/custody.js";
import { readQueue } from "../storage/queueRows.js";
import { linkQueueEntries } from "../sync/selectBatch.js";
import { assertCodeIsUnassigned } from "./tags.js";

/** The queue entries of the assignments whose code belongs to someone else. */
export const listTagConflicts = async ({ database }, orgId) =>
  (await readQueue(database)).filter(
    (entry) => entry.mutation.orgId === orgId && isTagConflict(entry),
  );

/** The refused `assignment` mutation, then the mutations of its tag that are held behind it. */
const listConflictedMutations = async ({ database }, assignment) =>
  linkQueueEntries(await readQueue(database))
    .filter(
      ({ mutation, isHeld }) =>
        mutation.id === assignment.id ||
        (isHeld &&
          mutation.mutationType in custodyHandlers &&
          mutation.caseId === assignment.caseId &&
          mutation.changedFields.code === assignment.changedFields.code),
    )
    .map(({ mutation }) => mutation);

export const discardConflictedMutations = async (session, assignment) => {
  const mutations = await listConflictedMutations(session, assignment);
  await session.queue.discard(...mutations.map(({ id }) => id));
};

/**
 * Records the assignment and its held scans again under `code`, with their original times. The
 * originals are discarded last, so that a crash in between loses nothing.
 */
export const moveConflictToCode = async (session, assignment, code) => {
  await assertCodeIsUnassigned(session, assignment.orgId, code);
  const mutations = await listConflictedMutations(session, assignment);
  const changes = mutations.map(({ id, dependsOn, changedFields, ...change }) => ({
    ...change,
    changedFields: {
      ...changedFields,
      code,
      ...(id === assignment.id && { replacedCode: changedFields.code }),
    },
  }));
  await session.queue.enqueue(...changes);
  await session.queue.discard(...mutations.map(({ id }) => id));
};
