import { formatPersonName } from "../../../domain/personName";
import { useOpenCase } from "../../hooks/useOpenCase";
import ActionSheet from "../common/ActionSheet";
import { useSetPinned } from "./usePin";

const CaseActionsSheet = ({ caseRow, onClose }) => {
  const openCase = useOpenCase();
  const setPinned = useSetPinned();
  const { id, isPinned } = caseRow;
  const actions = [
    {
      icon: isPinned ? "pin-off-outline" : "pin-outline",
      label: isPinned ? "Unpin case" : "Pin case",
      onPress: () => setPinned(id, !isPinned),
    },
    { icon: "account-heart-outline", label: "Open Family", onPress: () => openCase(id, "family") },
    { icon: "note-text-outline", label: "Open Notes", onPress: () => openCase(id, "notes") },
  ];
  return (
    <ActionSheet isOpen title={formatPersonName(caseRow)} actions={actions} onClose={onClose} />
  );
};

export default CaseActionsSheet;
