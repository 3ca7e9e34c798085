import { useMemo } from "react";

import { sortTags } from "../../domain/custody/tags";
import { listTagConflicts } from "../services/tagConflicts";
import { listOrganisationTagsInCare, lookUpTag } from "../services/tags";
import { MUTATIONS } from "../storage/queueRows";
import { useCaseDocuments } from "./useDocuments";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

// Each returns undefined until SQLite has answered.

/** `{ tag, caseSummary }`, both null for an unassigned code. */
export const useTagLookup = (code) => {
  const orgId = useOrganisation().id;
  return useLocalQuery({
    queryKey: ["tagLookup", orgId, code],
    read: (session) => lookUpTag(session, orgId, code),
    watches: { collections: ["tags", "cases"] },
    // A cached answer could show the previous holder of a tag for a moment.
    gcTime: 0,
  }).data;
};

export const useCaseTags = (caseId) => {
  const tags = useCaseDocuments(caseId, "tags");
  return useMemo(() => tags && sortTags(tags), [tags]);
};

export const useOrganisationTagsInCare = () => {
  const orgId = useOrganisation().id;
  return useLocalQuery({
    queryKey: ["organisationTagsInCare", orgId],
    read: (session) => listOrganisationTagsInCare(session, orgId),
    watches: { collections: ["tags", "cases"] },
  }).data;
};

export const useTagConflicts = () => {
  const orgId = useOrganisation().id;
  return useLocalQuery({
    queryKey: ["tagConflicts", orgId],
    read: (session) => listTagConflicts(session, orgId),
    watches: { collections: [MUTATIONS] },
  }).data;
};
