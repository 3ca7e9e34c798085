import { z } from "zod";

import { OPEN_CASE_STATUSES } from "../../caseStatus.js";
import { couldBeSamePerson, getNameKey } from "../../duplicateCases.js";
import { getCasePath } from "../../paths.js";
import { idSchema } from "../envelope.js";
import { parseOrReject } from "../errors.js";

const addDuplicate = async (store, caseId, otherCaseId) => {
  const { possibleDuplicateIds = [] } = await store.get(getCasePath(caseId));
  await store.update(getCasePath(caseId), {
    possibleDuplicateIds: [...possibleDuplicateIds, otherCaseId],
  });
};

/** Server only: links the case with each open case that could be the same person, once. */
export const flagPossibleDuplicates = async (store, { orgId, caseId }) => {
  const caseSummary = await store.get(getCasePath(caseId));
  const lastNameKey = getNameKey(caseSummary.lastName);
  await store.update(caseSummary.path, { lastNameKey });

  const { possibleDuplicateIds = [], dismissedDuplicateIds = [] } = caseSummary;
  const knownIds = [caseId, ...possibleDuplicateIds, ...dismissedDuplicateIds];
  const candidates = await store.find("cases", { orgId, lastNameKey, status: OPEN_CASE_STATUSES });
  for (const candidate of candidates.filter(({ isDeleted }) => !isDeleted)) {
    if (knownIds.includes(candidate.id) || !couldBeSamePerson(caseSummary, candidate)) continue;
    await addDuplicate(store, caseId, candidate.id);
    await addDuplicate(store, candidate.id, caseId);
  }
};

const removeDuplicate = async (store, caseId, otherCaseId) => {
  const caseSummary = await store.get(getCasePath(caseId));
  if (!caseSummary?.possibleDuplicateIds?.includes(otherCaseId)) return false;
  await store.update(caseSummary.path, {
    possibleDuplicateIds: caseSummary.possibleDuplicateIds.filter((id) => id !== otherCaseId),
    dismissedDuplicateIds: [...(caseSummary.dismissedDuplicateIds ?? []), otherCaseId],
  });
  return true;
};

const dismissalSchema = z.strictObject({ otherCaseId: idSchema });

export const dismissDuplicate = {
  title: "Possible duplicate dismissed",
  getPath: ({ caseId }) => getCasePath(caseId),
  getLockKeys: ({ changedFields: { otherCaseId } }) =>
    typeof otherCaseId === "string" ? [getCasePath(otherCaseId)] : [],
  validate: (store, { changedFields }) => parseOrReject(dismissalSchema, changedFields),
  apply: async (store, { caseId, changedFields: { otherCaseId } }) => {
    // Only a link that this case holds leads to the other case, so both are in one organisation.
    if (await removeDuplicate(store, caseId, otherCaseId)) {
      await removeDuplicate(store, otherCaseId, caseId);
    }
  },
};
