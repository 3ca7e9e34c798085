import { getFeedMarkerKey, readMarker, SYNC_MARKERS } from "../storage/syncMarkers";
import { useIsFeedLive, useIsOnline } from "./useConnection";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

/** `isAwaitingFirstSync`: the phone is online, and is not known to hold `collection` yet. */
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
    isAwaitingFirstSync: isOnline && !hasMarker,
    isRefreshing: isOnline && !isLive,
  };
};
