import { resolveFieldConflicts } from "../../domain/mutations/fieldConflicts.js";
import { getHandler } from "../../domain/mutations/registry.js";
import { countQueueEntries, readBlockedEntries, readQueue } from "../storage/queueRows.js";
import { linkQueueEntries } from "../sync/selectBatch.js";

const withTitle = (entry) => ({ ...entry, title: getHandler(entry.mutation).title });

/** Every queue entry in order, with its `title` and whether it `isHeld` behind a refused one. */
export const listQueuedChanges = async ({ database }) =>
  linkQueueEntries(await readQueue(database)).map(withTitle);

/** The entries that need their author: conflicts and failures. */
export const listBlockedChanges = async ({ database }) =>
  (await readBlockedEntries(database)).map(withTitle);

export const countQueuedChanges = ({ database }) => countQueueEntries(database);

/** Keeps the author's values for `keptConflicts`, and the server's for the entry's others. */
export const resolveConflict = ({ queue }, { mutation, result }, keptConflicts) => {
  const resolution = resolveFieldConflicts(mutation, result.conflicts, keptConflicts);
  return Object.keys(resolution.changedFields).length > 0
    ? queue.resubmit(mutation.id, resolution)
    : queue.discard(mutation.id);
};

export const retryChange = ({ queue }, { mutation }) => queue.resubmit(mutation.id);

/** Sends a refused change again with the author's `correction`, a form's saved edit. */
export const correctChange = ({ queue }, { mutation }, correction) =>
  queue.resubmit(mutation.id, {
    changedFields: { ...mutation.changedFields, ...correction.changedFields },
    baseValues: { ...correction.baseValues, ...mutation.baseValues },
  });

export const discardChange = ({ queue }, { mutation }) => queue.discard(mutation.id);
