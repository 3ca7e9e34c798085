import { dequal } from "dequal";

import { getOrganisationPath } from "../../domain/paths.js";
import { readEntries, writeEntries } from "../storage/documentRows.js";
import { rematerialize } from "./materialize.js";

const writeServerDocuments = (transaction, documents, previousEntries) =>
  writeEntries(
    transaction,
    documents.map((server) => ({
      path: server.path,
      server,
      pending: previousEntries.get(server.path)?.pending ?? null,
    })),
    previousEntries,
  );

/**
 * Stores the documents that are newer than the cached ones, and whose organisation is cached: a
 * response that arrives after a sign-out or a removal must not refill the cache. Returns how many
 * it stored; the caller then rematerialises.
 */
export const upsertDocuments = async (transaction, documents) => {
  const organisationPaths = documents.map(({ orgId }) => getOrganisationPath(orgId));
  const entries = await readEntries(transaction, [
    ...new Set(organisationPaths),
    ...documents.map(({ path }) => path),
  ]);
  const newestByPath = new Map();
  for (const document of documents) {
    const newest = newestByPath.get(document.path) ?? entries.get(document.path)?.server;
    const isNewer = !newest || document.version > newest.version;
    if (isNewer && entries.has(getOrganisationPath(document.orgId))) {
      newestByPath.set(document.path, document);
    }
  }
  await writeServerDocuments(transaction, [...newestByPath.values()], entries);
  return newestByPath.size;
};

/** Stores a user or organisation document, which has no version. */
export const replaceDocument = async (transaction, document) => {
  const entries = await readEntries(transaction, [document.path]);
  if (dequal(entries.get(document.path)?.server, document)) return;
  await writeServerDocuments(transaction, [document], entries);
  await rematerialize(transaction);
};

export const storeDocuments = async (transaction, documents) => {
  if (documents.length === 0) return;
  if ((await upsertDocuments(transaction, documents)) > 0) await rematerialize(transaction);
};
