import { CASE_STATUS_LABELS } from "../../../domain/caseStatus";
import { formatPersonName } from "../../../domain/personName";
import { formatQuantity } from "../../../domain/quantity";

const SYNC_LABELS = { waiting: "Waiting to sync", failed: "Not synced" };

const joinLabels = (labels, separator) => labels.filter(Boolean).join(separator);

export const formatUnreadNotes = (count) => formatQuantity(count, "unread note");

/** Returns "2027-0014 · Dana Whitlock". The sync state stands in for a number not yet assigned. */
export const formatCaseCaption = ({ caseNumber, syncState }, detail) =>
  joinLabels([caseNumber ?? SYNC_LABELS[syncState], detail], " · ");

/** The accessible name of a case's row or card. It starts with the decedent's name. */
export const getCaseLabel = (caseRow, ...details) =>
  joinLabels(
    [
      formatPersonName(caseRow),
      CASE_STATUS_LABELS[caseRow.status],
      caseRow.caseNumber,
      SYNC_LABELS[caseRow.syncState],
      caseRow.unreadNoteCount > 0 && formatUnreadNotes(caseRow.unreadNoteCount),
      ...details,
    ],
    ", ",
  );
