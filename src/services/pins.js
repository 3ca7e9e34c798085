import { enqueueChange, getCaseTarget } from "./changes.js";

export const MAX_PIN_COUNT = 20;

/** Latest pin first. A pin on a case that no longer exists is left out, and takes no slot. */
export const listPinnedCaseIds = async ({ database }, orgId) => {
  const rows = await database.all(
    `SELECT case_id FROM documents AS pins CROSS JOIN case_index ON case_index.id = pins.case_id
     WHERE pins.org_id = ? AND collection = 'pins' AND NOT is_deleted ORDER BY sort_at DESC`,
    [orgId],
  );
  return rows.map((row) => row.case_id);
};

const enqueuePin = (session, { orgId, caseId }, changedFields) =>
  enqueueChange(session, "setPin", getCaseTarget(orgId, caseId), changedFields);

/** Resolves with false, and changes nothing, when `MAX_PIN_COUNT` other cases are pinned. */
export const pinCase = async (session, { orgId, caseId }) => {
  const pinnedIds = await listPinnedCaseIds(session, orgId);
  if (pinnedIds.filter((id) => id !== caseId).length >= MAX_PIN_COUNT) return false;
  await enqueuePin(session, { orgId, caseId }, { pinnedAt: session.getTime(), isDeleted: false });
  return true;
};

export const unpinCase = (session, target) =>
  enqueuePin(session, target, { pinnedAt: null, isDeleted: true });
