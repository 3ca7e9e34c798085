import { isCaseClosed } from "../../../domain/caseStatus";
import { formatPersonName } from "../../../domain/personName";
import { useCase } from "../../hooks/useDocuments";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useSaveAction } from "../../hooks/useSaveAction";
import { dismissDuplicate } from "../../services/cases";
import NoticeStrip from "./NoticeStrip";

const DuplicateNotice = ({ caseSummary, otherCaseId }) => {
  const otherCase = useCase(otherCaseId);
  const openCase = useOpenCase();
  const runSave = useSaveAction();
  // Closing either case resolves the duplicate.
  if (!otherCase || isCaseClosed(otherCase)) return null;

  return (
    <NoticeStrip
      tone="warning"
      icon="content-duplicate"
      title="Possible duplicate"
      message={`${formatPersonName(otherCase)} · ${otherCase.caseNumber}`}
      action={{
        label: "Open",
        "aria-label": `Open case ${otherCase.caseNumber}`,
        onPress: () => openCase(otherCaseId),
      }}
      onDismiss={() => runSave((session) => dismissDuplicate(session, caseSummary, otherCaseId))}
    />
  );
};

export default DuplicateNotice;
