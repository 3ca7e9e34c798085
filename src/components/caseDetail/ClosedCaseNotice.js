import NoticeStrip from "./NoticeStrip";

const ClosedCaseNotice = () => (
  <NoticeStrip
    tone="neutral"
    icon="lock-outline"
    title="This case is closed"
    message="A director can reopen it in the office system."
  />
);

export default ClosedCaseNotice;
