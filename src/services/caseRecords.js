import { getNameKey } from "../../domain/duplicateCases.js";
import { CASE_RECORD_ID } from "../../domain/paths.js";
import { listCaseDocuments } from "../storage/documents.js";

// A fixed id, so that two phones which both mark the caller as family create one contact.
const CALLER_CONTACT_ID = "caller";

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

export const createCallerContactChange = ({ orgId, caseId }, intakeValues) => ({
  mutationType: "addContact",
  orgId,
  caseId,
  documentId: CALLER_CONTACT_ID,
  changedFields: {
    name: intakeValues.callerName,
    relationship: intakeValues.callerRelationship ?? null,
    phone: intakeValues.callerPhone ?? null,
    email: null,
    isInformant: false,
  },
});

const hasFamilyCaller = ({ isCallerFamily, callerName }) => Boolean(isCallerFamily && callerName);

const needsCallerContact = async ({ database }, { caseId, baseValues, values }) => {
  const previousValues = { ...values, ...baseValues };
  if (!hasFamilyCaller(values) || hasFamilyCaller(previousValues)) return false;
  const contacts = await listCaseDocuments(database, caseId, "family");
  return !contacts.some(
    ({ id, name }) =>
      id === CALLER_CONTACT_ID || getNameKey(name) === getNameKey(values.callerName),
  );
};

/** Saves a first call. A caller whom the edit marks as family also becomes a family contact. */
export const saveIntake = async (session, edit) => {
  if (await needsCallerContact(session, edit)) {
    const contactChange = createCallerContactChange(edit, edit.values);
    await session.queue.enqueue(createCaseRecordChange(edit), contactChange);
  } else {
    await saveCaseRecord(session, edit);
  }
};
