import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { COLLECTIONS } from "../../domain/collections";
import { useCaseDetailState } from "./useCaseDetailState";
import { useIsOnline } from "./useConnection";
import { useCaseDocuments } from "./useDocuments";

/** A case's `collection`, newest first. `showOlderPage` adds a page, from the server if need be. */
export const useCaseDocumentPages = (caseId, collection) => {
  const { pageSize } = COLLECTIONS[collection];
  const isOnline = useIsOnline();
  const [limit, setLimit] = useState(pageSize);
  const documents = useCaseDocuments(caseId, collection, limit);
  const { hasOlderPage, fetchOlderPage } = useCaseDetailState(caseId, collection);
  const pageFetch = useMutation({ mutationFn: fetchOlderPage });

  const showOlderPage = () => {
    if (documents?.length === limit) setLimit(limit + pageSize);
    if (hasOlderPage && isOnline && !pageFetch.isPending) pageFetch.mutate();
  };

  return {
    documents,
    hasOlderPage,
    isFetching: pageFetch.isPending,
    hasFailed: pageFetch.isError,
    showOlderPage,
    // A failure resizes the list's footer, which reports the end again and would retry forever.
    onEndReached: pageFetch.isError ? undefined : showOlderPage,
  };
};
