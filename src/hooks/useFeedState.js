import { getFeedMarkerKey, readMarker, SYNC_MARKERS } from "../storage/syncMarkers";
import { useIsFeedLive, useIsOnline } from "./useConnection";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

/** `isAwaitingFirstSync`: online without `collection` yet. Undefined until SQLite has answered. */
export const useFeedState = (collection) => {
  const key = getFeedMarkerKey(useOrganisation().id, collection);
  const isOnline = useIsOnline();
  const isLive = useIsFeedLive(collection);
  const { data: hasMarker } = useLocalQuery({
    queryKey: ["hasFeedMarker", key],
    read: async ({ database }) => (await readMarker(database, key)) !== null,
    watches: { collections: [SYNC_MARKERS] },
  });
  return {
    isAwaitingFirstSync: hasMarker === undefined ? undefined : isOnline && !hasMarker,
    isRefreshing: isOnline && !isLive,
  };
};
