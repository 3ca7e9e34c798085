import { useState } from "react";

import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import ChangeSheet from "../sync/ChangeSheet";
import NoticeStrip from "./NoticeStrip";

/** Leads to the case's oldest conflict or failed change. */
const BlockedChangeNotice = ({ caseId }) => {
  const entries = useBlockedChanges().filter(({ mutation }) => mutation.caseId === caseId);
  const [selectedId, setSelectedId] = useState(null);
  const [entry] = entries;
  if (!entry) return null;

  const isConflict = entry.state === "conflict";
  return (
    <>
      <NoticeStrip
        tone={isConflict ? "warning" : "error"}
        title={isConflict ? "A change needs your decision" : "A change was not accepted"}
        message={
          entries.length > 1 ? `${entry.title}, and ${entries.length - 1} more` : entry.title
        }
        action={{
          label: "Review",
          "aria-label": `Review ${entry.title}`,
          onPress: () => setSelectedId(entry.mutation.id),
        }}
      />
      <ChangeSheet entries={entries} mutationId={selectedId} onClose={() => setSelectedId(null)} />
    </>
  );
};

export default BlockedChangeNotice;
