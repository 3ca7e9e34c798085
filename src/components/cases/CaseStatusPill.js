import Pill from "../common/Pill";
import { STATUS_PILLS } from "./caseLabels";

const SYNC_MARKERS = {
  waiting: { icon: "cloud-upload-outline" },
  failed: { icon: "cloud-alert-outline", tone: "error" },
};

/** With `syncState` ("waiting" or "failed") a cloud takes the place of the status icon. */
const CaseStatusPill = ({ status, syncState, style }) => (
  <Pill {...STATUS_PILLS[status]} {...SYNC_MARKERS[syncState]} style={style} />
);

export default CaseStatusPill;
