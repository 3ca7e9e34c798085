import TagConflictSheet from "../custody/TagConflictSheet";
import FieldConflictSheet from "./FieldConflictSheet";
import QueuedChangeSheet from "./QueuedChangeSheet";

const ConflictSheet = (props) =>
  props.entry.result.conflicts ? (
    <FieldConflictSheet {...props} />
  ) : (
    <TagConflictSheet {...props} />
  );

/** The sheet for the entry of `entries` whose mutation has `mutationId`, while there is one. */
const ChangeSheet = ({ entries, mutationId, onClose }) => {
  const entry = entries.find(({ mutation }) => mutation.id === mutationId);
  if (!entry) return null;
  const Sheet = entry.state === "conflict" ? ConflictSheet : QueuedChangeSheet;
  return <Sheet key={mutationId} entry={entry} isOpen onClose={onClose} />;
};

export default ChangeSheet;
