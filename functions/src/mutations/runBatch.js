import { logger } from "firebase-functions";

import { decodeSnapshot } from "../../../domain/firestoreCodec.js";
import { groupMutations } from "../../../domain/mutations/dependencies.js";
import { getOrganisationPath } from "../../../domain/paths.js";
import { admitMutation } from "./admitMutation.js";
import { runGroup } from "./runGroup.js";

const readOrganisations = async (firestore, mutations) => {
  const orgIds = [...new Set(mutations.map(({ orgId }) => orgId))];
  const snapshots = await Promise.all(
    orgIds.map((orgId) => firestore.doc(getOrganisationPath(orgId)).get()),
  );
  return new Map(snapshots.map((snapshot) => [snapshot.id, decodeSnapshot(snapshot)]));
};

const deferGroup = (group, error) => {
  const mutationIds = group.map(({ id }) => id);
  logger.warn("Mutation transaction failed", { mutationIds, code: error.code });
  return { results: mutationIds.map((id) => ({ id, status: "deferred" })), documents: [] };
};

/** Returns one result per mutation, in order, and the current state of the documents involved. */
export const runBatch = async ({ firestore, author, mutations, receivedAt }) => {
  const admissions = mutations.map((mutation) => admitMutation(mutation, author));
  const admittedMutations = admissions.map(({ mutation }) => mutation).filter(Boolean);
  const organisations = await readOrganisations(firestore, admittedMutations);

  const groupResponses = await Promise.all(
    groupMutations(admittedMutations).map((group) =>
      runGroup({ firestore, author, organisations, receivedAt }, group).catch((error) =>
        deferGroup(group, error),
      ),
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
