// An outcome is `{ result, paths }`; see `runMutation`. It is kept for as long as a phone may
// replay its mutation, which has no limit, so a conflict is stored without its values: they can be
// a government number or a note's text.

import { describeFieldConflict } from "../../../domain/mutations/fieldConflicts.js";

// The author's id is part of the key, so that nobody can read or occupy another user's outcome.
export const getOutcomePath = (authorId, mutationId) => `mutationResults/${authorId}_${mutationId}`;

const replaceConflicts = (outcome, replaceConflict) => ({
  ...outcome,
  result: { ...outcome.result, conflicts: outcome.result.conflicts.map(replaceConflict) },
});

// Stored as JSON text, because a rejection repeats unvalidated input that Firestore may refuse.
export const writeOutcome = (store, { authorId, id }, outcome) => {
  const storedOutcome = outcome.result.conflicts
    ? replaceConflicts(outcome, ({ fields }) => ({ fields }))
    : outcome;
  store.set(getOutcomePath(authorId, id), { outcome: JSON.stringify(storedOutcome) });
};

const readStoredOutcome = async (store, authorId, mutationId) => {
  const document = await store.get(getOutcomePath(authorId, mutationId));
  return document && JSON.parse(document.outcome);
};

/** Returns null for a new `mutation`. A replayed conflict has the target's current values. */
export const readOutcome = async (store, mutation) => {
  const outcome = await readStoredOutcome(store, mutation.authorId, mutation.id);
  if (!outcome?.result.conflicts) return outcome;
  const [targetPath] = outcome.paths;
  const target = await store.get(targetPath);
  // Membership was checked for `mutation.orgId`, which a replay may have changed.
  const readableTarget = target?.orgId === mutation.orgId ? target : {};
  return replaceConflicts(outcome, ({ fields }) =>
    describeFieldConflict(fields, readableTarget, mutation),
  );
};

export const areDependenciesApplied = async (store, { authorId, dependsOn }) => {
  const outcomes = await Promise.all(dependsOn.map((id) => readStoredOutcome(store, authorId, id)));
  return outcomes.every((outcome) => outcome?.result.status === "applied");
};
