import EmptyState from "../common/EmptyState";
import ScrollPage from "../common/ScrollPage";

const NoMessagesState = ({ isEditable }) => (
  <ScrollPage>
    <EmptyState
      isCompact={isEditable}
      tone={isEditable ? "primary" : "neutral"}
      icon="message-text-outline"
      title={isEditable ? "No messages yet" : "No messages"}
      message={
        isEditable
          ? "The family writes from the planning portal, and reads there what you send."
          : "The family did not write from the planning portal."
      }
    />
  </ScrollPage>
);

export default NoMessagesState;
