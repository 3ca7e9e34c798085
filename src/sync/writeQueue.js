import { MAX_MUTATION_LENGTH, MUTATION_SCHEMA_VERSION } from "../../domain/mutations/envelope.js";
import { getHandler } from "../../domain/mutations/registry.js";
import { getCasePath } from "../../domain/paths.js";
import { readDocument } from "../storage/documents.js";
import {
  blockMutation,
  deleteMutations,
  insertMutation,
  readQueueEntry,
  replaceMutation,
} from "../storage/queueRows.js";
import { getLocalCaseMarkerKey, writeMarker } from "../storage/syncMarkers.js";
import { materializeMutations, rematerialize } from "./materialize.js";
import { upsertDocuments } from "./serverDocuments.js";

const assertLength = (mutation) => {
  const length = JSON.stringify(mutation).length;
  if (length > MAX_MUTATION_LENGTH) {
    throw new Error(`Mutation length ${length} exceeds MAX_MUTATION_LENGTH ${MAX_MUTATION_LENGTH}`);
  }
};

/** The durable queue. Each method is one SQLite transaction. */
export const createWriteQueue = ({ database, userId, adapters, serverClock }) => {
  const createMutation = async (transaction, change) => {
    const createdAt = adapters.clock.now();
    const mutation = {
      id: adapters.random.createId(),
      schemaVersion: MUTATION_SCHEMA_VERSION,
      authorId: userId,
      caseId: null,
      baseValues: {},
      createdAt,
      clockOffsetMs: serverClock.getOffsetMs(),
      utcOffsetMinutes: -new Date(createdAt).getTimezoneOffset(),
      ...change,
    };
    assertLength(mutation);
    const target = await readDocument(transaction, getHandler(mutation).getPath(mutation));
    return { ...mutation, baseVersion: target?.version ?? 0 };
  };

  const markLocalCase = async (transaction, mutation) => {
    const { caseId, orgId } = mutation;
    const handler = getHandler(mutation);
    if (handler.isCreation && handler.getPath(mutation) === getCasePath(caseId)) {
      await writeMarker(transaction, { key: getLocalCaseMarkerKey(caseId), orgId, value: true });
    }
  };

  /**
   * Queues all `changes` or none, and resolves with their mutations once they are on disk. A change
   * is `{ mutationType, orgId, caseId?, documentId, changedFields, baseValues? }`.
   */
  const enqueue = (...changes) =>
    database.runTransaction(async (transaction) => {
      const mutations = [];
      for (const change of changes) {
        const mutation = await createMutation(transaction, change);
        await insertMutation(transaction, mutation);
        await markLocalCase(transaction, mutation);
        mutations.push(mutation);
      }
      await materializeMutations(transaction, mutations);
      return mutations;
    });

  /** Sends a conflicted or failed mutation again under a new id, with `overrides` applied. */
  const resubmit = (mutationId, overrides = {}) =>
    database.runTransaction(async (transaction) => {
      const entry = await readQueueEntry(transaction, mutationId);
      // A waiting mutation may be in flight, and a new id would defeat deduplication.
      if (!entry || entry.state === "waiting") return;
      const mutation = { ...entry.mutation, ...overrides, id: adapters.random.createId() };
      assertLength(mutation);
      await replaceMutation(transaction, mutationId, mutation);
      await rematerialize(transaction);
    });

  const discard = (...mutationIds) =>
    database.runTransaction(async (transaction) => {
      await deleteMutations(transaction, mutationIds);
      await rematerialize(transaction);
    });

  /** Stores the server's documents in the transaction that dequeues what it applied. */
  const settle = ({ results, documents }) =>
    database.runTransaction(async (transaction) => {
      const appliedIds = results.filter(({ status }) => status === "applied").map(({ id }) => id);
      if (appliedIds.length > 0) await deleteMutations(transaction, appliedIds);
      for (const result of results) {
        if (["conflict", "rejected"].includes(result.status)) {
          await blockMutation(transaction, result);
        }
      }
      await upsertDocuments(transaction, documents);
      await rematerialize(transaction);
    });

  return { enqueue, resubmit, discard, settle };
};
