import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getNoteText } from "../../../domain/note";
import { useSaveAction } from "../../hooks/useSaveAction";
import { setNoteSharing } from "../../services/notes";
import ActionSheet from "../common/ActionSheet";
import Card from "../common/Card";
import ConfirmSheet from "../common/ConfirmSheet";
import MentionText from "../mentions/MentionText";

const NoteActionsSheet = ({ note, isOpen, onClose }) => {
  const navigation = useNavigation();
  const runSave = useSaveAction();
  const [isConfirmingShare, setIsConfirmingShare] = useState(false);

  const openForm = (route) => navigation.navigate(route, { caseId: note.caseId, noteId: note.id });
  const saveSharing = (isShared) => {
    setIsConfirmingShare(false);
    runSave((session) => setNoteSharing(session, note, isShared));
  };

  const sharingAction = note.isSharedWithFamily
    ? {
        icon: "eye-off-outline",
        label: "Stop sharing with family",
        description: "Removes it from the planning portal",
        onPress: () => saveSharing(false),
      }
    : {
        icon: "account-heart-outline",
        label: "Share with family",
        description: "Shows it in the planning portal",
        onPress: () => setIsConfirmingShare(true),
      };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title="Your note"
        actions={[
          { icon: "pencil-outline", label: "Edit note", onPress: () => openForm("EditNote") },
          {
            icon: "playlist-plus",
            label: "Add to note",
            description: "Keeps what you wrote and adds to the end",
            onPress: () => openForm("AppendToNote"),
          },
          sharingAction,
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmingShare}
        onClose={() => setIsConfirmingShare(false)}
        title="Share this note?"
        message="The family will see it in the planning portal, with any later changes."
        confirmLabel="Share note"
        onConfirm={() => saveSharing(true)}
      >
        <Card>
          <MentionText value={getNoteText(note)} />
        </Card>
      </ConfirmSheet>
    </>
  );
};

export default NoteActionsSheet;
