import GroupedRow from "../common/GroupedRow";
import CaseIdentity from "./CaseIdentity";
import { getCaseLabel } from "./caseLabels";

/** `detail` follows the case number, and `fact` goes under it. Other props go to `GroupedRow`. */
const CaseRow = ({ caseRow, detail, fact, ...rowProps }) => (
  <GroupedRow label={getCaseLabel(caseRow, detail, fact)} {...rowProps}>
    <CaseIdentity caseRow={caseRow} detail={detail} fact={fact} />
  </GroupedRow>
);

export default CaseRow;
