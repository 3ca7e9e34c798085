import { isCaseClosed } from "../../domain/caseStatus";
import { useCase } from "./useDocuments";

export const useIsCaseEditable = (caseId) => {
  const caseSummary = useCase(caseId);
  return Boolean(caseSummary) && !isCaseClosed(caseSummary);
};
