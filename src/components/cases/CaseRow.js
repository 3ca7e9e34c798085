import GroupedRow from "../common/GroupedRow";
import CaseIdentity from "./CaseIdentity";
import { useCaseIdentity } from "./useCaseIdentity";

/** `detail` follows the case number, and `fact` goes under it. Other props go to `GroupedRow`. */
const CaseRow = ({ caseRow, detail, fact, ...rowProps }) => {
  const { identityProps, label } = useCaseIdentity({ caseRow, detail, fact });

  return (
    <GroupedRow label={label} {...rowProps}>
      <CaseIdentity {...identityProps} />
    </GroupedRow>
  );
};

export default CaseRow;
