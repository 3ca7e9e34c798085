import {
  countQueuedChanges,
  findBlockedEdit,
  listBlockedChanges,
  listQueuedChanges,
} from "../services/queuedChanges";
import { MUTATIONS } from "../storage/queueRows";
import { useLocalQuery } from "./useLocalQuery";

const NO_ENTRIES = [];

const useQueueQuery = (name, read, options) =>
  useLocalQuery({
    queryKey: ["queue", name],
    read,
    watches: { collections: [MUTATIONS] },
    ...options,
  }).data;

const useBlockedQuery = (options) => useQueueQuery("blocked", listBlockedChanges, options);

export const useQueuedChanges = () => useQueueQuery("all", listQueuedChanges);

export const useBlockedChanges = () => useBlockedQuery() ?? NO_ENTRIES;

/**
 * "failed" while any change to the case is rejected or in conflict, otherwise the summary's own
 * `syncState`. The caller renders again only when its own case is affected.
 */
export const useCaseSyncState = ({ id, syncState }) => {
  const select = (entries) => entries.some(({ mutation }) => mutation.caseId === id);
  return useBlockedQuery({ select }) ? "failed" : syncState;
};

/**
 * Returns `findBlockedEdit(fieldName)`: the rejected or conflicting entry that holds the author's
 * value for that field of the document at `path`, if there is one. The mutation with
 * `correctedId` is the one being corrected, and blocks nothing.
 */
export const useBlockedEdits = (record, path, correctedId) => {
  const entries = useBlockedQuery({ enabled: Boolean(path) }) ?? NO_ENTRIES;
  const otherEntries = entries.filter(({ mutation }) => mutation.id !== correctedId);
  return (fieldName) => findBlockedEdit(otherEntries, path, record.getFieldGroup(fieldName));
};

/** `{ waiting, conflict, failed }`, or undefined until SQLite has answered. */
export const useQueueCounts = () => useQueueQuery("counts", countQueuedChanges);
