import { useSyncExternalStore } from "react";

import { getFeedMarkerKey } from "../storage/syncMarkers";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

export const useIsOnline = () => {
  const { connection } = useSession().sync;
  return useSyncExternalStore(connection.subscribe, () => connection.getSnapshot().isOnline);
};

/** True while the listener on `collection` is connected and has delivered everything. */
export const useIsFeedLive = (collection) => {
  const { feedStates } = useSession().sync;
  const key = getFeedMarkerKey(useOrganisation().id, collection);
  return useSyncExternalStore(feedStates.subscribe, () => feedStates.getSnapshot()[key] === true);
};
