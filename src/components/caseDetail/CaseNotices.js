import { isCaseClosed } from "../../../domain/caseStatus";
import ConnectionStrip from "../sync/ConnectionStrip";
import BlockedChangeNotice from "./BlockedChangeNotice";
import ClosedCaseNotice from "./ClosedCaseNotice";
import DuplicateNotice from "./DuplicateNotice";

/** The notices shown on every tab of a case. */
const CaseNotices = ({ caseSummary }) => (
  <>
    <ConnectionStrip />
    <BlockedChangeNotice caseId={caseSummary.id} />
    {isCaseClosed(caseSummary) ? (
      <ClosedCaseNotice />
    ) : (
      caseSummary.possibleDuplicateIds?.map((otherCaseId) => (
        <DuplicateNotice key={otherCaseId} caseSummary={caseSummary} otherCaseId={otherCaseId} />
      ))
    )}
  </>
);

export default CaseNotices;
