import { getCasePath, getMemberPath } from "../../domain/paths.js";
import { formatPersonName } from "../../domain/personName.js";
import { readDocuments } from "../storage/documents.js";

const readNamesById = async (database, paths, getName) => {
  const documents = await readDocuments(database, paths);
  return new Map(documents.map((document) => [document.id, getName(document)]));
};

/** Adds `caseName` to each of `documents`: null without a case, or when it is not cached. */
export const addCaseNames = async (database, documents) => {
  const paths = documents.filter(({ caseId }) => caseId).map(({ caseId }) => getCasePath(caseId));
  const names = await readNamesById(database, paths, formatPersonName);
  return documents.map((document) => ({
    ...document,
    caseName: names.get(document.caseId) ?? null,
  }));
};

/** The display names of the members who caused `notifications`, by `actorId`. */
export const readActorNames = (database, notifications) => {
  const paths = notifications
    .filter(({ actorId }) => actorId)
    .map(({ orgId, actorId }) => getMemberPath(orgId, actorId));
  return readNamesById(database, paths, ({ displayName }) => displayName);
};
