import { useState } from "react";

import { COLLECTIONS } from "../../domain/collections";
import { useCaseDetailState } from "./useCaseDetailState";
import { useCaseDocuments } from "./useDocuments";

const { pageSize } = COLLECTIONS.notes;

/** A case's notes, newest first. `showOlderNotes` adds a page, from the server if need be. */
export const useNotePages = (caseId) => {
  const [limit, setLimit] = useState(pageSize);
  const notes = useCaseDocuments(caseId, "notes", limit);
  const { hasOlderPage, fetchOlderPage } = useCaseDetailState(caseId, "notes");

  const showOlderNotes = () => {
    if (notes?.length === limit) setLimit(limit + pageSize);
    if (hasOlderPage) fetchOlderPage();
  };

  return { notes, hasOlderNotes: hasOlderPage, showOlderNotes };
};
