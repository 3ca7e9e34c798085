import { CASE_RECORD_ID } from "../../domain/paths.js";

const MUTATION_TYPES = {
  vitals: "updateVitals",
  demographics: "updateDemographics",
  service: "updateService",
  intake: "updateIntake",
};

/** The change that edits a case's one document in `collection`, for `queue.enqueue`. */
export const createCaseRecordChange = ({
  orgId,
  caseId,
  collection,
  changedFields,
  baseValues,
}) => ({
  mutationType: MUTATION_TYPES[collection],
  orgId,
  caseId,
  documentId: CASE_RECORD_ID,
  changedFields,
  baseValues: baseValues ?? {},
});

export const saveCaseRecord = async (session, edit) => {
  if (Object.keys(edit.changedFields).length === 0) return;
  await session.queue.enqueue(createCaseRecordChange(edit));
};
