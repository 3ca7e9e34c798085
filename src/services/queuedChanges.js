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

// The other fields of a conflicting edit are still shown with the author's values.
const listWithheldFields = ({ mutation, result }) =>
  result.conflicts?.flatMap(({ fields }) => fields) ?? Object.keys(mutation.changedFields);

/**
 * The first of `blockedEntries` that edits one of `fieldNames` in the document at `path`. A further
 * edit would start from the server's value, and conflict with this one once it is sent again.
 */
export const findBlockedEdit = (blockedEntries, path, fieldNames) =>
  blockedEntries.find((entry) => {
    const { isCreation, getPath } = getHandler(entry.mutation);
    if (isCreation || getPath(entry.mutation) !== path) return false;
    return listWithheldFields(entry).some((name) => fieldNames.includes(name));
  });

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
