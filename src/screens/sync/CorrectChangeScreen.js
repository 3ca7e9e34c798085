import { getHandler } from "../../../domain/mutations/registry";
import NoticeStrip from "../../components/caseDetail/NoticeStrip";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import CaseScreenHeader from "../../components/overview/CaseScreenHeader";
import { useChangeContext } from "../../hooks/useChangeContext";
import { useDocument } from "../../hooks/useDocuments";
import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { correctChange } from "../../services/queuedChanges";

const CorrectionForm = ({ entry, onSaved }) => {
  const { mutation, result } = entry;
  const session = useSession();
  const { record, getPath } = getHandler(mutation);
  const form = useRecordForm({
    record,
    values: { ...useDocument(getPath(mutation)), ...mutation.changedFields },
    correctedId: mutation.id,
    draftKey: `correction/${mutation.id}`,
    context: useChangeContext(mutation),
    onSave: async (correction) => {
      await correctChange(session, entry, correction);
      onSaved();
    },
  });

  return (
    <>
      <NoticeStrip title="Not accepted" message={result.message} />
      <RecordFormPage form={form} saveLabel="Save and send" focusField={result.issues[0].field}>
        <RecordFields form={form} />
      </RecordFormPage>
    </>
  );
};

/** Reopens the form of a change that the server refused as invalid, with what was entered. */
const CorrectChangeScreen = ({ navigation, route }) => {
  const entry = useBlockedChanges().find(({ mutation }) => mutation.id === route.params.mutationId);
  const closeScreen = useCloseScreen();

  return (
    <>
      <CaseScreenHeader
        caseId={entry?.mutation.caseId}
        title="Correct change"
        onClose={navigation.goBack}
      />
      {entry && <CorrectionForm entry={entry} onSaved={closeScreen} />}
    </>
  );
};

export default CorrectChangeScreen;
