import { getNotePath, noteRecord } from "../../../domain/note";
import CaseFormFrame from "../../components/caseDetail/CaseFormFrame";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import { MENTION_INPUTS } from "../../components/mentions/mentionInputs";
import SharedNoteNotice from "../../components/notes/SharedNoteNotice";
import { useDocument } from "../../hooks/useDocuments";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { editNote } from "../../services/notes";

const EditNoteForm = ({ note }) => {
  const closeScreen = useCloseScreen();
  const session = useSession();
  const form = useRecordForm({
    record: noteRecord,
    values: note,
    draftKey: `noteEdit/${note.id}`,
    context: useRecordContext(),
    onSave: async (edit) => {
      if (Object.keys(edit.changedFields).length > 0) await editNote(session, note, edit);
      closeScreen();
    },
  });

  return (
    <RecordFormPage form={form} focusField="body">
      {note.isSharedWithFamily && <SharedNoteNotice />}
      <RecordFields form={form} renderInputs={MENTION_INPUTS} />
    </RecordFormPage>
  );
};

const EditNoteScreen = ({ route }) => {
  const { caseId, noteId } = route.params;
  const note = useDocument(getNotePath(caseId, noteId));
  return (
    <CaseFormFrame caseId={caseId} title="Edit note">
      {note && <EditNoteForm note={note} />}
    </CaseFormFrame>
  );
};

export default EditNoteScreen;
