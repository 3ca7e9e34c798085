import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { countNotesByOthers } from "../../domain/note";
import { getPersonalPath } from "../../domain/paths";
import { markNotesRead } from "../services/notes";
import { useCurrentUser } from "./useCurrentUser";
import { useCase, useDocument } from "./useDocuments";
import { useIsLocked } from "./useIsLocked";
import { useOrganisation } from "./useOrganisation";
import { useSaveAction } from "./useSaveAction";

/** Clears the case's unread-notes badge while the calling screen is in view. */
export const useMarkNotesRead = (caseId) => {
  const orgId = useOrganisation().id;
  const userId = useCurrentUser().id;
  const runSave = useSaveAction();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const caseSummary = useCase(caseId);
  const marker = useDocument(getPersonalPath("readMarkers", userId, caseId));

  const noteCount = caseSummary ? countNotesByOthers(caseSummary, userId) : 0;
  const hasUnreadNotes = marker !== undefined && noteCount > (marker?.readNoteCount ?? 0);
  const shouldMark = hasUnreadNotes && isFocused && !isLocked;

  useEffect(() => {
    if (shouldMark) runSave((session) => markNotesRead(session, { orgId, caseId }, noteCount));
  }, [shouldMark, runSave, orgId, caseId, noteCount]);
};
