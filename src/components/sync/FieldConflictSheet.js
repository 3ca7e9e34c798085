import { useState } from "react";

import { getMemberName } from "../../../domain/memberName";
import { useChangeContext, useChangeSubject } from "../../hooks/useChangeContext";
import { useSaveAction } from "../../hooks/useSaveAction";
import { resolveConflict } from "../../services/queuedChanges";
import ActionButton from "../common/ActionButton";
import BottomSheet from "../common/BottomSheet";
import ConflictChoice from "./ConflictChoice";

const describeConflict = ({ mutation, result }, subject, members) => {
  const [editorId, ...otherEditorIds] = new Set(result.conflicts.map(({ editedBy }) => editedBy));
  const subjectSuffix = subject ? ` for ${subject}` : "";
  if (otherEditorIds.length > 0) {
    return `Others also changed this${subjectSuffix}. Choose what to keep.`;
  }
  if (editorId === mutation.authorId) {
    return `You also changed this${subjectSuffix} somewhere else. Choose the one to keep.`;
  }
  return `You and ${getMemberName(members, editorId)} both changed this${subjectSuffix}. Choose the one to keep.`;
};

const FieldConflictSheet = ({ entry, isOpen, onClose }) => {
  const { mutation, result } = entry;
  const context = useChangeContext(mutation);
  const subject = useChangeSubject(mutation);
  const runSave = useSaveAction();
  const [keptFlags, setKeptFlags] = useState(() => result.conflicts.map(() => true));

  const setKept = (index, isKept) =>
    setKeptFlags((flags) => flags.map((flag, other) => (other === index ? isKept : flag)));

  const keepSelected = async () => {
    const keptConflicts = result.conflicts.filter((_, index) => keptFlags[index]);
    if (await runSave((session) => resolveConflict(session, entry, keptConflicts))) onClose();
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Changed by someone else"
      message={describeConflict(entry, subject, context.members)}
      footer={<ActionButton label="Keep selected" onPress={keepSelected} />}
    >
      {result.conflicts.map((conflict, index) => (
        <ConflictChoice
          key={conflict.fields[0]}
          mutation={mutation}
          conflict={conflict}
          context={context}
          isAuthorValueKept={keptFlags[index]}
          onChange={(isKept) => setKept(index, isKept)}
        />
      ))}
    </BottomSheet>
  );
};

export default FieldConflictSheet;
