import { isCaseClosed } from "../../domain/caseStatus.js";
import { createCaseRecordChange } from "./caseRecords.js";
import { createChange } from "./changes.js";
import { assertCodeIsUnassigned } from "./tags.js";

// Each function takes the case that the screen showed, and the fields of domain/custody/records.js.

const createEventChange = (session, { orgId, id: caseId }, mutationType, changedFields) =>
  createChange(mutationType, { orgId, caseId, id: session.createId() }, changedFields);

const createRecorder = (mutationType) => (session, caseSummary, fields) =>
  session.queue.enqueue(createEventChange(session, caseSummary, mutationType, fields));

const createAssigner = (mutationType) => async (session, caseSummary, fields) => {
  await assertCodeIsUnassigned(session, caseSummary.orgId, fields.code);
  return createRecorder(mutationType)(session, caseSummary, fields);
};

export const assignTag = createAssigner("assignTag");
export const receiveRemains = createAssigner("receiveRemains");
export const checkInTag = createRecorder("checkInTag");
export const releaseTag = createRecorder("releaseTag");
export const recordIdentityCheck = createRecorder("verifyIdentity");
export const voidScanEvent = createRecorder("voidScanEvent");

/**
 * The pacemaker answer reaches the care alerts as an edit of its own, so that it conflicts with a
 * coworker's newer answer instead of overwriting it.
 */
export const sendToCremation = (session, caseSummary, fields) => {
  const changes = [createEventChange(session, caseSummary, "sendToCremation", fields)];
  if (fields.pacemaker !== caseSummary.pacemaker && !isCaseClosed(caseSummary)) {
    changes.push(
      createCaseRecordChange({
        orgId: caseSummary.orgId,
        caseId: caseSummary.id,
        collection: "intake",
        changedFields: { pacemaker: fields.pacemaker },
        baseValues: { pacemaker: caseSummary.pacemaker ?? null },
      }),
    );
  }
  return session.queue.enqueue(...changes);
};
