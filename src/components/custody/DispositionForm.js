import { isCaseClosed } from "../../../domain/caseStatus";
import { dispositionRecord } from "../../../domain/custody/dispositionRecord";
import { getCaseRecordPath } from "../../../domain/paths";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { saveCaseRecord } from "../../services/caseRecords";
import RecordFields from "../form/RecordFields";
import CaseCaption from "./CaseCaption";
import EntryFormPage from "./EntryFormPage";
import RadioRowsInput from "./RadioRowsInput";
import RefusalPage from "./RefusalPage";

const TITLE = "Disposition";

const CASE_CLOSED = {
  tone: "neutral",
  icon: "lock-outline",
  title: "This case is closed",
  explanation:
    "It has no disposition. A director can reopen it in the office system and record one.",
};

const RENDER_INPUTS = {
  disposition: (props) => <RadioRowsInput {...props} />,
};

const OpenCaseForm = ({ caseSummary, saveLabel, onSaved, children }) => {
  const { orgId, id: caseId, disposition } = caseSummary;
  const session = useSession();
  const form = useRecordForm({
    record: dispositionRecord,
    values: { disposition },
    path: getCaseRecordPath(caseId, "demographics"),
    draftKey: `disposition/${caseId}`,
    context: useRecordContext(),
    onSave: async ({ changedFields, baseValues }) => {
      const edit = { orgId, caseId, collection: "demographics", changedFields, baseValues };
      await saveCaseRecord(session, edit);
      onSaved?.();
    },
  });

  return (
    <EntryFormPage title={TITLE} form={form} saveLabel={saveLabel}>
      <CaseCaption caseSummary={caseSummary} />
      <RecordFields form={form} renderInputs={RENDER_INPUTS} />
      {children}
    </EntryFormPage>
  );
};

/** A screen that saves the case's disposition. No answer is suggested, even by the case type. */
const DispositionForm = (props) =>
  isCaseClosed(props.caseSummary) ? (
    <RefusalPage title={TITLE} caseSummary={props.caseSummary} verdict={CASE_CLOSED}>
      {props.children}
    </RefusalPage>
  ) : (
    <OpenCaseForm {...props} />
  );

export default DispositionForm;
