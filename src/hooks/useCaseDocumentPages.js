import { useState } from "react";

import { COLLECTIONS } from "../../domain/collections";
import { useCaseDetailState } from "./useCaseDetailState";
import { useCaseDocuments } from "./useDocuments";

/** A case's `collection`, newest first. `showOlderPage` adds a page, from the server if need be. */
export const useCaseDocumentPages = (caseId, collection) => {
  const { pageSize } = COLLECTIONS[collection];
  const [limit, setLimit] = useState(pageSize);
  const documents = useCaseDocuments(caseId, collection, limit);
  const { hasOlderPage, fetchOlderPage } = useCaseDetailState(caseId, collection);

  const showOlderPage = () => {
    if (documents?.length === limit) setLimit(limit + pageSize);
    if (hasOlderPage) fetchOlderPage();
  };

  return { documents, hasOlderPage, showOlderPage };
};
