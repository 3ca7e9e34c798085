import { useOrganisation } from "../../hooks/useOrganisation";
import ListRow from "../common/ListRow";
import { formatCaseDates } from "./caseFacts";
import CaseIdentity from "./CaseIdentity";
import { useCaseIdentity } from "./useCaseIdentity";

/** A case inside a sheet. Its dates tell two people of the same name apart. */
const CaseChoiceRow = ({ caseRow, onPress }) => {
  const dates = formatCaseDates(caseRow, useOrganisation().caseTypes);
  const { identityProps, label } = useCaseIdentity({ caseRow, fact: dates });
  return (
    <ListRow label={label} onPress={onPress}>
      <CaseIdentity {...identityProps} />
    </ListRow>
  );
};

export default CaseChoiceRow;
