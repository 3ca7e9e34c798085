import { sortContacts } from "../../domain/family/contact";
import { useCaseDetailState } from "./useCaseDetailState";
import { useCaseDocuments } from "./useDocuments";

/** A case's family contacts, the informant first. Undefined until the phone holds them. */
export const useContacts = (caseId) => {
  const { isLoaded } = useCaseDetailState(caseId, "family");
  const contacts = useCaseDocuments(caseId, "family");
  return isLoaded && contacts ? sortContacts(contacts) : undefined;
};
