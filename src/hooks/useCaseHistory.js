import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { COLLECTIONS, LIVE_COLLECTIONS } from "../../domain/collections";
import { AUDIT_EVENTS, readCaseRevision, readHistory } from "../services/history";
import { SYNC_MARKERS } from "../storage/syncMarkers";
import { useIsOnline } from "./useConnection";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

const { pageSize: PAGE_SIZE } = COLLECTIONS[AUDIT_EVENTS];

// Audit events have no listener, so a change to the case is the sign that there are new ones.
const useNewestPage = (orgId, caseId) => {
  const { sync } = useSession();
  const { data: revision } = useLocalQuery({
    queryKey: ["caseRevision", caseId],
    read: (session) => readCaseRevision(session, caseId),
    watches: { collections: LIVE_COLLECTIONS, caseId },
    gcTime: 0,
  });

  useEffect(() => {
    if (revision === undefined) return undefined;
    return sync.requestCaseDetails({ orgId, caseId, collection: AUDIT_EVENTS });
  }, [sync, orgId, caseId, revision]);
};

/**
 * A case's audit events, newest first. `events` is undefined until the first fetch.
 * `olderState` is "none", "available", "loading", "failed" or "offline".
 */
export const useCaseHistory = (caseId) => {
  const { sync } = useSession();
  const orgId = useOrganisation().id;
  const isOnline = useIsOnline();
  const [limit, setLimit] = useState(PAGE_SIZE);
  useNewestPage(orgId, caseId);

  const { data: history, dataUpdatedAt } = useLocalQuery({
    queryKey: ["history", caseId, limit],
    read: (session) => readHistory(session, caseId, limit),
    watches: { collections: [AUDIT_EVENTS, SYNC_MARKERS, "tasks", "family"], caseId },
    placeholderData: keepPreviousData,
  });
  const { events, contiguousCount = 0, hasOlderPage = false } = history ?? {};

  const { mutate: fetchOlderPage, isError } = useMutation({
    mutationFn: () => sync.fetchNextDetailPage({ orgId, caseId, collection: AUDIT_EVENTS }),
  });
  const isPageMissing = hasOlderPage && contiguousCount < limit;

  // `dataUpdatedAt` repeats the fetch after each page, until the pages reach `limit`.
  useEffect(() => {
    if (isPageMissing && isOnline) fetchOlderPage();
  }, [isPageMissing, isOnline, dataUpdatedAt, fetchOlderPage]);

  const getOlderState = () => {
    if (!isPageMissing) return hasOlderPage || contiguousCount > limit ? "available" : "none";
    if (!isOnline) return "offline";
    return isError ? "failed" : "loading";
  };
  const olderState = getOlderState();

  return {
    // While pages load, the cached events stay, so that the list keeps its scroll position.
    events: olderState === "loading" ? events : events?.slice(0, contiguousCount),
    olderState,
    showOlder: () => (isPageMissing ? fetchOlderPage() : setLimit(limit + PAGE_SIZE)),
  };
};
