import { getMemberName } from "../../../domain/memberName";
import { getNoteText } from "../../../domain/note";
import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCaseDocuments } from "../../hooks/useDocuments";
import { useMembers } from "../../hooks/useMembers";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import AppText from "../common/AppText";
import Card from "../common/Card";
import MentionText from "../mentions/MentionText";

const LatestNoteCard = ({ caseId }) => {
  const openCase = useOpenCase();
  const members = useMembers();
  const formatTime = useTimeFormatter();
  const { isLoaded } = useCaseDetailState(caseId, "notes");
  const notes = useCaseDocuments(caseId, "notes", 1);
  if (!isLoaded || !notes) return null;

  const [note] = notes;
  return (
    <Card title="Latest note" onPress={() => openCase(caseId, "notes")}>
      {note ? (
        <>
          <MentionText value={getNoteText(note)} numberOfLines={3} />
          <AppText variant="caption" color="textSecondary">
            {getMemberName(members, note.authorId)} · {formatTime(note.createdAt)}
          </AppText>
        </>
      ) : (
        <AppText color="textSecondary">No notes on this case.</AppText>
      )}
    </Card>
  );
};

export default LatestNoteCard;
