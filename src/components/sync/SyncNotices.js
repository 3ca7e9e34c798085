import { useState } from "react";

import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import { useSyncEvent } from "../../hooks/useSyncEvent";
import { showToast } from "../common/showToast";
import ChangeSheet from "./ChangeSheet";

/** Tells the user about a conflict or a failure as it arrives, on whichever screen they are. */
const SyncNotices = () => {
  const entries = useBlockedChanges();
  // The mutations whose sheets open, one after another.
  const [pendingIds, setPendingIds] = useState([]);

  useSyncEvent("conflict", ({ id }) => setPendingIds((ids) => [...ids, id]));

  useSyncEvent("rejected", ({ id }) =>
    showToast({
      tone: "error",
      title: "Change not accepted",
      message: "It is still on this phone.",
      action: { label: "Review", onPress: () => setPendingIds((ids) => [id, ...ids]) },
    }),
  );

  useSyncEvent("saveFailed", () =>
    showToast({
      tone: "error",
      title: "Not saved",
      message: "The phone could not store this. Check that it has free space, then try again.",
    }),
  );

  const openId = pendingIds.find((id) => entries.some(({ mutation }) => mutation.id === id));
  return (
    <ChangeSheet
      entries={entries}
      mutationId={openId}
      onClose={() => setPendingIds((ids) => ids.filter((id) => id !== openId))}
    />
  );
};

export default SyncNotices;
