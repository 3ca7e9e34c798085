import { ALL_CASE_STATUSES } from "../../domain/caseListView.js";
import { getNameKey } from "../../domain/duplicateCases.js";
import { splitNewCaseValues } from "../../domain/newCaseForm.js";
import { createCallerContactChange, createCaseRecordChange } from "./caseRecords.js";
import { getPlaceholders, queryCaseRows } from "./caseRows.js";

const MAX_SAME_NAME_COUNT = 5;

const createIntakeChange = (target, changedFields) =>
  createCaseRecordChange({
    ...target,
    collection: "intake",
    changedFields,
    baseValues: Object.fromEntries(Object.keys(changedFields).map((name) => [name, null])),
  });

/** Queues the case with its first call and family caller, all or none. Resolves with its id. */
export const createCase = async (session, orgId, values) => {
  const caseId = session.createId();
  const target = { orgId, caseId };
  const { caseFields, intakeFields } = splitNewCaseValues(values);
  const changes = [
    { ...target, mutationType: "createCase", documentId: caseId, changedFields: caseFields },
  ];
  if (Object.keys(intakeFields).length > 0) changes.push(createIntakeChange(target, intakeFields));
  if (intakeFields.isCallerFamily) changes.push(createCallerContactChange(target, intakeFields));
  await session.queue.enqueue(...changes);
  return caseId;
};

/**
 * The cases that may be the same person, open ones first. Where either first name is missing the
 * last name alone decides, among open cases only: years of closed ones share any common last name.
 */
export const listCasesWithSameName = (session, orgId, { firstName, lastName }) =>
  queryCaseRows(
    session,
    `SELECT id FROM case_index
     WHERE org_id = ? AND status IN (${getPlaceholders(ALL_CASE_STATUSES)}) AND last_name = ?
       AND (first_name = ? OR (status <> 'closed' AND '' IN (first_name, ?)))
     ORDER BY status = 'closed', sort_date DESC LIMIT ?`,
    [
      orgId,
      ...ALL_CASE_STATUSES,
      getNameKey(lastName),
      getNameKey(firstName),
      getNameKey(firstName),
      MAX_SAME_NAME_COUNT,
    ],
  );
