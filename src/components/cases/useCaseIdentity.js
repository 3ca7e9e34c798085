import { useCaseSyncState } from "../../hooks/useQueuedChanges";
import { getCaseLabel } from "./caseLabels";

/** Returns the props of a `CaseIdentity`, and the accessible name of the row that holds it. */
export const useCaseIdentity = ({ caseRow, detail, fact }) => {
  const syncState = useCaseSyncState(caseRow);
  const identityProps = { caseRow: { ...caseRow, syncState }, detail, fact };
  return { identityProps, label: getCaseLabel(identityProps.caseRow, detail, fact) };
};
