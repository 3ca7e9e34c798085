import { createCaseRecordChange } from "../../../src/services/caseRecords";
import { launchSignedIn } from "../../support/app";
import { openCase } from "./caseDetail";

export const launchOnOverview = async (user, name) => {
  const phone = await launchSignedIn(user);
  await openCase(name);
  return phone;
};

/** The change that sets `changedFields` in a case's record. The fields were blank by default. */
export const createRecordEdit = (caseId, collection, changedFields, baseValues) => {
  const { orgId, ...change } = createCaseRecordChange({
    caseId,
    collection,
    changedFields,
    baseValues:
      baseValues ?? Object.fromEntries(Object.keys(changedFields).map((name) => [name, null])),
  });
  return change;
};
