import { useEffect } from "react";

import { COLLECTIONS } from "../../domain/collections";
import { readCaseDetailState } from "../services/caseDetails";
import { SYNC_MARKERS } from "../storage/syncMarkers";
import { useIsFeedLive, useIsOnline } from "./useConnection";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

/**
 * Fetches a case's documents in `collection` if the phone lacks them.
 *
 * - `isLoaded`: the phone holds them. `isUnavailable`: it does not, and is offline.
 * - `isRefreshing`: what it holds may be behind the server, and it is catching up.
 */
export const useCaseDetailState = (caseId, collection) => {
  const { sync } = useSession();
  const orgId = useOrganisation().id;
  const isOnline = useIsOnline();
  const isCurrent = useIsFeedLive(collection) || COLLECTIONS[collection].isOnDemand;
  const { data } = useLocalQuery({
    queryKey: ["caseDetailState", caseId, collection],
    read: (session) => readCaseDetailState(session, caseId, collection),
    watches: { collections: [SYNC_MARKERS], caseId },
  });
  const isMissing = data?.isLoaded === false;

  // `isMissing` repeats the request after a full resync has erased the cache.
  useEffect(
    () => sync.requestCaseDetails({ orgId, caseId, collection }),
    [sync, orgId, caseId, collection, isMissing],
  );

  return {
    isLoaded: data?.isLoaded === true,
    isUnavailable: isMissing && !isOnline,
    isRefreshing: isOnline && (isMissing || !isCurrent),
    hasOlderPage: data?.hasOlderPage === true,
    fetchOlderPage: () => sync.fetchNextDetailPage({ orgId, caseId, collection }),
  };
};
