import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useCase } from "../../hooks/useDocuments";
import { useSaveAction } from "../../hooks/useSaveAction";
import { markAnswered, retryMessage } from "../../services/family";

/** Returns `getAction(message, isNewest)`: the `{ label, onPress }` under a message, or null. */
const useMessageAction = ({ caseId, isEditable, blockedEntries, onReview }) => {
  const userId = useCurrentUser().id;
  const caseSummary = useCase(caseId);
  const runSave = useSaveAction();

  return (message, isNewest) => {
    const blockedEntry = blockedEntries.find(({ mutation }) => mutation.documentId === message.id);
    if (blockedEntry) return { label: "Review", onPress: () => onReview(blockedEntry.mutation.id) };
    if (!isEditable) return null;
    if (message.state === "failed" && message.authorId === userId) {
      const onPress = () => runSave((session) => retryMessage(session, message));
      return { label: "Retry", onPress };
    }
    if (isNewest && message.direction === "in" && caseSummary?.isAwaitingReply) {
      const onPress = () => runSave((session) => markAnswered(session, caseSummary));
      return { label: "Mark as answered", onPress };
    }
    return null;
  };
};

export default useMessageAction;
