import { CASE_STATUS_LABELS } from "../../../domain/caseStatus";
import Pill from "../common/Pill";

const STATUS_STYLES = {
  draft: { icon: "pencil-outline", tone: "neutral" },
  active: { icon: "check-circle-outline", tone: "success" },
  pending: { icon: "clock-outline", tone: "warning" },
  closed: { icon: "lock-outline", tone: "neutral" },
};

const SYNC_STYLES = {
  waiting: { icon: "cloud-upload-outline" },
  failed: { icon: "cloud-alert-outline", tone: "error" },
};

/** With `syncState` ("waiting" or "failed") a cloud replaces the status icon. */
const CaseStatusPill = ({ status, syncState, style }) => (
  <Pill
    label={CASE_STATUS_LABELS[status]}
    {...STATUS_STYLES[status]}
    {...SYNC_STYLES[syncState]}
    style={style}
  />
);

export default CaseStatusPill;
