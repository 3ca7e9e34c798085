/**
 * `actionText` follows the sender's name in the inbox. `alertTitle` shows on the lock screen, so it
 * names nobody: a relative's surname is often the decedent's.
 */
export const NOTIFICATION_KINDS = {
  mention: {
    label: "Mentions",
    description: "A coworker mentions you in a note or in service details",
    icon: "at",
    actionText: "mentioned you",
    alertTitle: "A coworker mentioned you",
  },
  tag: {
    label: "Tags",
    description: "A coworker tags you on a case",
    icon: "account-arrow-left-outline",
    actionText: "tagged you",
    alertTitle: "A coworker tagged you on a case",
  },
  family_message: {
    label: "Family messages",
    description: "A family writes about a case that you direct or have pinned",
    icon: "message-text-outline",
    actionText: "sent a message",
    alertTitle: "New message from a family",
  },
  task: {
    label: "Task assignments",
    description: "A coworker assigns a task to you",
    icon: "check-circle-outline",
    actionText: "assigned you a task",
    alertTitle: "A task was assigned to you",
  },
};

const UNKNOWN_KIND = {
  icon: "bell-outline",
  actionText: "sent an update",
  alertTitle: "New notification",
};

/** The server may be newer than the app, and send a kind that it does not know. */
export const getNotificationKind = (kind) => NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;
