import { LIVE_COLLECTIONS } from "../../domain/collections";
import { formatQuantity } from "../../domain/quantity";
import { useAreFeedsLive, useIsOnline } from "./useConnection";
import { useQueueCounts } from "./useQueuedChanges";

/** The state of sync in one line: `{ icon, tone, title, blockedCount }`. */
export const useSyncSummary = () => {
  const { waiting = 0, conflict = 0, failed = 0 } = useQueueCounts() ?? {};
  const isOnline = useIsOnline();
  const isLive = useAreFeedsLive(LIVE_COLLECTIONS);
  const blockedCount = conflict + failed;
  const summarize = (icon, tone, title) => ({ icon, tone, title, blockedCount });

  if (blockedCount > 0) {
    const verb = blockedCount === 1 ? "needs" : "need";
    return summarize(
      "cloud-alert",
      "error",
      `${formatQuantity(blockedCount, "change")} ${verb} attention`,
    );
  }
  if (waiting > 0) {
    return summarize(
      "cloud-upload-outline",
      "neutral",
      `${formatQuantity(waiting, "change")} waiting`,
    );
  }
  if (!isOnline) return summarize("cloud-off-outline", "neutral", "Offline");
  if (!isLive) return summarize("cloud-sync-outline", "neutral", "Connecting");
  return summarize("cloud-check-outline", "success", "Everything is synced");
};
