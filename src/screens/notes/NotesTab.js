import { useRef } from "react";

import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import KeyboardSpacer from "../../components/composer/KeyboardSpacer";
import NoteComposer from "../../components/notes/NoteComposer";
import NoteList from "../../components/notes/NoteList";
import { useIsCaseEditable } from "../../hooks/useIsCaseEditable";

const NotesTab = ({ route }) => {
  const { caseId } = route.params;
  const listRef = useRef(null);
  const isEditable = useIsCaseEditable(caseId);
  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <>
      <CaseDetailLoader caseId={caseId} collection="notes">
        <NoteList ref={listRef} caseId={caseId} isEditable={isEditable} />
      </CaseDetailLoader>
      <KeyboardSpacer />
      {isEditable && <NoteComposer caseId={caseId} onAdded={scrollToNewest} />}
    </>
  );
};

export default NotesTab;
