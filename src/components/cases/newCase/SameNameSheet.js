import { useOpenCase } from "../../../hooks/useOpenCase";
import ActionButton from "../../common/ActionButton";
import BottomSheet from "../../common/BottomSheet";
import CaseChoiceRow from "../CaseChoiceRow";

const SameNameSheet = ({ caseRows, onSaveAnyway, onClose }) => {
  const openCase = useOpenCase();
  const openExistingCase = (caseId) => {
    onClose();
    openCase(caseId);
  };

  return (
    <BottomSheet
      isOpen={caseRows.length > 0}
      onClose={onClose}
      hasRows
      title={caseRows.length === 1 ? "A case has this name" : "Other cases have this name"}
      message="If it is the same person, tap their case to open it. What you typed stays here."
      footer={
        <ActionButton variant="tonal" label="Create a separate case" onPress={onSaveAnyway} />
      }
    >
      {caseRows.map((caseRow) => (
        <CaseChoiceRow
          key={caseRow.id}
          caseRow={caseRow}
          onPress={() => openExistingCase(caseRow.id)}
        />
      ))}
    </BottomSheet>
  );
};

export default SameNameSheet;
