import { useMemo } from "react";

import { getOrganisationPath } from "../../domain/paths";
import { formatPersonName } from "../../domain/personName";
import { useCase, useDocument } from "./useDocuments";
import { useRecordContext } from "./useRecordContext";

/** The record context for a queued mutation, which may be in another of the user's organisations. */
export const useChangeContext = (mutation) => {
  const context = useRecordContext();
  const organisation = useDocument(getOrganisationPath(mutation.orgId)) ?? context.organisation;
  return useMemo(
    () => ({ ...context, organisation, country: organisation.country }),
    [context, organisation],
  );
};

/** The name of the decedent whom a queued mutation concerns, or null. */
export const useChangeSubject = (mutation) => {
  const caseSummary = useCase(mutation.caseId);
  return caseSummary ? formatPersonName(caseSummary) : null;
};
