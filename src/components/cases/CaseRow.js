import GroupedRow from "../common/GroupedRow";
import CaseIdentity from "./CaseIdentity";
import { getCaseLabel } from "./caseLabels";

/** `detail` follows the case number. Other props go to `GroupedRow`. */
const CaseRow = ({ caseRow, detail, ...rowProps }) => (
  <GroupedRow label={getCaseLabel(caseRow, detail)} {...rowProps}>
    <CaseIdentity caseRow={caseRow} detail={detail} />
  </GroupedRow>
);

export default CaseRow;
