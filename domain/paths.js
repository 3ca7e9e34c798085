export const getUserPath = (userId) => `users/${userId}`;

export const getTotpSecretPath = (userId) => `totpSecrets/${userId}`;

export const getOrganisationPath = (orgId) => `organisations/${orgId}`;

export const getMemberPath = (orgId, userId) => `organisations/${orgId}/members/${userId}`;

export const getCasePath = (caseId) => `cases/${caseId}`;

export const getCaseChildPath = (caseId, collection, documentId) =>
  `cases/${caseId}/${collection}/${documentId}`;

/** Vitals, demographics, service and intake hold one document a case, under this id. */
export const CASE_RECORD_ID = "main";

export const getCaseRecordPath = (caseId, collection) =>
  getCaseChildPath(caseId, collection, CASE_RECORD_ID);

export const getPersonalPath = (collection, userId, subjectId) =>
  `${collection}/${userId}_${subjectId}`;

export const parsePath = (path) => {
  const [collection, id] = path.split("/").slice(-2);
  return { collection, id };
};
