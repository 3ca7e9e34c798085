import { dequal } from "dequal";

import { getCasePath, getCaseRecordPath, parsePath } from "../../domain/paths";
import { listCaseDocuments, readDocument } from "../storage/documents";
import { useLocalQuery } from "./useLocalQuery";

// Each returns undefined until SQLite has answered.

/** Null when the document is not cached. */
export const useDocument = (path) =>
  useLocalQuery({
    queryKey: ["document", path],
    read: ({ database }) => readDocument(database, path),
    watches: { collections: [parsePath(path).collection], path },
  }).data;

export const useCase = (caseId) => useDocument(getCasePath(caseId));

/** `collection` is vitals, demographics, service or intake. */
export const useCaseRecord = (caseId, collection) =>
  useDocument(getCaseRecordPath(caseId, collection));

/** Newest first. */
export const useCaseDocuments = (caseId, collection, limit) =>
  useLocalQuery({
    queryKey: ["caseDocuments", caseId, collection, limit],
    read: ({ database }) => listCaseDocuments(database, caseId, collection, limit),
    watches: { collections: [collection], caseId },
    // Raising `limit` keeps the rows on screen. Another case's rows are never a placeholder.
    placeholderData: (previousDocuments, previousQuery) =>
      dequal(previousQuery?.meta.watches, { collections: [collection], caseId })
        ? previousDocuments
        : undefined,
  }).data;
