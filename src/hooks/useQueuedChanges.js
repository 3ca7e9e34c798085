import {
  countQueuedChanges,
  listBlockedChanges,
  listQueuedChanges,
} from "../services/queuedChanges";
import { MUTATIONS } from "../storage/queueRows";
import { useLocalQuery } from "./useLocalQuery";

const NO_ENTRIES = [];

const useQueueQuery = (name, read) =>
  useLocalQuery({ queryKey: ["queue", name], read, watches: { collections: [MUTATIONS] } }).data;

export const useQueuedChanges = () => useQueueQuery("all", listQueuedChanges);

export const useBlockedChanges = () => useQueueQuery("blocked", listBlockedChanges) ?? NO_ENTRIES;

/** `{ waiting, conflict, failed }`, or undefined until SQLite has answered. */
export const useQueueCounts = () => useQueueQuery("counts", countQueuedChanges);
