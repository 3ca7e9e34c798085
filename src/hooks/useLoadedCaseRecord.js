import { useCaseDetailState } from "./useCaseDetailState";
import { useCaseRecord } from "./useDocuments";

/** Fetches a case's record if needed. Undefined until the phone holds it; `{}` if never saved. */
export const useLoadedCaseRecord = (caseId, collection) => {
  const { isLoaded } = useCaseDetailState(caseId, collection);
  const values = useCaseRecord(caseId, collection);
  return isLoaded && values !== undefined ? (values ?? {}) : undefined;
};
