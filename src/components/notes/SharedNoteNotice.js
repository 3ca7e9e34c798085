import AlertBanner from "../common/AlertBanner";

const SharedNoteNotice = () => (
  <AlertBanner
    tone="warning"
    icon="account-heart-outline"
    title="Shared with family"
    message="They will see this change in the planning portal."
  />
);

export default SharedNoteNotice;
