import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { COLLECTIONS } from "../../domain/collections";
import { useCaseDetailState } from "./useCaseDetailState";
import { useIsOnline } from "./useConnection";
import { useCaseDocuments } from "./useDocuments";

const { pageSize } = COLLECTIONS.notes;

/** A case's notes, newest first. `showOlderPage` adds a page, from the server if need be. */
export const useNotePages = (caseId) => {
  const isOnline = useIsOnline();
  const [limit, setLimit] = useState(pageSize);
  const notes = useCaseDocuments(caseId, "notes", limit);
  const { hasOlderPage, fetchOlderPage } = useCaseDetailState(caseId, "notes");
  const pageFetch = useMutation({ mutationFn: fetchOlderPage });

  const showOlderPage = () => {
    if (notes?.length === limit) setLimit(limit + pageSize);
    if (hasOlderPage && isOnline && !pageFetch.isPending) pageFetch.mutate();
  };

  return {
    documents: notes,
    hasOlderPage,
    isFetching: pageFetch.isPending,
    hasFailed: pageFetch.isError,
    showOlderPage,
  };
};
