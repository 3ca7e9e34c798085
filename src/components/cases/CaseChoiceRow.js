import { useOrganisation } from "../../hooks/useOrganisation";
import ListRow from "../common/ListRow";
import { formatCaseDates } from "./caseFacts";
import CaseIdentity from "./CaseIdentity";
import { getCaseLabel } from "./caseLabels";

/** A case inside a sheet. Its dates tell two people of the same name apart. */
const CaseChoiceRow = ({ caseRow, onPress }) => {
  const dates = formatCaseDates(caseRow, useOrganisation().caseTypes);
  return (
    <ListRow label={getCaseLabel(caseRow, dates)} onPress={onPress}>
      <CaseIdentity caseRow={caseRow} fact={dates} />
    </ListRow>
  );
};

export default CaseChoiceRow;
