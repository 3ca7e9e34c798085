import { coworkerTagRecord } from "../../../domain/note";
import CaseFormFrame from "../../components/caseDetail/CaseFormFrame";
import AlertBanner from "../../components/common/AlertBanner";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import { describeCoworker } from "../../components/mentions/describeCoworker";
import { MENTION_INPUTS } from "../../components/mentions/mentionInputs";
import { useCoworkers } from "../../hooks/useCoworkers";
import { useCase } from "../../hooks/useDocuments";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { createNote } from "../../services/notes";

const toOptions = (coworkers) =>
  coworkers.map((coworker) => ({
    value: coworker.id,
    label: coworker.displayName,
    description: describeCoworker(coworker, coworkers),
  }));

const TagForm = ({ caseSummary }) => {
  const { id: caseId, orgId } = caseSummary;
  const session = useSession();
  const openCase = useOpenCase();
  const coworkerOptions = toOptions(useCoworkers());
  const form = useRecordForm({
    record: coworkerTagRecord,
    draftKey: `coworkerTag/${caseId}`,
    context: { ...useRecordContext(), coworkerOptions },
    onSave: async ({ changedFields }) => {
      await createNote(session, { orgId, caseId }, changedFields);
      openCase(caseId, "notes");
    },
  });

  return (
    <RecordFormPage form={form} saveLabel="Send">
      <AlertBanner
        tone="primary"
        icon="account-arrow-right-outline"
        message="Those you tag are notified, and your message joins the team’s notes on this case."
      />
      <RecordFields form={form} renderInputs={MENTION_INPUTS} />
    </RecordFormPage>
  );
};

const TagCoworkerScreen = ({ route }) => {
  const { caseId } = route.params;
  const caseSummary = useCase(caseId);
  return (
    <CaseFormFrame caseId={caseId} title="Tag a coworker">
      {caseSummary && <TagForm caseSummary={caseSummary} />}
    </CaseFormFrame>
  );
};

export default TagCoworkerScreen;
