import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import { useSyncEvent } from "../../hooks/useSyncEvent";
import { showToast } from "../common/showToast";
import ChangeSheet from "./ChangeSheet";

/** Tells the user about a conflict or a failure as it arrives, on whichever screen they are. */
const SyncNotices = () => {
  const navigation = useNavigation();
  const entries = useBlockedChanges();
  const [unseenConflictIds, setUnseenConflictIds] = useState([]);

  useSyncEvent("conflict", ({ id }) => setUnseenConflictIds((ids) => [...ids, id]));

  useSyncEvent("rejected", () =>
    showToast({
      tone: "error",
      title: "Change not accepted",
      message: "It is still on this phone.",
      action: { label: "Review", onPress: () => navigation.navigate("Sync") },
    }),
  );

  useSyncEvent("saveFailed", () =>
    showToast({
      tone: "error",
      title: "Not saved",
      message: "The phone could not store this. Check that it has free space, then try again.",
    }),
  );

  const conflictId = unseenConflictIds.find((id) =>
    entries.some(({ mutation }) => mutation.id === id),
  );
  return (
    <ChangeSheet
      entries={entries}
      mutationId={conflictId}
      onClose={() => setUnseenConflictIds((ids) => ids.filter((id) => id !== conflictId))}
    />
  );
};

export default SyncNotices;
