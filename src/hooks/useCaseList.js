import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";

import { CASE_RECORD_COLLECTIONS } from "../../domain/collections";
import { CASE_PAGE_SIZE, readCaseCacheState, readCaseList } from "../services/caseList";
import { CASE_ROW_COLLECTIONS } from "../services/caseRows";
import { getSearchWords, searchCases } from "../services/caseSearch";
import { SYNC_MARKERS } from "../storage/syncMarkers";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

// Every keystroke and page has its own key, so results that left the screen are not kept.
const UNUSED_RESULT_LIFETIME_MS = 0;

/** `read(session, limit)` resolves with `{ cases }`. The limit starts again when `key` changes. */
const usePagedCases = (key, read) => {
  const [paging, setPaging] = useState({ key, limit: CASE_PAGE_SIZE });
  if (paging.key !== key) setPaging({ key, limit: CASE_PAGE_SIZE });
  const { limit } = paging;
  const { data } = useLocalQuery({
    queryKey: ["caseList", key, limit],
    read: (session) => read(session, limit),
    // A record's edit moves its case in the order by last update.
    watches: { collections: [...CASE_ROW_COLLECTIONS, ...CASE_RECORD_COLLECTIONS] },
    placeholderData: keepPreviousData,
    gcTime: UNUSED_RESULT_LIFETIME_MS,
  });

  const hasMore = data?.cases.length === limit;

  // The rows are read in one query, so that none repeats or goes missing between pages. Doubling
  // keeps the total work of a long scroll linear.
  const loadMore = () => {
    if (hasMore) setPaging({ key, limit: limit * 2 });
  };

  return { result: data, hasMore, loadMore };
};

/**
 * The cases of `view`, or with `searchText` the matches among `searchedStatuses` (all by default).
 * `result` is `{ cases, pinnedCases }` or `{ cases, isSearch, isApproximate }`.
 */
export const useCaseList = ({ view, searchText, searchedStatuses }) => {
  const orgId = useOrganisation().id;
  const text = getSearchWords(searchText).join(" ");
  const { sort, statusFilter, caseTypeFilter } = view;
  const key = JSON.stringify([orgId, text, searchedStatuses, sort, statusFilter, caseTypeFilter]);

  return usePagedCases(key, async (session, limit) => {
    if (!text) return readCaseList(session, { orgId, view, limit });
    const matches = await searchCases(session, { orgId, text, statuses: searchedStatuses, limit });
    return { ...matches, isSearch: true };
  });
};

/** `{ isEmpty, hasFirstBatch, isComplete }`, or undefined until SQLite has answered. */
export const useCaseCacheState = () => {
  const orgId = useOrganisation().id;
  return useLocalQuery({
    queryKey: ["caseCacheState", orgId],
    read: (session) => readCaseCacheState(session, orgId),
    watches: { collections: ["cases", SYNC_MARKERS] },
  }).data;
};
