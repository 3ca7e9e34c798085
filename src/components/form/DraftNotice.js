import AlertBanner from "../common/AlertBanner";

const DraftNotice = ({ form }) => (
  <>
    {form.isDraftRestored && (
      <AlertBanner
        isAnnounced
        tone="primary"
        icon="history"
        message="Your unsaved changes were restored."
        action={{ label: "Discard", onPress: form.discardEdits }}
      />
    )}
    {form.hasDraftFailed && (
      <AlertBanner
        isAnnounced
        tone="warning"
        message="This phone could not keep a draft. Save before you leave this screen."
      />
    )}
  </>
);

export default DraftNotice;
