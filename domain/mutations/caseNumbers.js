import { getCasePath, getOrganisationPath } from "../paths.js";
import { getZonedDate } from "../zonedTime.js";

const SEQUENCE_DIGIT_COUNT = 4;

export const getCountersPath = (orgId) => `${getOrganisationPath(orgId)}/counters`;

/** Numbers run per organisation, by the year in which the server receives the case: "2027-0014". */
export const assignCaseNumber = async (store, { orgId, caseId }, { organisation, receivedAt }) => {
  const year = getZonedDate(receivedAt, organisation.timeZone).slice(0, 4);
  const counterPath = `${getCountersPath(orgId)}/${year}`;
  const caseCount = ((await store.get(counterPath))?.caseCount ?? 0) + 1;
  store.set(counterPath, { orgId, caseCount });
  const sequence = String(caseCount).padStart(SEQUENCE_DIGIT_COUNT, "0");
  await store.update(getCasePath(caseId), { caseNumber: `${year}-${sequence}` });
};
