import EmptyState from "./EmptyState";
import useAnnouncement from "./useAnnouncement";

const ErrorState = ({
  title = "This could not be loaded",
  message = "Everything you saved is safe.",
  onRetry,
  isCompact,
}) => {
  useAnnouncement(title);
  return (
    <EmptyState
      tone="error"
      icon="alert-circle-outline"
      title={title}
      message={message}
      isCompact={isCompact}
      action={onRetry && { label: "Try again", icon: "refresh", onPress: () => onRetry() }}
    />
  );
};

export default ErrorState;
