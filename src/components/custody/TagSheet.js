import { formatTagCode } from "../../../domain/custody/tags";
import { useTagConflicts, useTagLookup } from "../../hooks/useTags";
import ActionButton from "../common/ActionButton";
import BottomSheet from "../common/BottomSheet";
import KnownTagSheet from "./KnownTagSheet";
import TagConflictSheet from "./TagConflictSheet";

/**
 * What is known about `code`, and what can be done with it. `isInCase` is set when it opens over a
 * case rather than over the camera. An unassigned code shows nothing without `onAssign`.
 */
const TagSheet = ({ code, isInCase = false, onAssign, onClose }) => {
  const lookup = useTagLookup(code);
  const conflicts = useTagConflicts();
  if (!lookup || !conflicts) return null;
  const { tag, caseSummary } = lookup;

  // Two people carry this code, so a check-in could be credited to the wrong one.
  const conflict = conflicts.find(({ mutation }) => mutation.changedFields.code === code);
  if (conflict) return <TagConflictSheet isOpen entry={conflict} onClose={onClose} />;

  if (caseSummary) {
    return (
      <KnownTagSheet tag={tag} caseSummary={caseSummary} isInCase={isInCase} onClose={onClose} />
    );
  }
  if (tag) {
    return (
      <BottomSheet
        isOpen
        hasBackdrop={isInCase}
        title="Case not on this phone yet"
        message={`Tag ${formatTagCode(code)} is assigned. Its case will appear when there is a connection.`}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      isOpen={Boolean(onAssign)}
      hasBackdrop={isInCase}
      title={formatTagCode(code)}
      message="This tag is not assigned to anyone yet."
      onClose={onClose}
      footer={<ActionButton icon="tag-plus-outline" label="Assign to case" onPress={onAssign} />}
    />
  );
};

export default TagSheet;
