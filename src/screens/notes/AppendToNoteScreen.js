import { appendRecord, getNotePath } from "../../../domain/note";
import CaseFormFrame from "../../components/caseDetail/CaseFormFrame";
import Card from "../../components/common/Card";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import { MENTION_INPUTS } from "../../components/mentions/mentionInputs";
import NoteBody from "../../components/notes/NoteBody";
import SharedNoteNotice from "../../components/notes/SharedNoteNotice";
import { useDocument } from "../../hooks/useDocuments";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { appendToNote } from "../../services/notes";

const AppendForm = ({ note }) => {
  const closeScreen = useCloseScreen();
  const session = useSession();
  const form = useRecordForm({
    record: appendRecord,
    draftKey: `noteAppend/${note.id}`,
    context: { ...useRecordContext(), note },
    onSave: async ({ changedFields }) => {
      await appendToNote(session, note, changedFields);
      closeScreen();
    },
  });

  return (
    <RecordFormPage form={form} saveLabel="Add to the end" focusField="body">
      {note.isSharedWithFamily && <SharedNoteNotice />}
      <Card title="Your note so far">
        <NoteBody note={note} />
      </Card>
      <RecordFields form={form} renderInputs={MENTION_INPUTS} />
    </RecordFormPage>
  );
};

const AppendToNoteScreen = ({ route }) => {
  const { caseId, noteId } = route.params;
  const note = useDocument(getNotePath(caseId, noteId));
  return (
    <CaseFormFrame caseId={caseId} title="Add to note">
      {note && <AppendForm note={note} />}
    </CaseFormFrame>
  );
};

export default AppendToNoteScreen;
