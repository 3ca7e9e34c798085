import { CASE_STATUS_LABELS } from "../../../domain/caseStatus";
import { joinDetails } from "../../../domain/joinDetails";
import { formatPersonName } from "../../../domain/personName";
import { formatQuantity } from "../../../domain/quantity";

export const ATTENTION_LABEL = "Needs attention";

const SYNC_LABELS = { waiting: "Waiting to sync", failed: "Not synced" };

export const joinLabels = (labels) => labels.filter(Boolean).join(", ");

export const formatUnreadNotes = (count) => formatQuantity(count, "unread note");

/** Returns "2027-0014 · Dana Whitlock". The sync state replaces a number not yet assigned. */
export const formatCaseCaption = ({ caseNumber, syncState }, ...details) =>
  joinDetails([caseNumber ?? SYNC_LABELS[syncState], ...details]);

/** The accessible name of a `CaseIdentity` with these values: its texts, in their visible order. */
export const getCaseLabel = (caseRow, detail, fact) => {
  const { caseNumber, status, syncState, unreadNoteCount } = caseRow;
  return joinLabels([
    formatPersonName(caseRow),
    unreadNoteCount > 0 && formatUnreadNotes(unreadNoteCount),
    caseNumber ?? SYNC_LABELS[syncState],
    detail,
    fact,
    syncState === "failed" && ATTENTION_LABEL,
    CASE_STATUS_LABELS[status],
    // A numbered case shows this as the icon of its status.
    caseNumber && syncState === "waiting" && SYNC_LABELS.waiting,
  ]);
};
