import { useSyncExternalStore } from "react";

import { areFeedsLive } from "../sync/feeds";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

export const useIsOnline = () => {
  const { connection } = useSession().sync;
  return useSyncExternalStore(connection.subscribe, () => connection.getSnapshot().isOnline);
};

export const useAreFeedsLive = (collections) => {
  const { feedStates } = useSession().sync;
  const orgId = useOrganisation().id;
  return useSyncExternalStore(feedStates.subscribe, () =>
    areFeedsLive(feedStates, orgId, collections),
  );
};

export const useIsFeedLive = (collection) => useAreFeedsLive([collection]);
