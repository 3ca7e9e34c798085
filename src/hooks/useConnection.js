import { useSyncExternalStore } from "react";

import { getFeedMarkerKey } from "../storage/syncMarkers";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

export const useIsOnline = () => {
  const { connection } = useSession().sync;
  return useSyncExternalStore(connection.subscribe, () => connection.getSnapshot().isOnline);
};

/** True while the listeners on all `collections` are connected and have delivered everything. */
export const useAreFeedsLive = (collections) => {
  const { feedStates } = useSession().sync;
  const orgId = useOrganisation().id;
  return useSyncExternalStore(feedStates.subscribe, () =>
    collections.every(
      (collection) => feedStates.getSnapshot()[getFeedMarkerKey(orgId, collection)],
    ),
  );
};

export const useIsFeedLive = (collection) => useAreFeedsLive([collection]);
