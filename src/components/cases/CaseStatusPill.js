import { CASE_STATUS_LABELS } from "../../../domain/caseStatus";
import Pill from "../common/Pill";

const STATUS_STYLES = {
  draft: { icon: "pencil-outline", tone: "neutral" },
  active: { icon: "check-circle-outline", tone: "success" },
  pending: { icon: "clock-outline", tone: "warning" },
  closed: { icon: "lock-outline", tone: "neutral" },
};

/** While `syncState` is "waiting", a cloud replaces the status icon. */
const CaseStatusPill = ({ status, syncState, maxFontScale }) => {
  const { icon, tone } = STATUS_STYLES[status];

  return (
    <Pill
      label={CASE_STATUS_LABELS[status]}
      icon={syncState === "waiting" ? "cloud-upload-outline" : icon}
      tone={tone}
      maxFontScale={maxFontScale}
    />
  );
};

export default CaseStatusPill;
