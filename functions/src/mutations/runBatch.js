import { logger } from "firebase-functions";

import { getLockKeys, groupMutations } from "../../../domain/mutations/dependencies.js";
import { admitMutation } from "./admitMutation.js";
import { runExclusive } from "./runExclusive.js";
import { runGroup } from "./runGroup.js";

const deferGroup = (group, error) => {
  const mutationIds = group.map(({ id }) => id);
  logger.warn("Mutation transaction failed", { mutationIds, code: error.code });
  return { results: mutationIds.map((id) => ({ id, status: "deferred" })), documents: [] };
};

/** Returns one result per mutation, in order, and the current state of the documents involved. */
export const runBatch = async ({ firestore, author, mutations, receivedAt }) => {
  const admissions = mutations.map((mutation) => admitMutation(mutation, author));
  const admittedMutations = admissions.map(({ mutation }) => mutation).filter(Boolean);

  const groupResponses = await Promise.all(
    groupMutations(admittedMutations).map((group) =>
      runExclusive(group.flatMap(getLockKeys), () =>
        runGroup({ firestore, author, receivedAt }, group),
      ).catch((error) => deferGroup(group, error)),
    ),
  );

  const resultById = new Map(
    groupResponses.flatMap(({ results }) => results).map((result) => [result.id, result]),
  );
  return {
    results: admissions.map(({ mutation, result }) => result ?? resultById.get(mutation.id)),
    documents: groupResponses.flatMap(({ documents }) => documents),
  };
};
